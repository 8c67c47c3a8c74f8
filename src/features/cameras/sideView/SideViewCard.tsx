import { useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { clampNumber } from '../../../core/geometry/clamp';
import { ListCard } from '../../../core/ui/Card';
import { Icon } from '../../../core/ui/Icon';
import { ArrowLeftRightIcon, CctvIcon } from '../../../core/ui/icons';
import { Text } from '../../../core/ui/Text';
import { createThemedStyles, useTheme } from '../../../core/ui/theme';
import { spacing } from '../../../core/ui/tokens';
import { useFormatter } from '../../../core/units/useFormatter';
import type { FootprintCamera } from '../../coverage/coverageCamera';
import { NO_RESULT } from '../results/resultRows';
import { PersonFigure } from './PersonFigure';
import { formatPersonDensity } from './personText';
import { SideViewDrawing } from './SideViewDrawing';
import {
  computeSideView,
  PERSON_HEIGHT_M,
  type SideView,
  type SideViewOptions,
} from './sideViewGeometry';
import type { SideViewState } from './useSideViewState';

const HEIGHT_DP = 156;
const MARKER_SIZE_DP = 26;
const BUBBLE_WIDTH_DP = 168;
const MIN_FIGURE_HEIGHT_DP = 14;
const PLANE_LABEL_WIDTH_DP = 116;
const EDGE_MARGIN_DP = 12;
/** A person released beyond this fraction of the near view opens the full view. */
const FULL_VIEW_FRACTION = 0.9;

interface SideViewCardProps {
  camera: FootprintCamera;
  /** False while an input is invalid, when `camera` holds the last valid values. */
  isValid: boolean;
  state: SideViewState;
}

function chooseView(camera: FootprintCamera, options: SideViewOptions, personDistanceM: number) {
  const nearView = computeSideView(camera, { ...options, extent: 'near' });
  if (personDistanceM <= nearView.extentM * FULL_VIEW_FRACTION) return nearView;
  return computeSideView(camera, { ...options, includedDistanceM: personDistanceM });
}

export function SideViewCard({ camera, isValid, state }: SideViewCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { targetHeightM, distanceM, person, movePerson } = state;
  const [widthPx, setWidthPx] = useState(0);
  // The scale stays fixed during a drag, so the person stays under the finger.
  const [dragView, setDragView] = useState<SideView>();

  const view =
    dragView ?? chooseView(camera, { targetHeightM, widthPx, heightPx: HEIGHT_DP }, distanceM);
  const { cameraPoint, horizontalPxPerM } = view;
  const maxX = widthPx - EDGE_MARGIN_DP;
  const personX = Math.min(maxX, cameraPoint.x + distanceM * horizontalPxPerM);

  const moveToTouch = ({ x }: { x: number }) =>
    movePerson((Math.min(x, maxX) - cameraPoint.x) / horizontalPxPerM);
  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onActivate: () => setDragView(view),
    onUpdate: moveToTouch,
    onDeactivate: () => setDragView(undefined),
  });
  const tapGesture = useTapGesture({ runOnJS: true, maxDistance: 8, onActivate: moveToTouch });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const personText = isValid
    ? `${formatter.formatLength(distanceM)} · ${formatPersonDensity(person, formatter)}`
    : NO_RESULT;
  const bubbleLeft = clampNumber(
    personX - BUBBLE_WIDTH_DP / 2,
    cameraPoint.x + MARKER_SIZE_DP / 2,
    widthPx - BUBBLE_WIDTH_DP,
  );

  return (
    <ListCard>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={`Side view, person at ${personText}`}
          onLayout={({ nativeEvent }) => setWidthPx(nativeEvent.layout.width)}
          style={styles.canvas}
        >
          {widthPx > 0 && (
            <View style={[styles.content, !isValid && styles.outdated]}>
              <Svg width={widthPx} height={HEIGHT_DP}>
                <SideViewDrawing
                  view={view}
                  widthPx={widthPx}
                  mountHeightM={camera.mountHeightM}
                  tiltDeg={camera.tiltDeg}
                  targetHeightM={targetHeightM}
                  planeLabelSide={personX > widthPx - PLANE_LABEL_WIDTH_DP ? 'left' : 'right'}
                />
                <PersonFigure
                  x={personX}
                  groundY={view.groundY}
                  heightPx={Math.max(MIN_FIGURE_HEIGHT_DP, PERSON_HEIGHT_M * view.verticalPxPerM)}
                  color={person.isInView ? colors.text : colors.borderStrong}
                />
              </Svg>
              <View style={[styles.marker, { left: cameraPoint.x, top: cameraPoint.y }]}>
                <Icon icon={CctvIcon} size={15} color="surface" />
              </View>
              <View style={[styles.bubbleSlot, { left: bubbleLeft }]}>
                <View style={styles.bubble}>
                  <Icon icon={ArrowLeftRightIcon} size={12} color="accent" />
                  <Text
                    variant="micro"
                    weight="semibold"
                    allowFontScaling={false}
                    numberOfLines={1}
                  >
                    {personText}
                  </Text>
                </View>
              </View>
            </View>
          )}
        </View>
      </GestureDetector>
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: { height: HEIGHT_DP },
  content: { pointerEvents: 'none' },
  outdated: { opacity: 0.3 },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE_DP,
    height: MARKER_SIZE_DP,
    margin: -MARKER_SIZE_DP / 2,
    borderRadius: MARKER_SIZE_DP / 2,
    backgroundColor: colors.text,
  },
  bubbleSlot: { position: 'absolute', top: 10, width: BUBBLE_WIDTH_DP, alignItems: 'center' },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
