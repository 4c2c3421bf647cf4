const rootConfig = require('../../../jest.config');

/** The checks that run Go, the JVM or the Expo CLI: `npm run test:native`. */
module.exports = {
  ...rootConfig.projects.find(project => project.displayName === 'node'),
  displayName: 'native',
  rootDir: '../../..',
  testMatch: ['<rootDir>/__tests__/native/toolchain/*.spec.ts'],
  testTimeout: 600_000,
};
