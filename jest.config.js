const { existsSync, readFileSync } = require('node:fs');
const preset = require('@react-native/jest-preset');
const { packages } = require('./package-lock.json');

const inNode = ['domain', 'server', 'db', 'sync', 'contract', 'formats'];
const inApp = ['acceptance', 'screens', 'components', 'store', 'device'];

const testsIn = folders =>
  folders.map(folder => `<rootDir>/__tests__/${folder}/**/*.test.js`);

// Jest runs CommonJS, so these must go through Babel.
const esModulePackages = Object.keys(packages)
  .filter(folder => {
    const manifest = `${__dirname}/${folder}/package.json`;
    return (
      existsSync(manifest) &&
      JSON.parse(readFileSync(manifest)).type === 'module'
    );
  })
  .map(folder => folder.split('node_modules/').pop());
const reactNativePackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'recoil',
];
const allPackagesBut = names => [
  `node_modules/(?!(.*/node_modules/)?(${names.join('|')})/).*(?<!\\.mjs)$`,
];

module.exports = {
  testTimeout: 30000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: testsIn(inNode),
      // These can be imported, but not required.
      moduleNameMapper: {
        '^(@jsfkit/utils|@borgar/zip)$':
          '<rootDir>/node_modules/$1/dist/index.js',
      },
      transform: {
        '\\.m?js$': [
          'babel-jest',
          {
            configFile: false,
            presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
            plugins: ['babel-plugin-transform-import-meta'],
          },
        ],
      },
      transformIgnorePatterns: allPackagesBut(esModulePackages),
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: testsIn(inApp),
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/native/setup.js'],
      haste: {
        ...preset.haste,
        defaultPlatform: process.env.PHONE_OS ?? 'ios',
      },
      // The files that Metro chooses. Worklets in the sheet's CommonJS build
      // capture the whole of React Native.
      moduleNameMapper: {
        '^recoil$': 'recoil/native/index.js',
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      },
      transform: {
        '\\.m?js$': [
          'babel-jest',
          { plugins: ['@babel/plugin-transform-dynamic-import'] },
        ],
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: allPackagesBut([
        ...esModulePackages,
        ...reactNativePackages,
      ]),
    },
  ],
};
