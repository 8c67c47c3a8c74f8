import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getUserMessage } from '../../core/model/userFacingError';
import type { PhotoResult, PickedFile } from '../../core/services/services';
import { throwIfAborted, type TaskOptions } from '../../core/services/timeSlicing';
import { useServices } from '../../core/services/useServices';
import { useDialogs } from '../../core/ui/useDialogs';
import { ImportScope } from './files/ImportScope';
import { openPlanFile, type OpenedPlanFile, type PlanFileOrigin } from './files/openPlanFile';
import { createPdfPageDraft, type PlanPdf } from './files/pdfDraft';
import type { PlanDraft, PreparedImage } from './files/planDraft';
import { preparePdfPages } from './files/preparePdfPages';
import { isWholeImage, type Framing } from './preparation/framing';

const UNEXPECTED_ERROR_MESSAGE =
  'Something went wrong while reading it. Try again, or choose another file.';

export type SourceProblem =
  | { readonly type: 'denied' | 'unavailable' }
  | { readonly type: 'failed'; readonly message: string };

interface PlanFileImportOptions {
  /** A file that another app handed over; it is opened at once. */
  readonly incomingFile?: PickedFile;
  /** Runs behind the progress dialog. The images exist until the hook unmounts or steps back. */
  readonly onPrepared: (images: PreparedImage[]) => Promise<void>;
}

export type PlanFileImport = ReturnType<typeof usePlanFileImport>;

/** The steps from choosing a file, through its page and framing, to finished plan images. */
export function usePlanFileImport({ incomingFile, onPrepared }: PlanFileImportOptions) {
  const services = useServices();
  const dialogs = useDialogs();
  const scope = useRef<ImportScope>(undefined);
  const isPicking = useRef(false);
  const [opened, setOpened] = useState<OpenedPlanFile>();
  const [problem, setProblem] = useState<SourceProblem>();

  const closeFile = () => {
    setOpened(undefined);
    void scope.current?.close();
  };

  const reportFailure = (error: unknown) =>
    setProblem({ type: 'failed', message: getUserMessage(error, UNEXPECTED_ERROR_MESSAGE) });

  const openFile = async (file: PickedFile, origin: PlanFileOrigin) => {
    closeFile();
    setProblem(undefined);
    const fileScope = new ImportScope(services.fileStore);
    scope.current = fileScope;
    const result = await dialogs
      .runWithProgress({ title: 'Opening plan' }, async ({ signal }) => {
        const openedFile = await openPlanFile(services, fileScope, file, origin);
        throwIfAborted(signal);
        return openedFile;
      })
      .catch(reportFailure);
    if (result) setOpened(result);
    else await fileScope.close();
  };

  const pickFile = async (origin: PlanFileOrigin) => {
    if (isPicking.current) return;
    const pickers: Record<PlanFileOrigin, () => Promise<PhotoResult>> = {
      camera: () => services.photoSource.takePhoto(),
      library: () => services.photoSource.pickImage(),
      files: () => services.documentPicker.pickDocument('plan'),
    };
    isPicking.current = true;
    const result = await pickers[origin]().catch(reportFailure);
    isPicking.current = false;
    if (!result || result.status === 'cancelled') return;
    if (result.status === 'picked') await openFile(result.file, origin);
    else setProblem({ type: result.status });
  };

  const runStep = (title: string, task: (options: TaskOptions) => Promise<void>) =>
    dialogs
      .runWithProgress({ title }, task)
      .catch((error) => dialogs.showError('Couldn’t use this plan', error));

  const choosePages = (pdf: PlanPdf, pageIndexes: readonly number[]) => {
    const [firstIndex = 0] = pageIndexes;
    if (pageIndexes.length > 1) {
      return runStep(`Adding ${pageIndexes.length} plans`, async (options) =>
        onPrepared(await preparePdfPages(services, pdf, pageIndexes, options)),
      );
    }
    return runStep(`Opening page ${firstIndex + 1}`, async ({ signal }) => {
      const draft = await createPdfPageDraft(services, pdf, firstIndex);
      throwIfAborted(signal);
      setOpened({ pdf, draft });
    });
  };

  const confirmFraming = (draft: PlanDraft, framing: Framing) =>
    runStep('Preparing plan', async ({ signal }) => {
      const image = isWholeImage(framing) ? draft.wholeImage : await draft.applyFraming(framing);
      throwIfAborted(signal);
      await onPrepared([image]);
    });

  const stepBack = () =>
    opened?.pdf && opened.draft ? setOpened({ pdf: opened.pdf }) : closeFile();

  const openIncomingFile = useEffectEvent((file: PickedFile) => void openFile(file, 'files'));
  useEffect(() => {
    if (incomingFile) openIncomingFile(incomingFile);
  }, [incomingFile]);

  useEffect(() => () => void scope.current?.close(), []);

  return {
    opened,
    problem,
    pickFile,
    choosePages,
    confirmFraming,
    /** Undefined on the first step. */
    stepBack: opened && stepBack,
  };
}
