import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Card } from '../../../core/ui/Card';
import { LevelBadge } from '../../../core/ui/LevelBadge';
import { LengthField } from '../../../core/ui/LengthField';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { useIsLargeText } from '../../../core/ui/useIsLargeText';
import { useFormatter } from '../../../core/units/useFormatter';
import { rateFaceAngle } from '../../optics/faceAngle';
import { FACE_SAMPLE, PLATE_SAMPLE } from './densitySamples';
import { describeFaceAngle, describePersonLevel, formatPersonDensity } from './personText';
import { MIN_PERSON_DISTANCE_M } from './personView';
import { countSampleRows } from './renderSample';
import { SampleImage } from './SampleImage';
import type { SideViewState } from './useSideViewState';

const distanceSchema = z.number().min(MIN_PERSON_DISTANCE_M).max(10_000);
const FACE_ANGLE_COLORS = { good: 'success', fair: 'textMuted', steep: 'warning' } as const;

/** What the camera records of the person in the side view. */
export function SampleCard({ state, isValid }: { state: SideViewState; isValid: boolean }) {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { person } = state;
  const { name, meaning } = isValid
    ? describePersonLevel(person)
    : { name: 'No picture', meaning: 'Correct the marked field' };
  const density = formatPersonDensity(person, formatter);

  return (
    <Card>
      <Stack direction="row" gap="sm" style={styles.pictures}>
        <SampleImage
          sample={FACE_SAMPLE}
          rowCount={countSampleRows(FACE_SAMPLE, person.densityPxPerM)}
          isDimmed={!isValid || !person.isInView || !person.isFaceInView}
          accessibilityLabel={`Face, ${density}`}
        />
        <SampleImage
          sample={PLATE_SAMPLE}
          rowCount={countSampleRows(PLATE_SAMPLE, person.densityPxPerM)}
          isDimmed={!isValid || !person.isInView}
          accessibilityLabel={`Number plate, ${density}`}
        />
      </Stack>
      <Stack direction="row" align="flex-start" wrap>
        <Stack gap="xs" style={[styles.level, isLargeText && styles.fullWidth]}>
          <Stack direction="row" gap="sm">
            {isValid && person.level && <LevelBadge level={person.level} />}
            <Text variant="label">{name}</Text>
          </Stack>
          <Text variant="caption" color="textMuted">
            {meaning}
          </Text>
        </Stack>
        <View style={[styles.distance, isLargeText && styles.fullWidth]}>
          <DistanceField distanceM={state.distanceM} onChange={state.movePerson} />
        </View>
      </Stack>
      {isValid && person.isInView && (
        <Text
          variant="caption"
          weight="medium"
          color={
            person.isFaceInView ? FACE_ANGLE_COLORS[rateFaceAngle(person.faceAngleDeg)] : 'warning'
          }
        >
          {person.isFaceInView
            ? describeFaceAngle(person.faceAngleDeg, formatter)
            : 'The face is out of view here'}
        </Text>
      )}
    </Card>
  );
}

interface DistanceFieldProps {
  distanceM: number;
  onChange: (distanceM: number) => void;
}

const DistanceField = memo(function DistanceField({ distanceM, onChange }: DistanceFieldProps) {
  return (
    <LengthField
      label="Person's distance"
      isLabelHidden
      value={distanceM}
      onChange={onChange}
      schema={distanceSchema}
      maxDecimals={1}
    />
  );
});

const styles = StyleSheet.create({
  pictures: { maxWidth: 400 },
  fullWidth: { minWidth: '100%' },
  level: { flex: 1, minWidth: 160 },
  distance: { width: 104 },
});
