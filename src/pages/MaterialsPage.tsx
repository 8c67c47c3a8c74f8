import { useState } from 'react';
import { SaveFailureBanner } from '../core/database/SaveFailureBanner';
import { useProjectDocument } from '../core/database/useProjectSession';
import { Button } from '../core/ui/Button';
import { EmptyState } from '../core/ui/EmptyState';
import { ClipboardListIcon, PlusIcon } from '../core/ui/icons';
import { ListRow } from '../core/ui/ListRow';
import { Screen } from '../core/ui/Screen';
import { SegmentedControl } from '../core/ui/SegmentedControl';
import { useFormatter } from '../core/units/useFormatter';
import { formatQuantity, type MaterialLine } from '../features/equipment/materialLine';
import { CustomLineEditor } from '../features/equipment/materials/CustomLineEditor';
import { MaterialSections } from '../features/equipment/materials/MaterialSections';
import { PriceList } from '../features/equipment/materials/PriceList';
import { PriceTotalLine } from '../features/equipment/materials/PriceTotals';
import { useMaterials } from '../features/equipment/materials/useMaterials';
import { OpenPlanButton } from './navigation/OpenPlanButton';
import type { PageProps } from './routes';

const VIEW_OPTIONS = [
  { value: 'quantities', label: 'Quantities' },
  { value: 'prices', label: 'Prices' },
] as const;

/** The page that shows where each kind of derived line comes from. */
const SOURCE_ROUTES = { cameras: 'CameraList', equipment: 'Equipment', cable: 'Cables' } as const;

export function MaterialsPage({ navigation, route }: PageProps<'Materials'>) {
  const projectName = useProjectDocument(({ project }) => project.name);
  const formatter = useFormatter();
  const { bill } = useMaterials();
  const [view, setView] = useState<'quantities' | 'prices'>('quantities');
  const [editedLine, setEditedLine] = useState<{ id?: string }>();
  const isEmpty = bill.lines.length === 0;

  function openLine({ category, key }: MaterialLine) {
    if (category === 'custom') setEditedLine({ id: key });
    else navigation.navigate(SOURCE_ROUTES[category], route.params);
  }

  function renderContent() {
    if (isEmpty) {
      return (
        <EmptyState
          icon={ClipboardListIcon}
          title="Nothing to order yet"
          message="Cameras, recorders, disks and cable are counted from your plans. Add labour and other items yourself."
        >
          <OpenPlanButton />
        </EmptyState>
      );
    }
    if (view === 'prices') return <PriceList />;
    return (
      <MaterialSections
        lines={bill.lines}
        renderLine={(line) => (
          <ListRow
            key={line.key}
            title={line.description}
            subtitle={line.detail}
            value={formatQuantity(line, formatter)}
            onPress={() => openLine(line)}
          />
        )}
      />
    );
  }

  return (
    <Screen
      title="Materials"
      subtitle={projectName}
      onBack={navigation.goBack}
      banner={<SaveFailureBanner />}
      pinned={
        !isEmpty && (
          <>
            <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
            {view === 'prices' && <PriceTotalLine bill={bill} />}
          </>
        )
      }
      footer={
        <Button
          grow
          variant="secondary"
          icon={PlusIcon}
          label="Add item"
          onPress={() => setEditedLine({})}
        />
      }
    >
      {renderContent()}
      {editedLine && (
        <CustomLineEditor lineId={editedLine.id} onClose={() => setEditedLine(undefined)} />
      )}
    </Screen>
  );
}
