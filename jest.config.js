// Tests that run in plain Node as native ES modules. The app's tests use client/jest.config.js.
export default {
  testEnvironment: 'node',
  transform: {},
  testMatch: ['<rootDir>/{core,server,dev,test}/**/*.test.js'],
  testTimeout: 60_000,
};
