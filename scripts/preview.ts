import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const PORT = process.env.PREVIEW_PORT ?? '8090';

/** The dev entry point's server, for automation. */
export const PREVIEW_SERVER = {
  command: `npm run dev -- --port ${PORT}`,
  url: `http://localhost:${PORT}`,
  env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
};

/** A phone in Ireland, where the currency is the euro and the paper is A4. */
export const CONTEXT_OPTIONS = {
  baseURL: PREVIEW_SERVER.url,
  viewport: { width: 390, height: 844 },
  locale: 'en-IE',
  timezoneId: 'Europe/Dublin',
} satisfies BrowserContextOptions;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH to the executable.`,
    );
  }
  return { executablePath };
}
