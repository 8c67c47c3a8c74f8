import type { CameraSpecification } from '../../../core/model/camera';
import { ChipGroup } from '../../../core/ui/Chip';
import { Disclosure } from '../../../core/ui/Disclosure';
import { FieldRow } from '../../../core/ui/FieldRow';
import { LengthField } from '../../../core/ui/LengthField';
import { NumberField } from '../../../core/ui/NumberField';
import { SwitchRow } from '../../../core/ui/SwitchRow';
import { Text } from '../../../core/ui/Text';
import type { Formatter } from '../../../core/units/formatter';
import { joinParts } from '../../../core/units/joinParts';
import { useFormatter } from '../../../core/units/useFormatter';
import { STATED_ANGLE_KEYS } from '../cameraEdit';
import { memoizeSection } from './formSection';

const CAMERA_TYPES = [
  { value: 'standard', label: 'Standard' },
  { value: 'ptz', label: 'PTZ' },
  { value: 'fisheye', label: 'Fisheye' },
] as const;

const PTZ_HINT = 'Only the current view counts as coverage. The plan shows its reach as a ring.';

function summarizeDatasheet(camera: Partial<CameraSpecification>, formatter: Formatter): string {
  const { cameraType, statedHfovDeg, isCorridorMode, nightRangeM } = camera;
  const isFisheye = cameraType === 'fisheye';
  const parts = [
    cameraType === 'ptz' && 'PTZ',
    isFisheye && 'Fisheye',
    !isFisheye && statedHfovDeg && `${formatter.formatCompactNumber(statedHfovDeg, 1)}° stated`,
    !isFisheye && isCorridorMode && 'Corridor mode',
    nightRangeM && `${formatter.formatCompactLength(nightRangeM)} at night`,
  ];
  return joinParts(...parts) || 'Angles, PTZ, fisheye, corridor, night range';
}

const FIELD_KEYS = [
  ...STATED_ANGLE_KEYS,
  'cameraType',
  'lensType',
  'isCorridorMode',
  'nightRangeM',
] as const;

export const DatasheetSection = memoizeSection(FIELD_KEYS, function DatasheetSection({ form }) {
  const { camera, applyEdit, getNumberProps, hasError } = form;
  const formatter = useFormatter();
  const isVarifocal = camera.lensType === 'varifocal';
  const angleProps = { unit: '°', placeholder: 'Computed' };

  return (
    <Disclosure
      title="Datasheet and camera type"
      summary={summarizeDatasheet(camera, formatter)}
      isForcedOpen={hasError(...STATED_ANGLE_KEYS, 'nightRangeM')}
    >
      <ChipGroup
        label="Camera type"
        hint={camera.cameraType === 'ptz' ? PTZ_HINT : undefined}
        options={CAMERA_TYPES}
        value={camera.cameraType ?? 'standard'}
        onChange={(cameraType) => applyEdit({ cameraType })}
      />
      {camera.cameraType !== 'fisheye' && (
        <>
          <FieldRow>
            <NumberField
              {...getNumberProps('statedHfovDeg')}
              {...angleProps}
              label={isVarifocal ? 'Horizontal, wide' : 'Horizontal angle'}
            />
            <NumberField
              {...getNumberProps('statedVfovDeg')}
              {...angleProps}
              label={isVarifocal ? 'Vertical, wide' : 'Vertical angle'}
            />
          </FieldRow>
          {isVarifocal && (
            <FieldRow>
              <NumberField
                {...getNumberProps('statedTeleHfovDeg')}
                {...angleProps}
                label="Horizontal, tele"
              />
              <NumberField
                {...getNumberProps('statedTeleVfovDeg')}
                {...angleProps}
                label="Vertical, tele"
              />
            </FieldRow>
          )}
          <Text variant="caption" color="textMuted">
            Real wide lenses see more than the formula gives. Angles from the datasheet replace the
            computed ones until you change the sensor or the lens.
          </Text>
          <SwitchRow
            label="Corridor mode"
            description="Turned 90° for a tall, narrow view"
            isFlush
            value={camera.isCorridorMode ?? false}
            onChange={(isCorridorMode) => applyEdit({ isCorridorMode })}
          />
        </>
      )}
      <LengthField
        {...getNumberProps('nightRangeM')}
        label="Night range"
        placeholder="Optional"
        hint="Drawn on the cone while the camera is selected."
      />
    </Disclosure>
  );
});
