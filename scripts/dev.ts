/** The demo's API, restarted on each change, beside Expo's development server. */
import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const { HOST = '127.0.0.1', PORT = '8080', APP_PORT = '8081' } = process.env;
const expo = fileURLToPath(import.meta.resolve('expo/bin/cli'));

const children = [
  spawn(
    process.execPath,
    ['--watch', '--watch-preserve-output', 'server/src/cli/main.ts', 'demo'],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...process.env, APP_ORIGIN: `http://localhost:${APP_PORT}` },
    },
  ),
  spawn(
    process.execPath,
    [expo, 'start', '--port', APP_PORT, HOST === '127.0.0.1' ? '--localhost' : '--lan'],
    {
      cwd: 'client',
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: `http://${HOST}:${PORT}`,
      },
    },
  ),
];

function stop(): void {
  for (const child of children) child.kill();
}

for (const child of children) child.on('exit', stop);
process.on('SIGINT', stop).on('SIGTERM', stop);
