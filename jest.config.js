// A zone whose clocks change, so that the tests of days meet a short one on any machine.
process.env.TZ = 'Europe/Madrid';

const screensOn = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/nativeMocks.ts'],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      // Looking up a global is slow in Jest's sandbox.
      sandboxInjectedGlobals: ['Math', 'parseInt'],
      roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/tools'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    },
    screensOn('ios'),
    screensOn('android'),
  ],
};
