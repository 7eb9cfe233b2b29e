import path from 'node:path';

const RELEASE_PATHS = [
  'App.tsx',
  'app.json',
  'core',
  'device',
  'index.js',
  'node_modules',
  'src',
  'translations',
];

/** The files of a source map that lie outside the release's directories. Metro's virtual modules have relative names. */
export function findNonReleaseSources(
  sources: string[],
  projectRoot: string,
): string[] {
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(projectRoot, source))
    .filter(source => !RELEASE_PATHS.includes(source.split(path.sep)[0] ?? ''));
}
