import { Button } from '../Button';
import { Dialog } from './Dialog';

export interface ChoiceOptions<Value> {
  readonly title: string;
  readonly message?: string;
  readonly options: readonly {
    readonly value: Value;
    readonly label: string;
    readonly isDestructive?: boolean;
  }[];
  readonly cancelLabel?: string;
}

interface ChoiceDialogProps<Value> extends ChoiceOptions<Value> {
  onClose: (value: Value | undefined) => void;
}

export function ChoiceDialog<Value>({
  title,
  message,
  options,
  cancelLabel = 'Cancel',
  onClose,
}: ChoiceDialogProps<Value>) {
  const cancel = () => onClose(undefined);
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={cancel}
      actions={
        <>
          {options.map(({ value, label, isDestructive }, index) => (
            <Button
              key={index}
              label={label}
              variant={isDestructive ? 'danger' : index === 0 ? 'primary' : 'secondary'}
              onPress={() => onClose(value)}
            />
          ))}
          <Button
            label={cancelLabel}
            variant={options.length > 0 ? 'plain' : 'primary'}
            onPress={cancel}
          />
        </>
      }
    />
  );
}
