// Builds both release bundles, compiles them to Hermes bytecode, and checks what they contain.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'output/bundles';
const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const FORBIDDEN_SOURCE =
  /^(dev|test|bench|scripts)\/|\.test\.tsx?$|node_modules\/(react-native-web|react-dom|canvaskit-wasm|pdfjs-dist|better-sqlite3)\//;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  // prettier-ignore
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js', 'bundle', '--platform', platform, '--entry-file', 'index.js',
    '--dev', 'false', '--minify', 'false',
    '--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`,
  ]);
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map((source) => relative('.', source).replaceAll('\\', '/'));
  assert(sourcePaths.includes('src/App.tsx'), `The ${platform} bundle lacks src/App.tsx`);
  assert.deepEqual(
    sourcePaths.filter((path) => FORBIDDEN_SOURCE.test(path)),
    [],
    `The ${platform} bundle contains development code`,
  );

  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sourcePaths.length} modules, ${sizeMb} MB of bytecode`);
}
