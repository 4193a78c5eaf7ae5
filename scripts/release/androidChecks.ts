import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

function readManifest(projectRoot: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  const manifestPath = path.join(projectRoot, 'android/app/src/main/AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

/** Gradle merges in each library's permissions, except those marked `tools:node="remove"`. */
async function checkPermissions(projectRoot: string): Promise<void> {
  const { manifest } = await readManifest(projectRoot);
  const listPermissions = (isRemoved: boolean): string[] =>
    (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  assert.deepEqual(listPermissions(false), ['CAMERA', 'INTERNET', 'VIBRATE']);
  assert.deepEqual(listPermissions(true), [
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
}

async function checkBackup(projectRoot: string): Promise<void> {
  const application = AndroidConfig.Manifest.getMainApplication(await readManifest(projectRoot));
  assert.equal(application?.$['android:allowBackup'], 'false');
}

function checkDatabaseSize(projectRoot: string): void {
  const properties = readFileSync(path.join(projectRoot, 'android/gradle.properties'), 'utf8');
  assert.equal(/^AsyncStorage_db_size_in_MB=(.*)$/m.exec(properties)?.[1], '512');
}

export const ANDROID_CHECKS = {
  'Android prompts only for the camera, and blocks the microphone': checkPermissions,
  'Android backup is off': checkBackup,
  'Android database cap is 512 MB': checkDatabaseSize,
};
