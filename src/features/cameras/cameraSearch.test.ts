import { createSearchEntry, searchEntries } from './cameraSearch';
import { createStarterTemplates } from './templates/starterTemplates';
import { createCameraSpecification } from '../../../test/support/data/factories';

const entries = [
  ...createStarterTemplates().map(({ name, specification }) =>
    createSearchEntry(name, name, specification),
  ),
  createSearchEntry('XC-2140', 'XC-2140', createCameraSpecification({ fMm: 3.6 })),
];

it.each([
  ['turret 8mp', ['8 MP turret, 2.8 mm']],
  ['4 MP Turret 2,8 mm', ['4 MP turret, 2.8 mm']],
  ['4K turret', ['8 MP turret, 2.8 mm']],
  ['2mp dome', ['2 MP dome, 2.8 mm']],
  ['2mp fisheye', []],
  ['2.8-12', ['4 MP dome, 2.8–12 mm', '8 MP bullet, 2.8–12 mm']],
  ['xc2140', ['XC-2140']],
  ['3.6mm', ['XC-2140']],
  ['(', []],
])('finds for "%s" the names %j', (query, expectedNames) => {
  expect(searchEntries(entries, query)).toEqual(expectedNames);
});

it('returns everything for a blank query', () => {
  expect(searchEntries(entries, '  ')).toHaveLength(entries.length);
});
