import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {findNonReleaseSources} from './bundleSources';
import {
  OUTPUT_DIRECTORY,
  PROJECT_ROOT,
  resolvePackageFile,
  runCommand,
  runReactNativeCli,
  type Platform,
} from './tools';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the number of source files in the bundle. */
function checkSourceMap(sourceMapPath: string): number {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes(path.join(PROJECT_ROOT, 'index.js'))) {
    throw new Error(
      `${sourceMapPath} does not list index.js by its absolute path.`,
    );
  }
  const nonReleaseSources = findNonReleaseSources(sources, PROJECT_ROOT);
  if (nonReleaseSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists files that must not ship:\n${nonReleaseSources.join('\n')}`,
    );
  }
  return sources.length;
}

/** Bundles index.js for release, checks what it holds, and compiles it as the native builds do. */
export function buildBundle(platform: Platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `index.${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `index.${platform}.hbc`);

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  const sourceCount = checkSourceMap(sourceMapPath);
  runCommand(
    resolvePackageFile(
      'hermes-compiler',
      `hermesc/${HERMESC_BY_HOST[process.platform]}`,
    ),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );

  return {
    sourceCount,
    bundleBytes: statSync(bundlePath).size,
    bytecodeBytes: statSync(bytecodePath).size,
  };
}
