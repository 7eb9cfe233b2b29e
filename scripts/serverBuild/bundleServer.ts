import {build} from 'esbuild';
import {RUNTIME_DEPENDENCIES} from './runtimeDependencies';

const ENTRY_POINTS = {
  main: 'server/main.ts',
  staffMain: 'server/staffMain.ts',
  cli: 'server/cli.ts',
  importParser: 'server/src/modules/imports/parser/importParser.ts',
};

/** Returns the paths of the source files that went into the bundles. */
export async function bundleServer(outputDirectory: string): Promise<string[]> {
  const {metafile} = await build({
    entryPoints: ENTRY_POINTS,
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    charset: 'utf8',
    external: Object.keys(RUNTIME_DEPENDENCIES),
    // A bundled CommonJS package loads Node's own modules through `require`.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}
