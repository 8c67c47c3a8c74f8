import type { Project } from '../../../core/model/project';
import { foldText, sortNaturally } from '../../../core/units/naturalOrder';

export const PROJECT_ORDERS = ['updated', 'name', 'client'] as const;
export type ProjectOrder = (typeof PROJECT_ORDERS)[number];

/** `projects` must already be sorted by last update, which also breaks ties in the other orders. */
export function sortProjects(
  projects: readonly Project[],
  order: ProjectOrder,
): readonly Project[] {
  if (order === 'updated') return projects;
  if (order === 'name') return sortNaturally(projects, ({ name }) => name);
  return [
    ...sortNaturally(
      projects.filter(({ client }) => client),
      ({ client }) => client ?? '',
    ),
    ...projects.filter(({ client }) => !client),
  ];
}

/** Keeps the projects whose name, client and site contain every word of `query`, in any case or accent. */
export function searchProjects(projects: readonly Project[], query: string): readonly Project[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return projects;
  return projects.filter(({ name, client = '', site = '' }) => {
    const text = foldText(`${name} ${client} ${site}`);
    return words.every((word) => text.includes(word));
  });
}
