// Calendar dates in the tests are South African, whatever the machine's time zone.
process.env.TZ = 'Africa/Johannesburg';

function createProject(platform, testPatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/tests/${pattern}`),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The preset stubs the phone's networking, so tests use axios's Node build for real HTTP.
      '^axios$': require.resolve('axios'),
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Only screens and device adapters differ between the platforms.
    createProject('android', ['**/*.test.tsx', 'device/!(appConfig|configPlugins).test.ts']),
  ],
  testTimeout: 120_000,
  maxWorkers: 2,
  // Each test file loads its own copy of React Native, which a worker never frees.
  workerIdleMemoryLimit: '1GB',
};
