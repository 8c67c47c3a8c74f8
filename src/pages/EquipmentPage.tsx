import { useProjectDocument } from '../core/database/useProjectSession';
import { EmptyState } from '../core/ui/EmptyState';
import { ServerIcon } from '../core/ui/icons';
import { Screen } from '../core/ui/Screen';
import { EquipmentList } from '../features/equipment/lists/EquipmentList';
import { OpenPlanButton } from './navigation/OpenPlanButton';
import { useOpenEntity } from './navigation/useOpenEntity';
import type { PageProps } from './routes';

export function EquipmentPage({ navigation }: PageProps<'Equipment'>) {
  const document = useProjectDocument();
  const openEntity = useOpenEntity();
  const isEmpty = document.plans.every(
    ({ cameras, headEnds }) => cameras.length === 0 && headEnds.length === 0,
  );

  return (
    <Screen
      title="Equipment"
      subtitle={document.project.name}
      onBack={navigation.goBack}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          icon={ServerIcon}
          title="No equipment yet"
          message="Place cameras and a recorder on a plan. Ports, power and storage appear here."
        >
          <OpenPlanButton />
        </EmptyState>
      ) : (
        <EquipmentList
          document={document}
          onOpenEntity={openEntity}
          onChangeBudget={() => navigation.navigate('Settings')}
        />
      )}
    </Screen>
  );
}
