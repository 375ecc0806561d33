const MODULES_TO_TRANSFORM = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lodash-es',
  'marked',
  'react-redux',
  'uuid',
];
const transformIgnorePatterns = [`node_modules/(?!(${MODULES_TO_TRANSFORM.join('|')})/)`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    ...['unit', 'sound'].map((name) => ({
      displayName: name,
      roots: [`<rootDir>/test/${name}`],
      transformIgnorePatterns,
    })),
    {
      displayName: 'components',
      roots: ['<rootDir>/test/components'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/components/setup.js'],
      transformIgnorePatterns,
    },
  ],
};
