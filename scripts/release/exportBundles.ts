import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runTool } from './runTool';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');

/** The Hermes compiler has no binary for Arm Linux, where the bundles stay JavaScript. */
export const COMPILES_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

type Platform = (typeof PLATFORMS)[number];

export interface Bundle {
  platform: Platform;
  sizeMegabytes: number;
  /** Every bundled module, as a path such as `/lib/pdf/PdfViewer.tsx` from the project root. */
  modulePaths: string[];
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

/** Writes the iOS and Android release bundles, with source maps, to dist/. */
export function exportBundles(): Bundle[] {
  runTool('expo', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    ...(COMPILES_BYTECODE ? [] : ['--no-bytecode']),
  ]);

  const { fileMetadata } = readOutputJson<{ fileMetadata: Record<Platform, { bundle: string }> }>(
    'metadata.json',
  );
  return PLATFORMS.map((platform) => {
    const bundlePath = fileMetadata[platform].bundle;
    return {
      platform,
      sizeMegabytes: statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size / 1e6,
      modulePaths: readOutputJson<{ sources: string[] }>(`${bundlePath}.map`).sources,
    };
  });
}

/** Exports both release bundles and returns the size of the larger one. */
export function measureBundleMegabytes(): number {
  return Math.max(...exportBundles().map((bundle) => bundle.sizeMegabytes));
}
