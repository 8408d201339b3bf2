const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@formatjs',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'react-error-boundary',
  'sonner-native',
  'standard-navigation',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    testMatch: ['<rootDir>/test/**/*.test.js'],
    // These tests generate the native projects of both platforms themselves.
    testPathIgnorePatterns: platform === 'android' ? ['<rootDir>/test/config/'] : [],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/mockLibraries.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpTests.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    // The Node build, which can reach a loopback server.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also loads the whole app.
  testTimeout: 60_000,
};
