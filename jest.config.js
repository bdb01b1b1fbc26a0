const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'expo',
  'immer',
  'nativewind',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['app', 'components', 'hooks', 'lib', 'locales'].map((name) => `<rootDir>/${name}`),
    setupFilesAfterEnv: ['<rootDir>/test/native-mocks.tsx', '<rootDir>/test/setup.ts'],
    transform: { ...preset.transform, '\\.css$': '<rootDir>/test/css-transformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
