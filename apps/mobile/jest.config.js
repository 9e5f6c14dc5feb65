const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject(platform, preset, testDirectories) {
  const [babelJest, babelOptions] = preset.transform[SOURCE_PATTERN];
  // Jest runs CommonJS, so import() and lucide's .mjs icons have to be compiled too.
  const transformer = [babelJest, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: preset.displayName,
    testMatch: [`<rootDir>/src/${testDirectories}/**/*.test.{ts,tsx}`],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transform: { [SOURCE_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|lucide-react-native|pretendard))',
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  // The first render of the whole app compiles every screen that it loads.
  testTimeout: 120_000,
  projects: [
    createProject('ios', iosPreset, '*'),
    // Only rendering and device modules differ by platform.
    createProject('android', androidPreset, '{shell,platform/device}'),
  ],
};
