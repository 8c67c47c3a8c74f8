import { PlanEditor } from '../features/editor/PlanEditor';
import type { PageProps } from './routes';

export function PlanEditorPage({ navigation, route }: PageProps<'PlanEditor'>) {
  const { projectId, planId, focusedEntityId } = route.params;
  return (
    <PlanEditor
      key={`${planId} ${focusedEntityId}`}
      planId={planId}
      focusedEntityId={focusedEntityId}
      onBack={navigation.goBack}
      onOpenReport={() => navigation.navigate('Report', { projectId })}
      onCalibrate={() => navigation.navigate('Calibration', { projectId, planId })}
      onReplaceImage={() => navigation.navigate('ReplacePlanImage', { projectId, planId })}
    />
  );
}
