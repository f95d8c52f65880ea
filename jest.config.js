const android = require('jest-expo/android/jest-preset');
const ios = require('jest-expo/ios/jest-preset');

// The tests live in Warsaw. Running them far from it exposes code that reads the process's zone.
process.env.TZ = process.env.TEST_TZ ?? 'America/Los_Angeles';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

/** Screen and device tests run once for each platform, unless they are named `*.android.test.tsx`. */
function phoneProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/lib/device/**/*.test.ts'],
    testPathIgnorePatterns: displayName === 'ios' ? ['\\.android\\.test\\.'] : [],
    moduleNameMapper: { ...preset.moduleNameMapper, ...shared.moduleNameMapper },
    setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/test/setupScreens.ts'],
    transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(lucide-react-native|'),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'pure',
      testMatch: ['<rootDir>/{src,test,editor,native}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/lib/device/'],
    },
    phoneProject('ios', ios),
    phoneProject('android', android),
  ],
};
