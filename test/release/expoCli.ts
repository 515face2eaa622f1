import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export function runExpo(args: string[], workingDirectory = PROJECT_DIRECTORY) {
  // NODE_ENV=test would make Babel build the bundle for Jest.
  const { NODE_ENV, JEST_WORKER_ID, ...environment } = process.env;
  execFileSync('npx', ['expo', ...args], {
    cwd: workingDirectory,
    env: { ...environment, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
