import { useLayoutEffect, useRef, useState } from 'react';
import { cameraSpecificationFields, type CameraSpecification } from '../../../core/model/camera';
import { applyCameraEdit, computeCameraEdit, isSameCamera, type CameraEdit } from '../cameraEdit';
import { isLensKey, lensSchema } from './lensSchema';

export type FormCamera = CameraSpecification & CameraEdit;

export type NumberKey = {
  [Key in keyof CameraSpecification]-?: NonNullable<CameraSpecification[Key]> extends number
    ? Key
    : never;
}[keyof CameraSpecification];

/** Typed values that are refused, alone or together. They are shown and never stored. */
type Draft = Partial<Record<NumberKey, number | undefined>>;

/** Consecutive changes to one field, such as the keystrokes of one number. */
interface EditRun {
  readonly key: NumberKey;
  readonly initial: FormCamera;
  readonly latest: FormCamera;
}

const SENSOR_KEYS: readonly string[] = ['sensorWidthMm', 'sensorHeightMm'];
const NON_OPTICAL_KEYS: readonly string[] = [
  'poeW',
  'bitrateMbps',
  'hoursPerDay',
  'retentionDays',
  'nightRangeM',
];

function filterDraft(draft: Draft, isKept: (key: string) => boolean): Draft {
  return Object.fromEntries(Object.entries(draft).filter(([key]) => isKept(key)));
}

/** Undoes a run together with what followed from it, such as cleared datasheet angles. */
function createRestoringEdit(current: FormCamera, initial: FormCamera): CameraEdit {
  return { ...computeCameraEdit(current, initial), isTiltAutomatic: initial.isTiltAutomatic };
}

export type CameraFormState = ReturnType<typeof useCameraForm>;

/** `camera` stays the only stored state: each valid change goes to `onEdit` and comes back in it. */
export function useCameraForm(camera: FormCamera, onEdit: (edit: CameraEdit) => void) {
  const [draft, setDraft] = useState<Draft>({});
  const runRef = useRef<EditRun>(undefined);
  // A memoized section keeps the handlers of an earlier render, so they read the state from here.
  const latestRef = useRef({ camera, draft, onEdit });
  useLayoutEffect(() => {
    latestRef.current = { camera, draft, onEdit };
  });

  function applyEdit(edit: CameraEdit) {
    const hidesFields = 'lensType' in edit || 'cameraType' in edit;
    setDraft((current) => filterDraft(current, (key) => !hidesFields && !(key in edit)));
    latestRef.current.onEdit(edit);
  }

  function refuseValue(key: NumberKey, value: number | undefined) {
    setDraft((current) => ({ ...current, [key]: value }));
  }

  function changeNumber(key: NumberKey, value: number | undefined) {
    const current = latestRef.current.camera;
    const run = runRef.current;
    const initial = run?.key === key && isSameCamera(run.latest, current) ? run.initial : current;
    const typed: CameraEdit = {
      ...(isLensKey(key) && filterDraft(latestRef.current.draft, isLensKey)),
      [key]: value,
    };

    if (isLensKey(key) && !lensSchema.safeParse({ ...current, ...typed }).success) {
      // Typing 12 passes through 1, which was valid and must not stay stored.
      if (initial !== current) latestRef.current.onEdit(createRestoringEdit(current, initial));
      runRef.current = undefined;
      refuseValue(key, value);
      return;
    }

    const edit = isSameCamera(initial, { ...initial, ...typed })
      ? { ...createRestoringEdit(current, initial), ...typed }
      : { ...typed, ...(SENSOR_KEYS.includes(key) && { sensorPresetId: undefined }) };
    runRef.current = { key, initial, latest: applyCameraEdit(current, edit) };
    applyEdit(edit);
  }

  function endRun() {
    runRef.current = undefined;
  }

  const shownValues = { ...camera, ...draft };
  const draftKeys = Object.keys(draft);
  const lensIssues = draftKeys.some(isLensKey)
    ? lensSchema.safeParse(shownValues).error?.issues
    : undefined;
  const findLensError = (key: string) => lensIssues?.find(({ path }) => path[0] === key)?.message;

  return {
    camera,
    getCamera: () => latestRef.current.camera,
    applyEdit,
    isValid: draftKeys.length === 0,
    hasValidOptics: draftKeys.every((key) => NON_OPTICAL_KEYS.includes(key)),
    hasError: (...keys: NumberKey[]) => keys.some((key) => key in draft),
    /** Everything about one field that decides how it is rendered. */
    getFieldState: (key: keyof FormCamera) => ({
      storedValue: camera[key],
      shownValue: shownValues[key],
      isRefused: key in draft,
      error: findLensError(key),
    }),
    getNumberProps: (key: NumberKey) => ({
      value: shownValues[key],
      schema: cameraSpecificationFields.shape[key],
      error: findLensError(key),
      onChange: (value: number | undefined) => changeNumber(key, value),
      onInvalid: (value: number | undefined) => refuseValue(key, value),
      onEditEnd: endRun,
      onChangeEnd: endRun,
    }),
  };
}
