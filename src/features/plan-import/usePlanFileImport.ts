import { useState } from 'react';
import type { PickedFile } from '../../core/services/services';
import { throwIfAborted, type TaskOptions } from '../../core/services/timeSlicing';
import { useServices } from '../../core/services/useServices';
import { useDialogs } from '../../core/ui/useDialogs';
import { createPdfPageDraft, type PlanPdf } from './files/pdfDraft';
import type { PlanDraft, PreparedImage } from './files/planDraft';
import { preparePdfPages } from './files/preparePdfPages';
import { isWholeImage, WHOLE_IMAGE, type Framing } from './preparation/framing';
import { usePlanFile } from './source/usePlanFile';

interface PlanFileImportOptions {
  /** A file that another app handed over; it is opened at once. */
  readonly incomingFile?: PickedFile;
  /** Runs behind the progress dialog. The images exist until the hook unmounts or steps back. */
  readonly onPrepared: (images: PreparedImage[]) => Promise<void>;
}

/** The pages chosen from a PDF with several, and the one that is shown for cropping. */
interface PageChoice {
  readonly pageIndexes: readonly number[];
  readonly draft?: PlanDraft;
}

const NO_PAGES: PageChoice = { pageIndexes: [] };

export type PlanFileImport = ReturnType<typeof usePlanFileImport>;

/** The steps from choosing a file, through its pages and framing, to finished plan images. */
export function usePlanFileImport({ incomingFile, onPrepared }: PlanFileImportOptions) {
  const services = useServices();
  const dialogs = useDialogs();
  const { opened, problem, pickFile, closeFile } = usePlanFile(incomingFile);
  const [pageChoice, setPageChoice] = useState(NO_PAGES);
  const [framings, setFramings] = useState<ReadonlyMap<number, Framing>>(new Map());

  const getFraming = (pageIndex: number) => framings.get(pageIndex) ?? WHOLE_IMAGE;

  const setFraming = (pageIndexes: readonly number[], framing: Framing) =>
    setFramings(new Map([...framings, ...pageIndexes.map((index) => [index, framing] as const)]));

  const runStep = (title: string, task: (options: TaskOptions) => Promise<void>) =>
    dialogs
      .runWithProgress({ title }, task)
      .catch((error) => dialogs.showError('Could not use this plan', error));

  const showPage = (pdf: PlanPdf, pageIndexes: readonly number[], pageIndex: number) =>
    runStep(`Opening page ${pageIndex + 1}`, async ({ signal }) => {
      const draft = await createPdfPageDraft(services, pdf, pageIndex);
      throwIfAborted(signal);
      setPageChoice({ pageIndexes, draft });
    });

  const confirmPages = (pdf: PlanPdf, pageIndexes: readonly number[]) =>
    runStep(`Adding ${pageIndexes.length} plans`, async (options) =>
      onPrepared(await preparePdfPages(services, pdf, pageIndexes, getFraming, options)),
    );

  const confirmDraft = (draft: PlanDraft) =>
    runStep('Preparing plan', async ({ signal }) => {
      const image = await draft.applyFraming(getFraming(draft.pageIndex));
      throwIfAborted(signal);
      await onPrepared([image]);
    });

  const stepBack = async () => {
    const hasEdits = ![...framings.values()].every(isWholeImage);
    if (
      hasEdits &&
      !(await dialogs.confirmDiscard('Your cropping, straightening and rotation will be lost.'))
    )
      return;
    setFramings(new Map());
    if (pageChoice.draft) {
      setPageChoice({ pageIndexes: pageChoice.pageIndexes });
    } else {
      setPageChoice(NO_PAGES);
      closeFile();
    }
  };

  return {
    isFileOpen: opened !== undefined,
    /** Only a PDF with several pages. */
    pdf: opened?.pdf,
    pageIndexes: pageChoice.pageIndexes,
    draft: opened?.draft ?? pageChoice.draft,
    problem,
    pickFile,
    getFraming,
    setFraming,
    showPage,
    confirmPages,
    confirmDraft,
    /** Undefined on the first step. */
    stepBack: opened && stepBack,
  };
}
