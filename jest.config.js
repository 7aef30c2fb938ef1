const { availableParallelism } = require('node:os');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Android runs each route, and the tests of all that asks for the platform or calls a native module.
const TESTS = {
  ios: ['**/*.test.tsx'],
  android: ['**/{chat,dictation,navigation,shared,translations}/**/*.test.tsx', '**/*-screens.test.tsx'],
};

const project = ([platform, testMatch]) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/components/testing/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('|expo|', '|expo|@exodus|'),
  ),
  transform: {
    '\\.css$': '<rootDir>/components/testing/css-transform.js',
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
});

module.exports = {
  projects: Object.entries(TESTS).map(project),
  maxWorkers: Math.min(4, availableParallelism()),
  // With an empty cache, a worker's first test also compiles the app.
  testTimeout: 180_000,
};
