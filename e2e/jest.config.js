const appProject = require('../__tests__/support/appProject');
const { projects } = require('../jest.config');

const nodeProject = projects.find(({ displayName }) => displayName === 'node');
const { rootDir } = appProject;

module.exports = {
  rootDir,
  globalSetup: '<rootDir>/e2e/jest/globalSetup.ts',
  // The tests mostly wait for timers and packets, so workers may outnumber cores.
  maxWorkers: 4,
  testTimeout: 180_000,
  projects: [
    {
      ...appProject,
      displayName: 'app',
      testMatch: ['<rootDir>/e2e/**/*.test.tsx'],
      testEnvironment: '<rootDir>/e2e/jest/appEnvironment.js',
    },
    { ...nodeProject, rootDir, testMatch: ['<rootDir>/e2e/**/*.test.ts'] },
  ],
};
