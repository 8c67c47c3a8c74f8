import { execFileSync } from 'node:child_process';
import { runScenario, SCENARIOS } from './scenarios';

const BINARY_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMES_PATH = `node_modules/hermes-engine-cli/${BINARY_DIRECTORIES[process.platform]}/hermes`;

let hermesResults: Map<string, string>;

beforeAll(() => {
  const options = { encoding: 'utf8', maxBuffer: Infinity };
  const bundle = execFileSync(process.execPath, ['test/hermes/buildBundle.mjs'], options);
  const output = execFileSync(HERMES_PATH, ['-w', '-'], { ...options, input: bundle });
  hermesResults = new Map(
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  );
}, 600_000);

it.each(Object.keys(SCENARIOS))('%s gives the same result on Hermes as on Node', async (name) => {
  expect(hermesResults.get(name)).toBe(await runScenario(name));
});
