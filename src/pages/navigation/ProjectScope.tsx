import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { ProjectSessionContext } from '../../core/database/useProjectSession';
import { useRepositories } from '../../core/database/useRepositories';
import { LoadingState } from '../../core/ui/LoadingState';
import { Screen } from '../../core/ui/Screen';
import { UnsavedEditsGuard } from './UnsavedEditsGuard';

interface ProjectScopeProps {
  projectId: string;
  children: ReactNode;
}

export function ProjectScope({ projectId, children }: ProjectScopeProps) {
  const navigation = useNavigation();
  const { sessions } = useRepositories();
  const { showBoundary } = useErrorBoundary();
  const [session, setSession] = useState(() => sessions.findSession(projectId));

  useEffect(() => {
    const handle = sessions.acquireSession(projectId);
    handle.loading.then(setSession, showBoundary);
    return handle.release;
  }, [sessions, projectId, showBoundary]);

  if (!session) {
    return (
      <Screen onBack={navigation.goBack}>
        <LoadingState label="Opening project" />
      </Screen>
    );
  }
  return (
    <ProjectSessionContext value={session}>
      {children}
      <UnsavedEditsGuard projectId={projectId} />
    </ProjectSessionContext>
  );
}
