import { useRef, useState } from 'react';
import {
  cameraSpecificationFields,
  checkLensRange,
  type CameraSpecification,
} from '../../../core/model/camera';
import { applyCameraEdit, computeCameraEdit, type CameraEdit } from '../cameraEdit';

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

const LENS_KEYS: readonly string[] = ['fMm', 'fMinMm', 'fMaxMm'];
const SENSOR_KEYS: readonly string[] = ['sensorWidthMm', 'sensorHeightMm'];
const NON_OPTICAL_KEYS: readonly string[] = [
  'poeW',
  'bitrateMbps',
  'hoursPerDay',
  'retentionDays',
  'nightRangeM',
];

const lensSchema = cameraSpecificationFields
  .pick({ lensType: true, fMm: true, fMinMm: true, fMaxMm: true })
  .superRefine(checkLensRange);

function filterDraft(draft: Draft, isKept: (key: string) => boolean): Draft {
  return Object.fromEntries(Object.entries(draft).filter(([key]) => isKept(key)));
}

export type CameraFormState = ReturnType<typeof useCameraForm>;

/** `camera` stays the only stored state: each valid change goes to `onEdit` and comes back in it. */
export function useCameraForm(camera: FormCamera, onEdit: (edit: CameraEdit) => void) {
  const [draft, setDraft] = useState<Draft>({});
  const runRef = useRef<EditRun>(undefined);
  const values = { ...camera, ...draft };
  const draftKeys = Object.keys(draft);
  const lensIssues = draftKeys.length > 0 ? lensSchema.safeParse(values).error?.issues : undefined;

  function applyEdit(edit: CameraEdit) {
    const hidesFields = 'lensType' in edit || 'cameraType' in edit;
    setDraft((current) => filterDraft(current, (key) => !hidesFields && !(key in edit)));
    onEdit(edit);
  }

  function refuseValue(key: NumberKey, value: number | undefined) {
    setDraft((current) => ({ ...current, [key]: value }));
  }

  /** The camera before the current run on `key`, unless something else has changed it since. */
  function getInitialCamera(key: NumberKey): FormCamera {
    const run = runRef.current;
    const isContinued =
      run?.key === key && Object.keys(computeCameraEdit(run.latest, camera)).length === 0;
    return isContinued ? run.initial : camera;
  }

  /** Undoes a run together with what followed from it, such as cleared datasheet angles. */
  function createRestoringEdit(initial: FormCamera): CameraEdit {
    return { ...computeCameraEdit(camera, initial), isTiltAutomatic: initial.isTiltAutomatic };
  }

  function changeNumber(key: NumberKey, value: number | undefined) {
    const initial = getInitialCamera(key);
    const isLensKey = LENS_KEYS.includes(key);
    const typed: CameraEdit = {
      ...filterDraft(draft, (draftKey) => isLensKey && LENS_KEYS.includes(draftKey)),
      [key]: value,
    };

    if (isLensKey && !lensSchema.safeParse({ ...camera, ...typed }).success) {
      // Typing 12 passes through 1, which was valid and must not stay stored.
      if (initial !== camera) onEdit(createRestoringEdit(initial));
      runRef.current = undefined;
      refuseValue(key, value);
      return;
    }

    const isRestored =
      Object.keys(computeCameraEdit(initial, { ...initial, ...typed })).length === 0;
    const edit = isRestored
      ? { ...createRestoringEdit(initial), ...typed }
      : { ...typed, ...(SENSOR_KEYS.includes(key) && { sensorPresetId: undefined }) };
    runRef.current = { key, initial, latest: applyCameraEdit(camera, edit) };
    applyEdit(edit);
  }

  return {
    camera,
    /** What the fields show: `camera`, with any refused entries in place. */
    values,
    applyEdit,
    isValid: draftKeys.length === 0,
    hasValidOptics: draftKeys.every((key) => NON_OPTICAL_KEYS.includes(key)),
    hasError: (...keys: NumberKey[]) => keys.some((key) => key in draft),
    getNumberProps(key: NumberKey) {
      const endRun = () => {
        runRef.current = undefined;
      };
      return {
        value: values[key],
        schema: cameraSpecificationFields.shape[key],
        error: lensIssues?.find(({ path }) => path[0] === key)?.message,
        onChange: (value: number | undefined) => changeNumber(key, value),
        onInvalid: (value: number | undefined) => refuseValue(key, value),
        onEditEnd: endRun,
        onChangeEnd: endRun,
      };
    },
  };
}
