// Runs Expo's command line, with no call to any outside service.
import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const BROWSER_PROJECT = fileURLToPath(new URL('../browser', import.meta.url));
export const WEB_PROJECT = fileURLToPath(new URL('../../web/client', import.meta.url));
export const PHONE_PROJECT = fileURLToPath(new URL('../../frontend', import.meta.url));

export function runExpo(
  project: string,
  args: string[],
  env: Record<string, string> = {},
  stdio: StdioOptions = ['ignore', 'inherit', 'inherit'],
): ChildProcess {
  return spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: project,
    stdio,
    env: {
      ...process.env,
      // Babel makes much short-lived garbage, and is quicker with room for it.
      NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Headless mode would skip this check, and warn about it at every start.
      EXPO_NO_WEB_SETUP: '0',
      BROWSER: 'none',
      ...env,
    },
  });
}
