import { AddPlanFlow } from '../features/plan-import/AddPlanFlow';
import type { PageProps } from './routes';

export function AddPlanPage({ navigation, route }: PageProps<'AddPlan'>) {
  const { projectId, file } = route.params;
  return (
    <AddPlanFlow
      incomingFile={file}
      onImageAdded={(planId) =>
        navigation.replace('Calibration', { projectId, planId, isNewPlan: true })
      }
      onGridAdded={(planId) => navigation.replace('PlanEditor', { projectId, planId })}
      onBack={navigation.goBack}
    />
  );
}
