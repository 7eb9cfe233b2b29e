const fs = require('node:fs');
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

// The zod resolver requires react-hook-form, which would add its CommonJS build beside the ES one.
function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || moduleName === 'react-hook-form';
  return context.resolveRequest(
    {...context, isESMImport},
    moduleName,
    platform,
  );
}

const defaultConfig = getDefaultConfig(__dirname);
const {minifierConfig} = defaultConfig.transformer;

const config = mergeConfig(defaultConfig, {
  // NativeWind's transformer has no cache key, so Metro would miss a change to these files.
  cacheVersion: ['babel.config.js', 'metro.config.js']
    .map(file => fs.readFileSync(path.join(__dirname, file), 'utf8'))
    .join(),
  resolver: {
    blockList: BLOCKED_DIRECTORIES.map(buildDirectoryPattern),
    resolveRequest,
  },
  transformer: {
    minifierConfig: {
      ...minifierConfig,
      // Hermes reads UTF-8, and escapes would double the size of Japanese text.
      output: {...minifierConfig.output, ascii_only: false},
    },
  },
});

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  // NativeWind's default of 14 would shrink body text below 16.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
