import { memo, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import type { CameraFormState, FormCamera, NumberKey } from './useCameraForm';

type FieldKey = keyof FormCamera;

/** The part of the form that a section with the fields `Key` may read. */
export interface SectionForm<Key extends FieldKey> extends Pick<CameraFormState, 'applyEdit'> {
  readonly camera: Pick<FormCamera, Key>;
  hasError(...keys: (Key & NumberKey)[]): boolean;
  getNumberProps(key: Key & NumberKey): ReturnType<CameraFormState['getNumberProps']>;
}

/**
 * Renders `Section` only when one of the fields `keys`, or a prop other than `form`, changes.
 * Without this, each keystroke and slider step would render the whole form.
 */
export function memoizeSection<const Key extends FieldKey, Props extends object = object>(
  keys: readonly Key[],
  Section: (props: Props & { form: SectionForm<Key> }) => ReactNode,
) {
  return memo<Props & { form: CameraFormState }>(
    Section,
    ({ form: previousForm, ...previousProps }, { form, ...props }) =>
      shallow(previousProps, props) &&
      keys.every((key) => shallow(previousForm.getFieldState(key), form.getFieldState(key))),
  );
}
