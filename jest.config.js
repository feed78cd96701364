const expoPreset = require('jest-expo/android/jest-preset');

const [untransformedModules, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [untransformedModules.replace('(?!(', '(?!(sonner-native|'), ...otherIgnorePatterns],
};

/** Screens and Expo service implementations run once for each phone platform. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    // Components are compiled by React Compiler, as in the phone bundle.
    transform: {
      '^(?!.*node_modules).*/(app|src)/.+\\.tsx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    testMatch: ['<rootDir>/test/screens/**/*.test.ts?(x)', '<rootDir>/test/unit/services/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeModules.ts', '<rootDir>/test/support/failOnConsole.ts'],
  };
}

module.exports = {
  // The first screen test of a worker transforms the whole app.
  testTimeout: 120_000,
  // A worker grows with each test file. A larger one can outlast the 500 ms that Jest gives it to exit.
  workerIdleMemoryLimit: '500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/unit/services/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsole.ts'],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
