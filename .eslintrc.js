// A directory of src/ may import only from those listed after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'theme',
  'core',
  'audio',
  'network',
  'timer',
  'services',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: ['App.tsx', ...LAYERS.slice(0, index)].map(name => `./src/${name}`),
  message: 'Imports within src/ point down the layers in .eslintrc.js.',
}));

const DEVICE_LIBRARIES = {
  group: [
    '@iternio/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@sayem314/*',
    'react-native-audio-api',
    'react-native-camera-kit-no-google',
    'react-native-device-info',
    'react-native-get-random-values',
    'react-native-permissions',
    'react-native-tcp-socket',
    'react-native-watch-connectivity',
    'react-native-zeroconf',
  ],
  message: 'Only src/services/native/ imports a library that needs a device.',
};

const UI_LIBRARIES = {
  group: ['react', 'react-*', '@react-*/*'],
  message: 'This code also runs in the served page and in Node.',
};

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'generated/'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-nodejs-modules': ['error', {allow: ['buffer']}],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {target: './src', from: ['./dev', './test', './bench', './web']},
              {target: './src/timer', from: './src/services'},
              {
                target: ['./src/!(services)/**', './src/App.tsx'],
                from: './src/services/native',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: [...TEST_FILES, 'src/services/native/**'],
      rules: {
        'no-restricted-imports': ['error', {patterns: [DEVICE_LIBRARIES]}],
        'no-restricted-globals': [
          'error',
          ...['Date', 'performance', 'setTimeout', 'setInterval'].map(name => ({
            name,
            message: 'Use the Clock service.',
          })),
          ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
            name,
            message: 'The only connections go through the Network service.',
          })),
          'window',
          'document',
        ],
      },
    },
    {
      files: ['src/timer/**', 'src/network/**', 'src/audio/**', 'web/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [DEVICE_LIBRARIES, UI_LIBRARIES]},
        ],
      },
    },
  ],
};
