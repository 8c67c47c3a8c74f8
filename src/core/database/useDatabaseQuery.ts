import { useCallback, useContext, useEffect, useRef, useState } from 'react';
import type { TableName } from './schema';
import { ScreenFocusContext } from './screenFocusContext';
import { useRepositories } from './useRepositories';

type QueryState<Data> =
  | { readonly status: 'loading' | 'error'; readonly data?: undefined }
  | { readonly status: 'ready'; readonly data: Data };

export type QueryResult<Data> = QueryState<Data> & { readonly retry: () => void };

/**
 * Runs `load`, and again after each write to one of `tableNames`, keeping the previous data
 * meanwhile. `load` must be memoized: a new function is a new query.
 */
export function useDatabaseQuery<Data>(
  load: () => Promise<Data>,
  tableNames: readonly TableName[],
): QueryResult<Data> {
  const { database } = useRepositories();
  const isScreenFocused = useContext(ScreenFocusContext);
  const [result, setResult] = useState<{ load: typeof load; state: QueryState<Data> }>();
  const [revision, setRevision] = useState(0);
  const isStale = useRef(false);
  const tableKey = tableNames.join();

  useEffect(() => {
    const watchedTables = tableKey.split(',') as TableName[];
    const reloadIfFocused = () => {
      isStale.current = !isScreenFocused;
      if (isScreenFocused) setRevision((current) => current + 1);
    };
    if (isStale.current) reloadIfFocused();
    return database.subscribe((changedTables) => {
      if (watchedTables.some((table) => changedTables.has(table))) reloadIfFocused();
    });
  }, [database, tableKey, isScreenFocused]);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (data) => isCurrent && setResult({ load, state: { status: 'ready', data } }),
      () => isCurrent && setResult({ load, state: { status: 'error' } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, revision]);

  const retry = useCallback(() => {
    setResult(undefined);
    setRevision((current) => current + 1);
  }, []);

  return { ...(result?.load === load ? result.state : { status: 'loading' }), retry };
}
