const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const BLOCKED_DIRECTORIES = [
  'backoffice',
  'bench',
  'dev',
  'dist',
  'server',
  'test',
];

function buildDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: BLOCKED_DIRECTORIES.map(buildDirectoryPattern)},
});

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  // NativeWind's default of 14 would shrink body text below 16.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
