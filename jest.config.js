const MODULES_TO_TRANSFORM = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lodash-es',
  'marked',
  'plist',
  'react-redux',
  'uuid',
];

const project = (name, options) => ({
  displayName: name,
  roots: [`<rootDir>/test/${name}`],
  transform: {
    // Jest runs CommonJS, so import() has to become require().
    '\\.[jt]sx?$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
    '\\.md$': '<rootDir>/test/support/markdownTransform.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${MODULES_TO_TRANSFORM.join('|')})/)`],
  ...options,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('unit'),
    // Looking Math up through Jest's sandbox slows numeric loops twentyfold.
    project('sound', { sandboxInjectedGlobals: ['Math'] }),
    project('components', {
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/components/setup.js'],
    }),
  ],
};
