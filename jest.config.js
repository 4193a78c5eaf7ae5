/** Packages that ship ES modules or Flow, and so need Babel. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'react-error-boundary',
  'immer',
  'd3-polygon',
  'p-timeout',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createScreenProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.ts'],
    testMatch,
  };
}

// A `.test.ts` file runs in plain Node. A `.test.tsx` file runs under a React Native preset.
module.exports = {
  // With a cold cache, the first render of a file also compiles React Native's lazy modules.
  testTimeout: 120_000,
  // Each screen test file leaves its modules in the worker's memory.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      testMatch: ['<rootDir>/test/**/*.test.ts'],
    },
    createScreenProject('ios', ['<rootDir>/test/**/*.test.tsx']),
    createScreenProject('android', ['<rootDir>/test/acceptance/**/*.test.tsx']),
  ],
};
