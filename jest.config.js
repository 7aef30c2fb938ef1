const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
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

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
