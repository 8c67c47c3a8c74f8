import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { CircleAlertIcon, RefreshCwIcon } from './icons';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ title = 'Something went wrong', message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState icon={CircleAlertIcon} title={title} message={message}>
      {onRetry && <Button label="Try again" icon={RefreshCwIcon} onPress={onRetry} />}
    </EmptyState>
  );
}
