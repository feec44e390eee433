/** Libraries that publish ES modules or untranspiled source for React Native. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'react-error-boundary',
];

module.exports = {
  maxWorkers: 2,
  // With an empty cache, the first screen test also transforms the modules that React Native loads lazily.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,scripts,test}/**/*.test.ts'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      resolver: '<rootDir>/test/screens/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    },
  ],
};
