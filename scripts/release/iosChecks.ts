import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { runTool } from './runTool';

/** RoomPlan's floors and object attributes need iOS 17. */
const DEPLOYMENT_TARGET = '17.0';

interface AutolinkedModule {
  pods: { podName: string; podspecDir: string }[];
  modules: { class: string }[];
}

function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), 'utf8');
}

function findUniqueMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))].sort();
}

function resolveModules(projectRoot: string): AutolinkedModule[] {
  const args = ['resolve', '--platform', 'apple', '--json'];
  return JSON.parse(runTool('expo-modules-autolinking', args, projectRoot)).modules;
}

function findScannerPodspec(projectRoot: string): string {
  const pod = resolveModules(projectRoot).find(({ modules }) =>
    modules.some((module) => module.class === 'RoomScannerModule'),
  )?.pods[0];
  assert.ok(pod, 'Autolinking did not resolve RoomScannerModule');
  return readText(pod.podspecDir, `${pod.podName}.podspec`);
}

function checkPrompts(projectRoot: string): void {
  const infoPlist = readText(IOSConfig.Paths.getInfoPlistPath(projectRoot));
  assert.deepEqual(findUniqueMatches(infoPlist, /\w+UsageDescription/g), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/, 'A prompt has its default text');
}

function checkDeploymentTarget(projectRoot: string): void {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  for (const buildConfiguration of ['Debug', 'Release']) {
    const configuration = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
      buildConfiguration,
    });
    assert.equal(configuration?.buildSettings.IPHONEOS_DEPLOYMENT_TARGET, DEPLOYMENT_TARGET);
  }
  const podfileProperties = JSON.parse(readText(projectRoot, 'ios/Podfile.properties.json'));
  assert.equal(podfileProperties['ios.deploymentTarget'], DEPLOYMENT_TARGET);
}

/** Autolinking skips a pod that needs a newer iOS than the app, and the build still succeeds. */
function checkScannerPod(projectRoot: string): void {
  const podTarget = /:ios\s*(?:=>|,)\s*'([\d.]+)'/.exec(findScannerPodspec(projectRoot))?.[1];
  assert.ok(
    Number(podTarget) <= Number(DEPLOYMENT_TARGET),
    `The scanner pod targets iOS ${podTarget}; expected at most ${DEPLOYMENT_TARGET}`,
  );
}

/** The App Store does not read the manifests of statically linked pods reliably. */
function checkPrivacyManifest(projectRoot: string): void {
  const manifest = readText(IOSConfig.Paths.getSourceRoot(projectRoot), 'PrivacyInfo.xcprivacy');
  assert.match(manifest, /NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(manifest, /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);

  const packagesDirectory = path.join(projectRoot, 'node_modules');
  const packageManifests = readdirSync(packagesDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.xcprivacy'))
    .map((filePath) => readText(packagesDirectory, filePath));
  const categoryPattern = /NSPrivacyAccessedAPICategory\w+/g;
  assert.deepEqual(
    findUniqueMatches(manifest, categoryPattern),
    findUniqueMatches(packageManifests.join(), categoryPattern),
  );
}

export const IOS_CHECKS = {
  'iOS prompts only for the camera and photos': checkPrompts,
  [`iOS deployment target is ${DEPLOYMENT_TARGET}`]: checkDeploymentTarget,
  'iOS autolinks the scanner pod, whose target is no higher': checkScannerPod,
  'iOS privacy manifest covers the APIs that packages declare': checkPrivacyManifest,
};
