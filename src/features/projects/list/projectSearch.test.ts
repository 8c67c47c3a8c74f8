import { createProject } from '../../../../test/support/data/factories';
import { searchProjects, sortProjects } from './projectSearch';

const PROJECTS = [
  createProject({ name: 'Unit 10', client: undefined, site: undefined }),
  createProject({ name: 'unit 2', client: 'Müller GmbH', site: 'Köln' }),
  createProject({ name: 'Depot', client: 'Acme', site: 'Leeds' }),
];

const listNames = (projects) => projects.map(({ name }) => name);

it('sorts names naturally, in any case', () => {
  expect(listNames(sortProjects(PROJECTS, 'name'))).toEqual(['Depot', 'unit 2', 'Unit 10']);
});

it('sorts projects without a client last', () => {
  expect(listNames(sortProjects(PROJECTS, 'client'))).toEqual(['Depot', 'unit 2', 'Unit 10']);
});

it('matches words from several fields, whatever their order, case and accents', () => {
  expect(listNames(searchProjects(PROJECTS, ' KOLN  muller unit '))).toEqual(['unit 2']);
});

it('treats pattern characters as text', () => {
  expect(searchProjects(PROJECTS, '.*')).toEqual([]);
});
