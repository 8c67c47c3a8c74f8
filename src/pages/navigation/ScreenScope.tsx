import { StackActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScreenFocusContext } from '../../core/database/screenFocusContext';
import { RecoveryPage } from '../RecoveryPage';
import { ProjectScope } from './ProjectScope';
import { getProjectId } from './routeProjectId';

/** Wraps every screen: contains its crashes, and opens the project that its route names. */
export function ScreenScope({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const projectId = getProjectId(route);
  const returnToProjects = () => navigation.dispatch(StackActions.popToTop());

  return (
    <ScreenFocusContext value={isFocused}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <RecoveryPage
            projectId={projectId}
            onRetry={resetErrorBoundary}
            onExit={route.name === 'Projects' ? undefined : returnToProjects}
          />
        )}
      >
        {projectId === undefined ? (
          children
        ) : (
          <ProjectScope key={projectId} projectId={projectId}>
            {children}
          </ProjectScope>
        )}
      </ErrorBoundary>
    </ScreenFocusContext>
  );
}
