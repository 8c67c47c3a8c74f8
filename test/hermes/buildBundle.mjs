// Prints test/hermes/main.ts as one script, in the syntax that the stand-alone Hermes VM accepts.
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const [{ text }] = buildSync({
  entryPoints: ['test/hermes/main.ts'],
  bundle: true,
  write: false,
  target: 'es2018',
  platform: 'browser',
  define: { __DEV__: 'false', global: 'globalThis' },
}).outputFiles;

const { code } = transformSync(text, {
  filename: 'bundle.js',
  configFile: false,
  compact: false,
  presets: [['module:@react-native/babel-preset', { dev: false, enableBabelRuntime: false }]],
});
process.stdout.write(code);
