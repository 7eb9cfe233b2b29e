import {fileURLToPath} from 'node:url';

/** `name` is one of the outputs that scripts/buildServer.ts puts beside the running bundle. */
export function resolveBuildPath(name: string): string {
  return fileURLToPath(new URL(name, import.meta.url));
}
