const NATIVE_ADAPTER_TESTS = '<rootDir>/src/services/native/';
const BROWSER_TESTS = '<rootDir>/test/browser/';

// These packages publish ES modules, Flow or JSX, which Babel has to compile.
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@iternio',
  '@sayem314',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
];

const roots = ['src', 'web', 'dev', 'test'].map(name => `<rootDir>/${name}`);

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [NATIVE_ADAPTER_TESTS, BROWSER_TESTS],
    },
    {
      displayName: 'app',
      roots,
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx', `${NATIVE_ADAPTER_TESTS}**/*.test.ts`],
      setupFiles: ['<rootDir>/test/app/setup.ts'],
      transform: {'^.+\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
      ],
    },
    {
      displayName: 'browser',
      roots,
      testMatch: [`${BROWSER_TESTS}**/*.test.ts`],
    },
  ],
};
