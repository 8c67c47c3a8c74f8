import { useState } from 'react';
import { usePlanDocument, useProjectSession } from '../../core/database/useProjectSession';
import { updatePlanDocument } from '../../core/model/projectDocument';
import { useServices } from '../../core/services/useServices';
import { useDialogs } from '../../core/ui/useDialogs';
import { useStepBack } from '../../core/ui/useStepBack';
import { useToast } from '../../core/ui/useToast';
import type { PreparedImage } from './files/planDraft';
import { storePreparedImages } from './files/storePreparedImages';
import { OpenedFileStep } from './OpenedFileStep';
import { hasContent, replacePlanImage, type Alignment } from './replacement/alignment';
import { AlignmentStep, type AlignmentSide } from './replacement/AlignmentStep';
import { SourceStep } from './source/SourceStep';
import { usePlanFileImport } from './usePlanFileImport';

interface ReplacePlanImageFlowProps {
  readonly planId: string;
  readonly onReplaced: (result: { readonly isCalibrated: boolean }) => void;
  readonly onBack: () => void;
}

export function ReplacePlanImageFlow({ planId, onReplaced, onBack }: ReplacePlanImageFlowProps) {
  const { fileStore } = useServices();
  const session = useProjectSession();
  const dialogs = useDialogs();
  const showToast = useToast();
  const planDocument = usePlanDocument(planId);
  const [aligning, setAligning] = useState<{ image: PreparedImage; side: AlignmentSide }>();

  const commitImage = async (image: PreparedImage, alignment?: Alignment) => {
    await storePreparedImages(fileStore, [image], async ([storedImage]) => {
      if (!storedImage) return;
      await session.commit((document) =>
        updatePlanDocument(document, planId, (current) =>
          replacePlanImage(current, storedImage, alignment),
        ),
      );
    });
    showToast({ message: 'Image replaced' });
    onReplaced({ isCalibrated: !!alignment && planDocument.plan.pxPerMetre !== undefined });
  };

  const confirmAlignment = (image: PreparedImage, alignment: Alignment) =>
    dialogs
      .runWithProgress({ title: 'Replacing image', isCancellable: false }, () =>
        commitImage(image, alignment),
      )
      .catch((error) => dialogs.showError('Could not replace the image', error));

  const fileImport = usePlanFileImport({
    async onPrepared([image]) {
      if (!image) return;
      if (hasContent(planDocument)) setAligning({ image, side: 'old' });
      else await commitImage(image);
    },
  });

  const leaveAlignmentSide = () =>
    setAligning(aligning?.side === 'new' ? { ...aligning, side: 'old' } : undefined);
  useStepBack(aligning ? leaveAlignmentSide : fileImport.stepBack);

  if (aligning) {
    return (
      <AlignmentStep
        {...aligning}
        planDocument={planDocument}
        onNext={() => setAligning({ ...aligning, side: 'new' })}
        onConfirm={(alignment) => confirmAlignment(aligning.image, alignment)}
        onBack={onBack}
      />
    );
  }
  if (fileImport.isFileOpen) {
    return <OpenedFileStep fileImport={fileImport} maxPageCount={1} onBack={onBack} />;
  }
  return (
    <SourceStep
      title="Replace image"
      subtitle={planDocument.plan.name}
      introduction={
        hasContent(planDocument)
          ? 'Choose the new drawing. Your cameras, cables and walls are kept, and you line them up with it next.'
          : 'Choose the new drawing. You can crop it and set its scale next.'
      }
      problem={fileImport.problem}
      onPickFile={fileImport.pickFile}
      onBack={onBack}
    />
  );
}
