import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Returns the standard output, and throws with the standard error on failure. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production' },
    maxBuffer: 64 * 1024 * 1024,
    stdio: 'pipe',
  });
}

export function runPackageBinary(name: string, args: string[]): string {
  return runCommand(path.join(PROJECT_ROOT, 'node_modules/.bin', name), args);
}
