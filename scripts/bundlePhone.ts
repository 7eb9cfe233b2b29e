import {mkdirSync, rmSync} from 'node:fs';
import {buildBundle} from './phoneBuild/buildBundle';
import {checkAutolinking, runCodegen} from './phoneBuild/nativeModules';
import {OUTPUT_DIRECTORY, PLATFORMS} from './phoneBuild/tools';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

// In sequence: each Metro start empties NativeWind's compiled styles for every platform.
for (const platform of PLATFORMS) {
  const libraryCount = checkAutolinking(platform);
  runCodegen(platform);
  const {sourceCount, bundleBytes, bytecodeBytes} = buildBundle(platform);
  console.log(
    `${platform}: bundle ${formatMegabytes(bundleBytes)}, Hermes bytecode ${formatMegabytes(bytecodeBytes)}, ` +
      `${sourceCount} source files (none from dev/ or test/), ${libraryCount} native libraries autolinked`,
  );
}
