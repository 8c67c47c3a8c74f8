import { useState } from 'react';
import { useProjectDocument, useProjectSession } from '../../core/database/useProjectSession';
import { LIMITS } from '../../core/model/limits';
import type { PickedFile } from '../../core/services/services';
import { useServices } from '../../core/services/useServices';
import { Button } from '../../core/ui/Button';
import { EmptyState } from '../../core/ui/EmptyState';
import { LayersIcon } from '../../core/ui/icons';
import { Screen } from '../../core/ui/Screen';
import { useStepBack } from '../../core/ui/useStepBack';
import { useSettings } from '../settings/useSettings';
import { addPlans, countAddablePlans } from './addPlans';
import { storePreparedImages } from './files/storePreparedImages';
import { NewGridSheet } from './grid/NewGridSheet';
import { OpenedFileStep } from './OpenedFileStep';
import { SourceStep } from './source/SourceStep';
import { usePlanFileImport } from './usePlanFileImport';

interface AddPlanFlowProps {
  readonly incomingFile?: PickedFile;
  /** Receives the first of the added plans, which has no scale yet. */
  readonly onImageAdded: (planId: string) => void;
  readonly onGridAdded: (planId: string) => void;
  readonly onBack: () => void;
}

export function AddPlanFlow({ incomingFile, onImageAdded, onGridAdded, onBack }: AddPlanFlowProps) {
  const { fileStore } = useServices();
  const session = useProjectSession();
  const projectName = useProjectDocument(({ project }) => project.name);
  const { defaultConeLevel } = useSettings();
  // Read once, so that adding the last plan does not flash the limit screen.
  const [addablePlanCount] = useState(() => countAddablePlans(session.getDocument()));
  const [isGridSheetOpen, setIsGridSheetOpen] = useState(false);

  const fileImport = usePlanFileImport({
    incomingFile: addablePlanCount > 0 ? incomingFile : undefined,
    async onPrepared(images) {
      const [planId] = await storePreparedImages(fileStore, images, (storedImages) =>
        addPlans(
          session,
          storedImages.map((image) => ({ ...image, coneLevel: defaultConeLevel })),
        ),
      );
      if (planId) onImageAdded(planId);
    },
  });
  useStepBack(fileImport.stepBack);

  if (addablePlanCount === 0) {
    return (
      <Screen title="Add plan" subtitle={projectName} onBack={onBack}>
        <EmptyState
          icon={LayersIcon}
          title="This project is full"
          message={`A project holds up to ${LIMITS.planCount} plans. Delete a plan, or start another project.`}
        >
          <Button label="Back to project" onPress={onBack} />
        </EmptyState>
      </Screen>
    );
  }
  if (fileImport.isFileOpen) {
    return (
      <OpenedFileStep fileImport={fileImport} maxPageCount={addablePlanCount} onBack={onBack} />
    );
  }
  return (
    <>
      <SourceStep
        title="Add plan"
        subtitle={projectName}
        introduction="Start from whatever you have. You can crop it and set its scale next."
        problem={fileImport.problem}
        onPickFile={fileImport.pickFile}
        onChooseGrid={() => setIsGridSheetOpen(true)}
        onBack={onBack}
      />
      {isGridSheetOpen && (
        <NewGridSheet
          onAdded={(planId) => {
            setIsGridSheetOpen(false);
            onGridAdded(planId);
          }}
          onClose={() => setIsGridSheetOpen(false)}
        />
      )}
    </>
  );
}
