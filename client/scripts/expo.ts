import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const clientDir = path.dirname(import.meta.dirname);
export const resolveFile = createRequire(import.meta.url).resolve;

/** Runs Expo's command line, which needs no network for a build. Its output shows on a failure. */
export function expo(args: string[], env: Record<string, string> = {}): void {
  execFileSync(process.execPath, [resolveFile('expo/bin/cli'), ...args], {
    cwd: clientDir,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}
