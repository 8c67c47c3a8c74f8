import { CalibrationFlow } from '../features/calibration/CalibrationFlow';
import type { PageProps } from './routes';

export function CalibrationPage({ navigation, route }: PageProps<'Calibration'>) {
  const { projectId, planId, isNewPlan } = route.params;
  const openEditor = () => navigation.replace('PlanEditor', { projectId, planId });
  return (
    <CalibrationFlow
      planId={planId}
      onSaved={isNewPlan ? openEditor : () => navigation.pop()}
      onSkip={isNewPlan ? openEditor : undefined}
      onBack={navigation.goBack}
    />
  );
}
