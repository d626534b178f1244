// The presets look for babel.config.js and tsconfig.json in the working directory.
process.chdir(__dirname);

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@exodus',
  '@gorhom',
  '@shopify',
  'nativewind',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
];

// Loading the whole app for a system takes minutes. Every run does it here for iOS, and bundles it for Android.
const WHOLE_APP_TESTS = ['test/app.test', 'test/clinical/(annotating|dicom|screens).test'];

function phoneProject(system) {
  // Watch plugins are not a project's to set.
  const { watchPlugins, ...preset } = require(`jest-expo/${system}/jest-preset`);
  void watchPlugins;
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    rootDir: __dirname,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [
      '<rootDir>/test/rules/',
      ...(system === 'android' && !process.env.RELEASE ? WHOLE_APP_TESTS : []),
    ],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        transformer,
        { ...options, configFile: require.resolve('./babel.config.js'), plugins: ['dynamic-import-node'] },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(phoneProject),
  globalSetup: require.resolve('./test/support/compile-styles.js'),
  // Workers that start with an empty cache would each compile the whole app.
  maxWorkers: 1,
  testTimeout: 60_000,
};
