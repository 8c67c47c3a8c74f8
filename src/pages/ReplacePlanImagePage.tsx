import { ReplacePlanImageFlow } from '../features/plan-import/ReplacePlanImageFlow';
import type { PageProps } from './routes';

export function ReplacePlanImagePage({ navigation, route }: PageProps<'ReplacePlanImage'>) {
  return (
    <ReplacePlanImageFlow
      planId={route.params.planId}
      onReplaced={({ isCalibrated }) =>
        isCalibrated ? navigation.pop() : navigation.replace('Calibration', route.params)
      }
      onBack={navigation.goBack}
    />
  );
}
