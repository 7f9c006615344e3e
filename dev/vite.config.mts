import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** These packages ship uncompiled worklets, which Metro compiles through babel.config.js. */
const WORKLET_MODULE_PATTERN =
  /node_modules\/react-native-(gesture-handler|keyboard-controller|reanimated|worklets)\/.*\.js$/;

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: WORKLET_MODULE_PATTERN, code: /worklet|useAnimated|useDerivedValue/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

export default defineConfig({
  root: resolvePath('.'),
  cacheDir: resolvePath('../node_modules/.vite'),
  plugins: [
    rnw({
      include: /\/src\/.*\.tsx?$|\/dev\/main\.tsx$/,
      babel: { plugins: ['babel-plugin-react-compiler'] },
    }),
    workletsPlugin,
  ],
  resolve: {
    // Part of the react-native to react-native-web mapping: this module has another path there.
    alias: {
      'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
    },
  },
  optimizeDeps: { rolldownOptions: { plugins: [workletsPlugin] } },
  build: {
    outDir: resolvePath('../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
});
