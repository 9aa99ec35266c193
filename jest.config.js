// A zone with a non-zero offset and no daylight saving exposes code that confuses UTC and local time.
process.env.TZ = 'Asia/Kuwait';

const ESM_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|react-error-boundary';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>'],
    modulePathIgnorePatterns: ['<rootDir>/benchmarks/', '<rootDir>/dist/'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.js'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
