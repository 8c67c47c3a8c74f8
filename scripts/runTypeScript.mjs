import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { basename, resolve } from 'node:path';
import { build } from 'esbuild';

/** Packages that load native code, WebAssembly or files of their own. */
const UNBUNDLED_PACKAGES = [
  'better-sqlite3',
  'canvaskit-wasm',
  'esbuild',
  'playwright-core',
  'sharp',
];

/** Bundles `entryPath` and runs it in a new Node process. Resolves to its exit code. */
export async function runTypeScript(entryPath, { nodeFlags = [], scriptArguments = [] } = {}) {
  const outfile = resolve('output/scripts', `${basename(entryPath)}.mjs`);
  await build({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    sourcemap: true,
    external: UNBUNDLED_PACKAGES,
    nodePaths: ['node_modules'],
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    // The bundled CommonJS packages call `require`.
    banner: {
      js: `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
    },
  });
  const child = spawn(process.execPath, [...nodeFlags, outfile, ...scriptArguments], {
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
