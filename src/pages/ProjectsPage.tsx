import { useState } from 'react';
import { Button } from '../core/ui/Button';
import { ErrorState } from '../core/ui/ErrorState';
import { IconButton } from '../core/ui/IconButton';
import { CalculatorIcon, DownloadIcon, PlusIcon, SettingsIcon } from '../core/ui/icons';
import { LoadingState } from '../core/ui/LoadingState';
import { Logo } from '../core/ui/Logo';
import { Screen } from '../core/ui/Screen';
import { useBackupExport } from '../features/backup/useBackupExport';
import { useBackupImport } from '../features/backup/useBackupImport';
import { PlanThumbnail } from '../features/drawing/PlanThumbnail';
import { NewProjectSheet } from '../features/projects/NewProjectSheet';
import { NoProjects } from '../features/projects/list/NoProjects';
import { ProjectList } from '../features/projects/list/ProjectList';
import { useProjects } from '../features/projects/useProjects';
import type { PageProps } from './routes';

export function ProjectsPage({ navigation }: PageProps<'Projects'>) {
  const openProject = (projectId: string) => navigation.navigate('ProjectOverview', { projectId });
  const projects = useProjects();
  const [isCreating, setIsCreating] = useState(false);
  const { pickAndImportBackup } = useBackupImport(openProject);
  const exportBackup = useBackupExport();
  const hasProjects = projects.status === 'ready' && projects.data.length > 0;

  const startCreating = () => setIsCreating(true);

  return (
    <>
      <Screen
        title="Sightcone"
        leading={<Logo />}
        isScrollable={!hasProjects}
        actions={
          <>
            <IconButton
              icon={CalculatorIcon}
              accessibilityLabel="Camera calculator"
              onPress={() => navigation.navigate('Calculator')}
            />
            <IconButton
              icon={SettingsIcon}
              accessibilityLabel="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
        footer={
          hasProjects && (
            <>
              <Button
                label="Import"
                accessibilityLabel="Import backup"
                icon={DownloadIcon}
                variant="secondary"
                onPress={pickAndImportBackup}
              />
              <Button grow label="New project" icon={PlusIcon} onPress={startCreating} />
            </>
          )
        }
      >
        {projects.status === 'loading' && <LoadingState />}
        {projects.status === 'error' && (
          <ErrorState
            title="Could not load your projects"
            message="Nothing was changed or deleted."
            onRetry={projects.retry}
          />
        )}
        {projects.status === 'ready' &&
          (hasProjects ? (
            <ProjectList
              projects={projects.data}
              Thumbnail={PlanThumbnail}
              onOpen={openProject}
              onExport={exportBackup}
            />
          ) : (
            <NoProjects onCreate={startCreating} onImport={pickAndImportBackup} />
          ))}
      </Screen>
      {isCreating && (
        <NewProjectSheet onCreated={openProject} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
