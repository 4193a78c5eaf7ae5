import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ANDROID_CHECKS } from './release/androidChecks';
import { IOS_CHECKS } from './release/iosChecks';
import { PROJECT_ROOT, runTool } from './release/runTool';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

/** Prebuild writes ios/ and android/ and edits package.json, so it runs on a copy. */
function generateNativeProjects(outputDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], outputDirectory);
}

async function runChecks(projectRoot: string): Promise<void> {
  for (const [title, runCheck] of Object.entries({ ...IOS_CHECKS, ...ANDROID_CHECKS })) {
    try {
      await runCheck(projectRoot);
      console.log(`PASS ${title}`);
    } catch (error) {
      console.error(`FAIL ${title}\n${error}`);
      process.exitCode = 1;
    }
  }
}

async function checkNativeProjects(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'roomtally-prebuild-'));
  try {
    generateNativeProjects(temporaryDirectory);
    await runChecks(temporaryDirectory);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void checkNativeProjects();
