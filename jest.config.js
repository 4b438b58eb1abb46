const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  '@exodus',
  '@reduxjs',
  'react-redux',
  'immer',
  'ensure-string',
];

module.exports = {
  // With a cold cache, a file's first test includes the transformation of React Native.
  testTimeout: 120_000,
  // The default leaves a core idle, which halves the speed on two.
  maxWorkers: '100%',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  })),
};
