import { memo, useDeferredValue, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../../core/services/useServices';
import { radii } from '../../../core/ui/tokens';
import type { DensitySample } from './densitySamples';
import { renderSample } from './renderSample';

/** Enough to show large pixels as blocks. Encoding takes time in proportion to the area. */
const OUTPUT_HEIGHT_PX = 64;

interface SampleImageProps {
  sample: DensitySample;
  rowCount: number;
  isDimmed: boolean;
  accessibilityLabel: string;
}

export const SampleImage = memo(function SampleImage({
  sample,
  rowCount,
  isDimmed,
  accessibilityLabel,
}: SampleImageProps) {
  const { skia } = useServices();
  // A keystroke or a drag shows first, and the picture follows.
  const drawnRowCount = useDeferredValue(rowCount);
  const source = useMemo(
    () => ({ uri: renderSample(skia, sample, drawnRowCount, OUTPUT_HEIGHT_PX) }),
    [skia, sample, drawnRowCount],
  );
  const aspectRatio = sample.widthMm / sample.heightMm;

  return (
    <View
      style={[
        styles.frame,
        isDimmed && styles.dimmed,
        { flex: aspectRatio, aspectRatio, backgroundColor: sample.backgroundColor },
      ]}
    >
      <Image
        accessible
        role="img"
        aria-label={accessibilityLabel}
        source={source}
        fadeDuration={0}
        style={styles.image}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radii.chip, overflow: 'hidden' },
  dimmed: { opacity: 0.15 },
  image: { width: '100%', height: '100%' },
});
