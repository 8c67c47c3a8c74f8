import { PageSwitcher } from './pdfPages/PageSwitcher';
import { PdfPagesStep } from './pdfPages/PdfPagesStep';
import { findCornerProblem, type Framing } from './preparation/framing';
import { PreparationStep } from './preparation/PreparationStep';
import type { PlanFileImport } from './usePlanFileImport';

interface OpenedFileStepProps {
  readonly fileImport: PlanFileImport;
  readonly maxPageCount: number;
  readonly onBack: () => void;
}

export function OpenedFileStep({ fileImport, maxPageCount, onBack }: OpenedFileStepProps) {
  const { pdf, pageIndexes, draft, getFraming, setFraming, showPage, confirmPages } = fileImport;
  if (!draft) {
    return (
      pdf && (
        <PdfPagesStep
          pdf={pdf}
          maxPageCount={maxPageCount}
          initialSelection={pageIndexes}
          onPrepare={(selection) => showPage(pdf, selection, Math.min(...selection))}
          onAdd={(selection) => confirmPages(pdf, selection)}
          onBack={onBack}
        />
      )
    );
  }

  const framing = getFraming(draft.pageIndex);
  const stepProps = {
    draft,
    framing,
    onChange: (changed: Framing) => setFraming([draft.pageIndex], changed),
    onBack,
  };
  if (!pdf || pageIndexes.length === 1) {
    return (
      <PreparationStep
        {...stepProps}
        confirmLabel="Continue"
        onConfirm={() => fileImport.confirmDraft(draft)}
      />
    );
  }
  const isSameForAll = pageIndexes.every((pageIndex) => getFraming(pageIndex) === framing);
  return (
    <PreparationStep
      {...stepProps}
      pageControls={
        <PageSwitcher
          pageIndexes={pageIndexes}
          pageIndex={draft.pageIndex}
          disabled={findCornerProblem(framing.corners) !== undefined}
          onShowPage={(pageIndex) => showPage(pdf, pageIndexes, pageIndex)}
          onUseForAll={isSameForAll ? undefined : () => setFraming(pageIndexes, framing)}
        />
      }
      confirmLabel={`Add ${pageIndexes.length} plans`}
      onConfirm={() => confirmPages(pdf, pageIndexes)}
    />
  );
}
