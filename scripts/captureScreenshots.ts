import { spawnSync } from 'node:child_process';
import path from 'node:path';

// Arguments after the directory go to Playwright, such as `--project dark` or `--grep checklist`.
const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- <output_directory> [Playwright arguments]');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--config',
    'test/screenshots/playwright.config.ts',
    ...playwrightArguments,
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exit(status ?? 1);
