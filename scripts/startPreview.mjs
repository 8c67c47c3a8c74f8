import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';

/**
 * Builds the preview, serves it on a free port and sets PREVIEW_URL, unless that is already set.
 * Resolves to the function that stops the server.
 */
export async function startPreview() {
  if (process.env.PREVIEW_URL) return async () => {};

  const outDir = await mkdtemp(join(tmpdir(), 'sightcone-preview-'));
  const config = { configFile: 'vite.config.mts', logLevel: 'error', build: { outDir } };
  // Jest sets NODE_ENV to "test", which would select React's development build.
  const { NODE_ENV = '' } = process.env;
  process.env.NODE_ENV = 'production';
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  process.env.NODE_ENV = NODE_ENV;
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];

  return async () => {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}
