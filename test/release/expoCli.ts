import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export function runExpo(args: string[], workingDirectory = PROJECT_DIRECTORY) {
  execFileSync('npx', ['expo', ...args], {
    cwd: workingDirectory,
    // With Jest's variables, Babel would build the bundle for a test environment.
    env: {
      ...process.env,
      NODE_ENV: undefined,
      JEST_WORKER_ID: undefined,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'pipe',
  });
}
