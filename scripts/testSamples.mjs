// Usage: npm run test:samples -- <samples directory> [Jest arguments]
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import jest from 'jest';

const [samplesDirectory, ...jestArguments] = process.argv.slice(2);
if (!samplesDirectory || !existsSync(samplesDirectory)) {
  throw new Error(`The first argument must be the samples directory, but is ${samplesDirectory}`);
}
process.env.SAMPLES_DIRECTORY = resolve(samplesDirectory);
await jest.run(['--runInBand', ...jestArguments]);
