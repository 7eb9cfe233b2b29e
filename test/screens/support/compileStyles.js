// Prints global.css as Metro compiles it for the platform in NATIVEWIND_OS.
const {readFileSync} = require('node:fs');
const postcss = require('postcss');
const {cssToReactNativeRuntime} = require('react-native-css-interop/css-to-rn');
const tailwindcss = require('tailwindcss');

postcss([tailwindcss()])
  .process(readFileSync('global.css'), {from: 'global.css'})
  .then(({css}) => {
    const styles = cssToReactNativeRuntime(css, {inlineRem: 16});
    process.stdout.write(JSON.stringify(styles));
  });
