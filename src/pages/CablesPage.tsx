import { useState } from 'react';
import { useProjectDocument } from '../core/database/useProjectSession';
import { EmptyState } from '../core/ui/EmptyState';
import { CableIcon } from '../core/ui/icons';
import { Screen } from '../core/ui/Screen';
import { SegmentedControl } from '../core/ui/SegmentedControl';
import { CableTotalsList } from '../features/cabling/lists/CableTotalsList';
import { PullList } from '../features/cabling/lists/PullList';
import { OpenPlanButton } from './navigation/OpenPlanButton';
import { useOpenEntity } from './navigation/useOpenEntity';
import type { PageProps } from './routes';

const VIEW_OPTIONS = [
  { value: 'totals', label: 'Totals' },
  { value: 'pullList', label: 'Pull list' },
] as const;

export function CablesPage({ navigation, route }: PageProps<'Cables'>) {
  const { projectId } = route.params;
  const document = useProjectDocument();
  const openEntity = useOpenEntity();
  const [view, setView] = useState<'totals' | 'pullList'>('totals');
  const header = { title: 'Cables', subtitle: document.project.name, onBack: navigation.goBack };

  if (document.plans.every(({ routes }) => routes.length === 0)) {
    return (
      <Screen {...header}>
        <EmptyState
          icon={CableIcon}
          title="No cables yet"
          message="Draw cables on a plan, or place a recorder and use Connect all. Totals and the pull list appear here."
        >
          <OpenPlanButton />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      isScrollable={false}
      pinned={
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      }
    >
      {view === 'totals' ? (
        <CableTotalsList
          document={document}
          onOpenEntity={openEntity}
          onCalibrate={(planId) => navigation.navigate('Calibration', { projectId, planId })}
        />
      ) : (
        <PullList document={document} onOpenEntity={openEntity} />
      )}
    </Screen>
  );
}
