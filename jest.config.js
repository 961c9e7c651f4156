const ES_MODULE_PACKAGES = [
  '(@?react-native[^/]*)',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
  'victory-[^/]+/es',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|build|dev/benchmark)/'],
  testMatch: ['<rootDir>/{src,test,scripts}/**/*.test.{js,ts,tsx}'],
  testEnvironment: '<rootDir>/test/environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  testTimeout: 60000,
};
