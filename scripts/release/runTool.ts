import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs an installed command-line tool offline and returns its stdout. Throws when it fails. */
export function runTool(name: string, args: string[], workingDirectory = PROJECT_ROOT): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), args, {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
