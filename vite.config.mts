import { defineConfig } from 'vite';
import { createPrintPdfPlugin } from './dev/server/printPdfPlugin.ts';
import { createWorkletsPlugin } from './dev/server/workletsPlugin.ts';

const LOOPBACK_HOST = '127.0.0.1';
const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
/** Libraries ship their browser builds as `.web.*` files. */
const extensions = [
  ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
];

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: 'dev',
    cacheDir: '../output/vite-cache',
    clearScreen: false,
    define,
    plugins: [createWorkletsPlugin(), createPrintPdfPlugin()],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        resolve: { extensions },
        transform: { define },
        moduleTypes,
      },
    },
    server: { host: LOOPBACK_HOST, port: Number(process.env.PORT ?? 5173) },
    preview: { host: LOOPBACK_HOST },
    build: { minify: false, reportCompressedSize: false, rolldownOptions: { moduleTypes } },
  };
});
