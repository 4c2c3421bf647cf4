const appProject = require('./__tests__/support/appProject');

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...appProject,
      displayName: 'app',
      setupFilesAfterEnv: [
        '<rootDir>/__tests__/support/disableAnimations.ts',
        ...appProject.setupFilesAfterEnv,
      ],
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
    },
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/__tests__/**/*.test.ts',
        '<rootDir>/server/__tests__/**/*.test.ts',
      ],
      transformIgnorePatterns: ['/node_modules/(?!rdapper/dist)'],
      transform: {
        '\\.(tsx?|mjs)$': [
          'babel-jest',
          { caller: { name: 'metro', platform: 'android', isServer: true } },
        ],
      },
    },
  ],
};
