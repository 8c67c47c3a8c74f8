import { useStore, type StoreApi } from 'zustand';
import { Button } from '../Button';
import { LoadingState } from '../LoadingState';
import { ProgressBar } from '../ProgressBar';
import { Dialog } from './Dialog';

export interface TaskProgress {
  /** Undefined until the task reports progress. */
  readonly fraction?: number;
  readonly isCancelling: boolean;
}

interface ProgressDialogProps {
  title: string;
  progressStore: StoreApi<TaskProgress>;
  onCancel?: () => void;
}

export function ProgressDialog({ title, progressStore, onCancel }: ProgressDialogProps) {
  const { fraction, isCancelling } = useStore(progressStore);
  return (
    <Dialog
      title={title}
      actions={
        onCancel && (
          <Button label="Cancel" variant="secondary" isBusy={isCancelling} onPress={onCancel} />
        )
      }
    >
      {fraction === undefined ? (
        <LoadingState />
      ) : (
        <ProgressBar label={title} fraction={fraction} />
      )}
    </Dialog>
  );
}
