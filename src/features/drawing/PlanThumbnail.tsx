import { memo, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PlanDocument } from '../../core/model/planDocument';
import { useServices } from '../../core/services/useServices';
import { useTheme } from '../../core/ui/theme';
import { DrawingShapes } from './DrawingShapes';
import { drawThumbnail, limitCones, removeCones } from './drawThumbnail';
import { getDrawingPalette } from './palette';
import { useAreConesReady } from './usePreparation';

const GRID_SPACING = 11;

interface PlanThumbnailProps {
  readonly planDocument: PlanDocument;
  readonly targetHeightM: number;
  readonly width: number;
  readonly height: number;
}

/** A texture that marks a plan without an image. It is not to scale. */
function formatGridLines(width: number, height: number): string {
  let pathData = '';
  for (let offset = GRID_SPACING / 2; offset < Math.max(width, height); offset += GRID_SPACING) {
    pathData += `M${offset} 0V${height}M0 ${offset}H${width}`;
  }
  return pathData;
}

export const PlanThumbnail = memo(function PlanThumbnail({
  planDocument,
  targetHeightM,
  width,
  height,
}: PlanThumbnailProps) {
  const { fileStore } = useServices();
  const { plan } = planDocument;
  const palette = getDrawingPalette(plan, useTheme().isDark);

  const document = useMemo(() => limitCones(planDocument), [planDocument]);
  const areConesReady = useAreConesReady(document, targetHeightM);
  const { viewport, drawing } = useMemo(() => {
    const shownDocument = areConesReady ? document : removeCones(document);
    return drawThumbnail(shownDocument, { width, height }, targetHeightM, palette);
  }, [document, areConesReady, targetHeightM, width, height, palette]);

  return (
    <View aria-hidden style={[styles.frame, { width, height, backgroundColor: palette.paper }]}>
      {plan.imageUri !== undefined && (
        <Image
          source={{ uri: fileStore.getUri(plan.imageUri) }}
          resizeMethod="resize"
          resizeMode="stretch"
          style={[
            styles.image,
            {
              left: viewport.offsetX,
              top: viewport.offsetY,
              width: plan.widthPx * viewport.scale,
              height: plan.heightPx * viewport.scale,
            },
          ]}
        />
      )}
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {plan.imageUri === undefined && (
          <Path d={formatGridLines(width, height)} stroke={palette.border} strokeWidth={0.5} />
        )}
        <DrawingShapes drawing={drawing} viewport={viewport} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute' },
});
