import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useProjectDocument } from '../../core/database/useProjectSession';
import { Button } from '../../core/ui/Button';
import { MapIcon, PlusIcon } from '../../core/ui/icons';
import type { RouteParams } from '../routes';

/** The way on from an empty project page: opens the first plan, or adds one. */
export function OpenPlanButton() {
  const navigation = useNavigation<NativeStackNavigationProp<RouteParams>>();
  const { project, plans } = useProjectDocument();
  const projectId = project.id;
  const planId = plans[0]?.plan.id;

  return planId === undefined ? (
    <Button
      icon={PlusIcon}
      label="Add plan"
      onPress={() => navigation.navigate('AddPlan', { projectId })}
    />
  ) : (
    <Button
      icon={MapIcon}
      label="Open plan"
      onPress={() => navigation.navigate('PlanEditor', { projectId, planId })}
    />
  );
}
