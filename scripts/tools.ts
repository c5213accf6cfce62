import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** Keeps Expo off the network: no telemetry, no version checks, no download of its debugger. */
const QUIET_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export const spawnExpo = (
  args: readonly string[],
  env: Record<string, string> = {},
): ChildProcess =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...QUIET_EXPO, ...env },
  });

export const succeeded = async (child: ChildProcess): Promise<void> => {
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${child.spawnargs.slice(1).join(' ')} failed.`);
};

/** Runs a script's work, and reports a failure in one line. */
export const runScript = (work: () => Promise<void>): void =>
  void work().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
