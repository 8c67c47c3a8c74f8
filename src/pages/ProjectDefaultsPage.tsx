import { SaveFailureBanner } from '../core/database/SaveFailureBanner';
import { useProjectDocument } from '../core/database/useProjectSession';
import { InvalidFieldGuard } from '../core/ui/InvalidFieldGuard';
import { Screen } from '../core/ui/Screen';
import { AllowanceFields } from '../features/cabling/AllowanceFields';
import { getRouteDefaults } from '../features/cabling/createRoute';
import { ProjectDefaultsForm } from '../features/projects/ProjectDefaultsForm';
import { useSettings } from '../features/settings/useSettings';
import type { PageProps } from './routes';

export function ProjectDefaultsPage({ navigation }: PageProps<'ProjectDefaults'>) {
  const project = useProjectDocument((document) => document.project);
  const allowances = getRouteDefaults(project, useSettings());

  return (
    <Screen
      title="Project defaults"
      subtitle={project.name}
      onBack={navigation.goBack}
      banner={<SaveFailureBanner />}
    >
      <InvalidFieldGuard>
        <ProjectDefaultsForm
          renderCableFields={(onChange) => (
            <AllowanceFields allowances={allowances} onChange={onChange} />
          )}
        />
      </InvalidFieldGuard>
    </Screen>
  );
}
