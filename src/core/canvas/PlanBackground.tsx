import { memo, useState } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { GRID_PX_PER_METRE, type Plan } from '../model/plan';
import { useTheme } from '../ui/theme';
import { lightColors, type Colors } from '../ui/tokens';
import { useFormatter } from '../units/useFormatter';
import { useCanvasView } from './canvasContext';
import { CanvasImage } from './CanvasImage';
import { CanvasLayer } from './CanvasLayer';
import { createGridPaths } from './gridLines';
import { ViewportTransform } from './ViewportTransform';

/** The sheet is laid out with this longest side and scaled, because a grid can be 200,000 px wide. */
const SHEET_LAYOUT_SIDE_DP = 1000;

export type BackgroundPlan = Pick<Plan, 'widthPx' | 'heightPx' | 'imageUri' | 'pxPerMetre'> &
  Partial<Pick<Plan, 'backgroundOpacity'>>;

interface PlanBackgroundProps {
  readonly plan: BackgroundPlan;
  readonly isImageHidden?: boolean;
  /** The file is missing or unreadable, and a grid is shown in its place. */
  readonly onImageError?: () => void;
}

export const PlanBackground = memo(function PlanBackground({
  plan,
  isImageHidden = false,
  onImageError,
}: PlanBackgroundProps) {
  const theme = useTheme();
  const [failedPath, setFailedPath] = useState<string>();
  const { imageUri, widthPx, heightPx } = plan;
  const colors = imageUri === undefined ? theme.colors : lightColors;
  const sheetScale = SHEET_LAYOUT_SIDE_DP / Math.max(widthPx, heightPx);

  const reportImageError = () => {
    setFailedPath(imageUri);
    onImageError?.();
  };

  return (
    <>
      <ViewportTransform layoutViewport={{ scale: sheetScale, offsetX: 0, offsetY: 0 }}>
        <View
          testID="plan-sheet"
          style={{
            width: widthPx * sheetScale,
            height: heightPx * sheetScale,
            backgroundColor: colors.surface,
          }}
        />
      </ViewportTransform>
      {!isImageHidden &&
        (imageUri === undefined || imageUri === failedPath ? (
          <Grid plan={plan} colors={colors} />
        ) : (
          <CanvasImage
            image={{ path: imageUri, widthPx, heightPx }}
            opacity={plan.backgroundOpacity}
            onError={reportImageError}
          />
        ))}
    </>
  );
});

function Grid({ plan, colors }: { readonly plan: BackgroundPlan; readonly colors: Colors }) {
  const { viewport, visibleBounds } = useCanvasView();
  const { units } = useFormatter();
  const paths = createGridPaths({
    contentSize: { width: plan.widthPx, height: plan.heightPx },
    pxPerMetre: plan.pxPerMetre ?? GRID_PX_PER_METRE,
    units,
    viewport,
    visibleBounds,
  });
  return (
    <CanvasLayer>
      <Path d={paths.minor} stroke={colors.border} strokeOpacity={0.7} fill="none" />
      <Path d={paths.major} stroke={colors.borderStrong} strokeOpacity={0.4} fill="none" />
    </CanvasLayer>
  );
}
