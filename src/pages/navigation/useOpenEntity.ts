import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useProjectDocument } from '../../core/database/useProjectSession';
import type { RouteParams } from '../routes';

/** Returns a function that opens an entity of the open project on its plan, selected. */
export function useOpenEntity() {
  const navigation = useNavigation<NativeStackNavigationProp<RouteParams>>();
  const projectId = useProjectDocument(({ project }) => project.id);
  return ({ id, planId }: { id: string; planId: string }) =>
    navigation.navigate('PlanEditor', { projectId, planId, focusedEntityId: id });
}
