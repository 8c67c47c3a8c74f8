import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { Linter } from 'eslint';
import { createBoundaryRule } from '../scripts/eslintBoundaryRule.mjs';

describe('the import boundary rule', () => {
  const boundaries = createBoundaryRule([['settings', 'projects'], ['editor']]);
  const config = {
    files: ['**/*.ts'],
    plugins: { sightcone: { rules: { boundaries } } },
    rules: { 'sightcone/boundaries': 'error' },
  };
  const lintImport = (importerPath, source) =>
    new Linter().verify(`import '${source}';`, config, resolve(importerPath));

  it.each([
    ['a feature in core', 'src/core/ui/a.ts', '../../features/settings/b'],
    ['a later feature', 'src/features/settings/a.ts', '../editor/b'],
    ['a feature of the same tier', 'src/features/settings/a.ts', '../projects/b'],
    ['a page in a feature', 'src/features/editor/a.ts', '../../pages/b'],
    ['development code', 'src/pages/a.ts', '../../dev/b'],
    ['a phone adapter', 'src/pages/a.ts', '../core/services/device/b'],
  ])('refuses %s', (_description, importerPath, source) => {
    expect(lintImport(importerPath, source)).toMatchObject([{ ruleId: 'sightcone/boundaries' }]);
  });

  it('accepts an earlier feature', () => {
    expect(lintImport('src/features/editor/a.ts', '../settings/b')).toEqual([]);
  });
});

it.each([
  'optics/fieldOfView.ts',
  'optics/pixelDensity.ts',
  'coverage/scene.ts',
  'coverage/cone.ts',
  'placement/suggestCameras.ts',
  'cabling/cutList.ts',
])('%s imports neither React nor React Native, even indirectly', (path) => {
  const esbuildArguments = [`src/features/${path}`, '--bundle', '--packages=external'];

  const bundle = execFileSync('node_modules/.bin/esbuild', esbuildArguments, { encoding: 'utf8' });

  expect(bundle).not.toMatch(/require\("[^"]*react/);
});
