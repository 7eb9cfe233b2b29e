const {dependencies} = require('./package.json');

module.exports = {
  // Both shorten what Babel emits for every module and class.
  assumptions: {enumerableModuleMeta: true, noClassCalls: true},
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without the runtime's version, Babel copies its newer helpers into every file.
      {enableBabelRuntime: dependencies['@babel/runtime']},
    ],
    'nativewind/babel',
  ],
  // zod uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
