const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [packagePattern, ...otherPatterns] = transformIgnorePatterns;

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    clearMocks: true,
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', '(?!(@formatjs|@sentry|@shopify/flash-list|'),
      ...otherPatterns,
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/tests/**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/tests/{adapters,shell}/**/*.test.ts?(x)']),
  ],
};
