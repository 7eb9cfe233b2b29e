import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {Platform} from 'react-native';
import {StyleSheet} from 'react-native-css-interop';
// NativeWind wraps the core components by itself everywhere except under Jest.
import 'react-native-css-interop/dist/runtime/components';

/** Makes class names resolve through NativeWind's phone runtime. */
export function loadNativeStyles() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('./compileStyles')],
    {
      cwd: path.resolve(__dirname, '../../..'),
      env: {...process.env, NATIVEWIND_OS: Platform.OS},
      encoding: 'utf8',
    },
  );
  StyleSheet.registerCompiled(JSON.parse(output));
}
