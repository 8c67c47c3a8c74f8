import { useDatabaseQuery, type QueryResult } from '../../core/database/useDatabaseQuery';
import { useRepositories } from '../../core/database/useRepositories';
import type { Project } from '../../core/model/project';

/** Every project, most recently updated first. */
export function useProjects(): QueryResult<Project[]> {
  return useDatabaseQuery(useRepositories().projects.listProjects, ['projects']);
}
