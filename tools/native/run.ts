import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(__dirname, '../..');
export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const TIMEOUT_MINUTES = 10;

/** Gives a program's output. Rejects with that output if it fails or runs out of time. */
export async function run(program: string, args: string[], env: Record<string, string> = {}) {
  try {
    const { stdout } = await promisify(execFile)(program, args, {
      cwd: ROOT,
      env: { ...process.env, ...env },
      timeout: TIMEOUT_MINUTES * 60_000,
      maxBuffer: 100_000_000,
    });
    return stdout;
  } catch (error) {
    const { killed, message, stdout } = error as Error & { killed?: boolean; stdout?: string };
    const reason = killed ? `Stopped after ${TIMEOUT_MINUTES} minutes.` : (stdout ?? '');
    throw new Error(`${message}\n${reason}`, { cause: error });
  }
}

export const runReactNative = (args: string[], env?: Record<string, string>) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args], env);
