const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@wuba',
  'echarts',
  'zrender',
  'nanoid',
  'p-timeout',
  'sonner-native',
  'lucide-react-native',
  '@shopify/flash-list',
];

module.exports = {
  preset: 'jest-expo/android',
  roots: ['src', 'test', 'plugins'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['./test/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  // The first test of a file transforms every route, which is slow with a cold cache.
  testTimeout: 120_000,
};
