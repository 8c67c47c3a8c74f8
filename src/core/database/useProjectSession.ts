import { createContext, useContext, useSyncExternalStore } from 'react';
import type { PlanDocument } from '../model/planDocument';
import { getPlanDocument, type ProjectDocument } from '../model/projectDocument';
import type { ProjectSession, ProjectSessionState } from './projectSession';
import { ScreenFocusContext } from './screenFocusContext';

export const ProjectSessionContext = createContext<ProjectSession | null>(null);

export function useProjectSession(): ProjectSession {
  const session = useContext(ProjectSessionContext);
  if (!session) throw new Error('useProjectSession was called on a route without a projectId');
  return session;
}

const skipSubscription = () => () => {};

/** `select` must return a stored reference or a primitive, never a new object. */
function useSessionState<Value>(select: (state: ProjectSessionState) => Value): Value {
  const { store } = useProjectSession();
  const isScreenFocused = useContext(ScreenFocusContext);
  return useSyncExternalStore(isScreenFocused ? store.subscribe : skipSubscription, () =>
    select(store.getState()),
  );
}

export function useProjectDocument(): ProjectDocument;
export function useProjectDocument<Value>(select: (document: ProjectDocument) => Value): Value;
export function useProjectDocument(select?: (document: ProjectDocument) => unknown): unknown {
  return useSessionState(({ document }) => (select ? select(document) : document));
}

export function usePlanDocument(planId: string): PlanDocument {
  return useProjectDocument((document) => getPlanDocument(document, planId));
}

export function useHasSaveFailed(): boolean {
  return useSessionState(({ saveStatus }) => saveStatus === 'failed');
}
