const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist'];

/** Packages published only as ES modules, which Jest cannot load untransformed. */
const ES_MODULE_PACKAGES = [
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
  '@noble',
];
/** Prefixes of packages published as untranspiled React Native source. */
const NATIVE_SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gluestack-',
  '@legendapp',
  '@shopify',
  'standard-navigation',
  'uuid',
  '@noble',
  'country-to-currency',
];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    modulePathIgnorePatterns,
    moduleNameMapper,
    testEnvironmentOptions: { customExportConditions: ['node', 'node-addons'] },
    transform: {
      '\\.[jt]s$': [
        'babel-jest',
        {
          configFile: false,
          presets: ['@babel/preset-typescript'],
          plugins: ['@babel/plugin-transform-modules-commonjs'],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
  };
}

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    modulePathIgnorePatterns,
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!(${NATIVE_SOURCE_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('core', ['<rootDir>/core/**/*.test.ts', '<rootDir>/test/store/**/*.test.ts']),
    createNodeProject('api', ['<rootDir>/test/api/**/*.test.ts']),
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
