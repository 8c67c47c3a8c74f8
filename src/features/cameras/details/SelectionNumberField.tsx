import { useEffect, useEffectEvent, useRef } from 'react';
import { cameraSpecificationFields, type Camera } from '../../../core/model/camera';
import { NumberField, type NumberFieldProps } from '../../../core/ui/NumberField';
import type { CameraEdit } from '../cameraEdit';
import type { NumberKey } from '../form/useCameraForm';
import { getSharedValue, MIXED_PLACEHOLDER } from './sharedValue';

interface SelectionNumberFieldProps extends Pick<
  NumberFieldProps<number>,
  'label' | 'unit' | 'isLength' | 'hint'
> {
  name: NumberKey;
  cameras: readonly Camera[];
  onEdit: (edit: CameraEdit) => void;
}

/**
 * Applies a value when the user leaves the field or the form, not on each keystroke: a half-typed
 * number would overwrite differing values that typing cannot bring back.
 */
export function SelectionNumberField({
  name,
  cameras,
  onEdit,
  ...props
}: SelectionNumberFieldProps) {
  const { value, isMixed } = getSharedValue(cameras, name);
  const applyPendingRef = useRef<() => void>(undefined);

  function applyPending() {
    applyPendingRef.current?.();
    applyPendingRef.current = undefined;
  }

  const applyOnUnmount = useEffectEvent(applyPending);
  useEffect(() => () => applyOnUnmount(), []);
  // A value that arrives from elsewhere, such as a chip, replaces the typed one.
  useEffect(() => {
    applyPendingRef.current = undefined;
  }, [value]);

  return (
    <NumberField<number | undefined>
      {...props}
      value={value}
      schema={cameraSpecificationFields.shape[name]}
      placeholder={isMixed ? MIXED_PLACEHOLDER : undefined}
      onChange={(typedValue) => {
        applyPendingRef.current =
          typedValue === value ? undefined : () => onEdit({ [name]: typedValue });
      }}
      onInvalid={() => {
        applyPendingRef.current = undefined;
      }}
      onEditEnd={applyPending}
    />
  );
}
