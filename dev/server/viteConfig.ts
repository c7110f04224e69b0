import path from 'node:path';
import {transformAsync} from '@babel/core';
import type {InlineConfig, Plugin} from 'vite';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

// Libraries keep their browser implementations in `.web.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// These packages publish Flow or JSX in `.js` files, which Vite cannot parse.
const UNCOMPILED_FILE_PATTERN =
  /node_modules\/(@react-native\/assets-registry|react-native-qrcode-svg|react-native-toast-message)\/.*\.js$/;

const babelPlugin: Plugin = {
  name: 'compile-react-native-packages',
  enforce: 'pre',
  transform: {
    filter: {id: UNCOMPILED_FILE_PATTERN},
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        presets: [
          [
            'module:@react-native/babel-preset',
            {disableImportExportTransform: true, enableBabelRuntime: false},
          ],
        ],
      });
      return result?.code;
    },
  },
};

/**
 * tsx would compile a static import of Vite to CommonJS, which breaks the
 * helper functions that Vite copies into its bundles.
 */
export function loadVite() {
  return import('vite');
}

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  return {
    configFile: false,
    mode,
    root: path.join(ROOT_DIRECTORY, 'dev'),
    plugins: [babelPlugin],
    // Globals that React Native defines and its libraries read.
    define: {__DEV__: mode === 'development', global: 'globalThis'},
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [babelPlugin],
        resolve: {extensions: EXTENSIONS},
      },
    },
  };
}
