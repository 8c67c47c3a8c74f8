import { useMemo, useState } from 'react';
import { useProjectDocument } from '../../../core/database/useProjectSession';
import { searchEntries } from '../cameraSearch';
import { buildCameraIndex } from './cameraIndex';

/** While `isPaused`, edits do not rebuild the index, which a sheet covers anyway. */
export function useCameraSearch(isPaused: boolean) {
  const { plans } = useProjectDocument();
  const [indexedPlans, setIndexedPlans] = useState(plans);
  if (!isPaused && indexedPlans !== plans) setIndexedPlans(plans);

  const [query, setQuery] = useState('');
  const index = useMemo(() => buildCameraIndex(indexedPlans), [indexedPlans]);
  const rows = useMemo(() => searchEntries(index, query), [index, query]);
  return { query, setQuery, rows, cameraCount: index.length };
}
