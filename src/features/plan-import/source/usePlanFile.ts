import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getUserMessage } from '../../../core/model/userFacingError';
import type { PhotoResult, PickedFile } from '../../../core/services/services';
import { throwIfAborted } from '../../../core/services/timeSlicing';
import { useServices } from '../../../core/services/useServices';
import { useDialogs } from '../../../core/ui/useDialogs';
import { ImportScope } from '../files/ImportScope';
import { openPlanFile, type OpenedPlanFile, type PlanFileOrigin } from '../files/openPlanFile';

const UNEXPECTED_ERROR_MESSAGE =
  'Something went wrong while reading it. Try again, or choose another file.';

export type SourceProblem =
  | { readonly type: 'denied' | 'unavailable' }
  | { readonly type: 'failed'; readonly message: string };

/**
 * Picks and opens one file at a time, starting with `incomingFile`. Its temporary files exist until
 * `closeFile` is called or the hook unmounts.
 */
export function usePlanFile(incomingFile: PickedFile | undefined) {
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

  const openIncomingFile = useEffectEvent((file: PickedFile) => void openFile(file, 'files'));
  useEffect(() => {
    if (incomingFile) openIncomingFile(incomingFile);
  }, [incomingFile]);

  useEffect(() => () => void scope.current?.close(), []);

  return { opened, problem, pickFile, closeFile };
}
