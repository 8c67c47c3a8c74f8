import { buildSync } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { createDiskServices } from './diskServices';
import { OPERATIONS, readStateAfterRestart } from './operations';

const OUTPUT_DIRECTORY = resolve('output/killed-process');
const WRITER_PATH = join(OUTPUT_DIRECTORY, 'writer.cjs');
/** Each operation ends with its transaction and then its deletions, so these points hit both. */
const KILL_DISTANCES_FROM_END = [1, 2, 4, 8];

async function runWriter(operationName: string, killIndex: number) {
  const directory = mkdtempSync(join(OUTPUT_DIRECTORY, 'data-'));
  const parameters = [WRITER_PATH, directory, operationName, String(killIndex)];
  const { signal, stdout } = spawnSync(process.execPath, parameters, { encoding: 'utf8' });
  const state = await readStateAfterRestart(createDiskServices(directory));
  return { signal, state, callCount: Number(stdout) };
}

beforeAll(() => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  buildSync({
    entryPoints: ['test/durability/writerProcess.ts'],
    outfile: WRITER_PATH,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3', 'canvaskit-wasm', '@shopify/react-native-skia'],
  });
});

afterAll(() => rmSync(OUTPUT_DIRECTORY, { recursive: true }));

it.each(Object.keys(OPERATIONS))(
  'a process killed during %s leaves the old or the new state',
  async (name) => {
    const { state: oldState } = await runWriter(name, 0);
    const { state: newState, callCount } = await runWriter(name, -1);
    expect(oldState.documents).toMatchObject([{ name: 'Shop' }]);

    for (const distance of KILL_DISTANCES_FROM_END) {
      const { signal, state } = await runWriter(name, Math.max(0, callCount - distance));

      expect(signal).toBe('SIGKILL');
      expect([oldState, newState]).toContainEqual(state);
    }
  },
);
