const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  'gifted-charts-core',
  'iconsax-react-nativejs',
  'nativewind',
  'standard-navigation',
  'uuid',
];

/** The screen tests, with the module variants and `Platform.OS` of `platform`. */
module.exports = function createJestConfig(platform) {
  return {
    displayName: `screens-${platform}`,
    rootDir: '../..',
    roots: ['<rootDir>/test/screens'],
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setUpTests.ts'],
    fakeTimers: {enableGlobally: true},
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/screens/support/emptyStyleSheet.js',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    ],
  };
};
