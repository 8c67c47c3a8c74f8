import type { OpenedPlanFile } from './files/openPlanFile';
import { PdfPagesStep } from './pdfPages/PdfPagesStep';
import { PreparationStep } from './preparation/PreparationStep';
import type { PlanFileImport } from './usePlanFileImport';

interface OpenedFileStepProps {
  readonly opened: OpenedPlanFile;
  readonly fileImport: Pick<PlanFileImport, 'choosePages' | 'confirmFraming'>;
  readonly maxPageCount: number;
  readonly onBack: () => void;
}

export function OpenedFileStep({ opened, fileImport, maxPageCount, onBack }: OpenedFileStepProps) {
  const { pdf, draft } = opened;
  if (draft) {
    return (
      <PreparationStep
        image={draft.wholeImage}
        onConfirm={(framing) => fileImport.confirmFraming(draft, framing)}
        onBack={onBack}
      />
    );
  }
  return (
    pdf && (
      <PdfPagesStep
        pdf={pdf}
        maxPageCount={maxPageCount}
        onChoose={(pageIndexes) => fileImport.choosePages(pdf, pageIndexes)}
        onBack={onBack}
      />
    )
  );
}
