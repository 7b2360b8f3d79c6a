// Calendar dates in the tests are South African, whatever the machine's time zone.
process.env.TZ = 'Africa/Johannesburg';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The preset stubs the phone's networking, so tests use axios's Node build for real HTTP.
      '^axios$': require.resolve('axios'),
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
