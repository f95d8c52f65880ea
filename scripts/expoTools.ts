import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '..');

/** Keeps the CLI from calling Expo's servers, downloading DevTools and announcing itself. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs one of the `expo` package's programs and returns what it printed. Throws if it fails. */
export function runExpoTool(tool: 'cli' | 'autolinking', args: string[], cwd: string): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd,
    env: { ...process.env, ...OFFLINE },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
