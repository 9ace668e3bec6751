const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** These run under both presets. */
const PLATFORM_TEST_PATTERNS = [
  '<rootDir>/test/{screens,money-flow}.test.tsx',
  '<rootDir>/test/phone/*.test.{ts,tsx}',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    // uuid ships only as an ES module.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(uuid|'),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: [
    createProject('ios', ['<rootDir>/test/*.test.{ts,tsx}', ...PLATFORM_TEST_PATTERNS]),
    createProject('android', ['<rootDir>/test/android/*.test.{ts,tsx}', ...PLATFORM_TEST_PATTERNS]),
  ],
};
