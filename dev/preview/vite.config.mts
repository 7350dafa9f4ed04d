import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, normalizePath, type Plugin } from 'vite';

const resolvePath = (path: string): string =>
  normalizePath(fileURLToPath(new URL(path, import.meta.url)));

// The libraries ship `.web` files. The app has none.
const extensions = [
  ...['.web.tsx', '.web.ts', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

// react-native-progress has JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this transform, animated styles never update and report no error. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, filename) {
    const isAppSource =
      filename.startsWith(resolvePath('../../src')) && /\.tsx?$/.test(filename);
    if (!isAppSource && !filename.endsWith('/ReanimatedSwipeable.js')) {
      return null;
    }
    const result = await transformAsync(source, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? source, map: result?.map };
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  plugins: [workletsPlugin],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  build: {
    outDir: resolvePath('../../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: { moduleTypes },
  },
}));
