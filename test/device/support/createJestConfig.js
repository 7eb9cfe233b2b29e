/** Runs the shared tests and `platform`'s own, with each library's real JavaScript over the doubles. */
module.exports = function createJestConfig(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: `device:${platform}`,
    rootDir: '../..',
    roots: ['<rootDir>/test/device'],
    preset: '@react-native/jest-preset',
    testEnvironment: '<rootDir>/test/device/support/honoluluEnvironment.js',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    setupFilesAfterEnv: ['<rootDir>/test/device/support/installDoubles.ts'],
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@react-navigation/|standard-navigation/|@kingstinct/|@transistorsoft/|iconsax-|uuid/))',
    ],
  };
};
