import {spawnSync} from 'node:child_process';
import {createRequire} from 'node:module';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist/phone');

export function resolvePackageFile(packageName: string, file: string): string {
  const manifestPath = createRequire(__filename).resolve(
    `${packageName}/package.json`,
  );
  return path.join(path.dirname(manifestPath), file);
}

/** Returns the command's standard output. Throws with all of its output when it fails. */
export function runCommand(command: string, args: string[]): string {
  const {status, stdout, stderr, error} = spawnSync(command, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} failed:\n${error ?? stdout + stderr}`,
    );
  }
  return stdout;
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    ...args,
  ]);
}
