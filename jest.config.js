// These packages publish ES modules, TypeScript or Flow, so Babel has to transform them.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'expo/virtual',
  'fast-check',
  'pure-rand',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // As on the phone, this build uses the global WebSocket instead of Node's ws package.
    '^socket.io-client$': 'socket.io-client/dist/socket.io.js',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
  clearMocks: true,
  // React Native loads its components lazily, so the first render also fills a cold transform cache.
  testTimeout: 120_000,
};
