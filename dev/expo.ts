import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { dirname } from 'node:path';

export const ROOT = dirname(__dirname);

/** Runs Expo's command line on the dev entry. It needs no Expo account and no network. */
export function spawnExpo(
  args: string[],
  { env, ...options }: Omit<SpawnOptions, 'env'> & { env?: object },
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    ...options,
    cwd: __dirname,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
}
