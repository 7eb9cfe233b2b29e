module.exports = {
  projects: ['<rootDir>/test/*/jest*.config.js'],
  testTimeout: 60_000,
};
