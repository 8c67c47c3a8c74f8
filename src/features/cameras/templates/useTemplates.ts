import { useCallback } from 'react';
import { useDatabaseQuery } from '../../../core/database/useDatabaseQuery';
import { useRepositories } from '../../../core/database/useRepositories';
import { loadImportedIndex, loadSavedIndex, type TemplateIndex } from './templateIndex';

const EMPTY_INDEX: TemplateIndex = [];

export function useSavedTemplates() {
  const repositories = useRepositories();
  const loadSaved = useCallback(async () => {
    const [index, totalCount] = await Promise.all([
      loadSavedIndex(repositories),
      repositories.cameraTemplates.countEntities(),
    ]);
    return { index, importedCount: totalCount - index.length };
  }, [repositories]);
  return useDatabaseQuery(loadSaved, ['camera_templates']);
}

/** Supplier lists can be long, so nothing is read until `isNeeded`. */
export function useImportedTemplates(isNeeded: boolean) {
  const repositories = useRepositories();
  const loadImported = useCallback(
    async () => (isNeeded ? loadImportedIndex(repositories) : EMPTY_INDEX),
    [repositories, isNeeded],
  );
  return useDatabaseQuery(loadImported, ['camera_templates']);
}
