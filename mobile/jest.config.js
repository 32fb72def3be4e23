// Runs the phone's side of the app: files resolve as on iOS, and native modules are faked.
module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  testTimeout: 120_000,
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/__tests__/support/native-modules.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Its source, as Metro takes it: the worklets in its CommonJS build capture all of React Native.
    '^@gorhom/bottom-sheet$': require.resolve('@gorhom/bottom-sheet/src/index.ts'),
  },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: 'ios' }, plugins: ['dynamic-import-node'] },
    ],
  },
  // Packages that are published for Metro, as ES modules or with Flow types.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|@shopify|@bacons|gifted-charts|standard-navigation|uuid))',
  ],
};
