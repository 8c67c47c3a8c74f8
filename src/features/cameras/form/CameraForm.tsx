import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { FACE_HEIGHT_M } from '../../../core/model/project';
import { ListCard } from '../../../core/ui/Card';
import { FormScrollView } from '../../../core/ui/FormScrollView';
import { Text } from '../../../core/ui/Text';
import { spacing } from '../../../core/ui/tokens';
import { DORI_STANDARD_NAME } from '../../optics/doriLevels';
import { ESTIMATE_NOTICE } from '../../optics/estimateNotice';
import { FloatingResults } from '../results/FloatingResults';
import { ANGLE_ROWS, createResultColumns, DORI_ROWS } from '../results/resultRows';
import { ResultsTable } from '../results/ResultsTable';
import { SampleCard } from '../sideView/SampleCard';
import { SideViewCard } from '../sideView/SideViewCard';
import { SideViewControls } from '../sideView/SideViewControls';
import { useSideViewState } from '../sideView/useSideViewState';
import { CameraInputs } from './CameraInputs';
import type { CameraFormState } from './useCameraForm';

/** Below this height a pinned side view would leave too little room above the keyboard. */
const MIN_HEIGHT_FOR_PINNED_VIEW = 620;
/** How far the table scrolls before its first distance is gone. */
const TABLE_HIDDEN_OFFSET_DP = 64;
const RESULT_ROWS = [...DORI_ROWS, ...ANGLE_ROWS];

interface CameraFormProps {
  form: CameraFormState;
  /** The height at which the plan draws cones. Absent for a camera that is on no plan. */
  planHeightM?: number;
  sideMargin?: number;
  /** Puts the results beside the inputs instead of above them. */
  hasResultsColumn?: boolean;
  onEditPresets?: () => void;
  /** Fields that name the camera, shown before the results. */
  header?: ReactNode;
  /** Further sections, shown after the inputs. */
  children?: ReactNode;
}

/** The inputs and results that the calculator, a camera's details and a template share. */
export function CameraForm({
  form,
  planHeightM,
  sideMargin = spacing.lg,
  hasResultsColumn = false,
  onEditPresets,
  header,
  children,
}: CameraFormProps) {
  const { camera, hasValidOptics } = form;
  const sideView = useSideViewState(camera, planHeightM ?? FACE_HEIGHT_M);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [tableY, setTableY] = useState(0);
  const [isTableHidden, setIsTableHidden] = useState(false);
  const columns = useMemo(
    () => createResultColumns(camera, hasValidOptics),
    [camera, hasValidOptics],
  );
  const isViewPinned = !hasResultsColumn && (frame?.height ?? 0) >= MIN_HEIGHT_FOR_PINNED_VIEW;
  const columnMargin = hasResultsColumn ? spacing.sm : sideMargin;

  // The keyboard only shortens the frame, and must not move the side view while the user types.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width !== frame?.width || layout.height > frame.height) setFrame(layout);
  }

  const sideViewCard = <SideViewCard camera={camera} isValid={hasValidOptics} state={sideView} />;
  const results = (
    <>
      <View
        style={styles.aboveTable}
        onLayout={({ nativeEvent }) => setTableY(nativeEvent.layout.height + spacing.md)}
      >
        {!isViewPinned && sideViewCard}
        <SideViewControls
          planHeightM={planHeightM}
          targetHeightM={sideView.targetHeightM}
          onTargetHeightChange={sideView.setTargetHeightM}
          isSampleVisible={sideView.isSampleVisible}
          onSampleVisibilityChange={sideView.setIsSampleVisible}
        />
        {sideView.isSampleVisible && <SampleCard state={sideView} isValid={hasValidOptics} />}
        {header}
      </View>
      <ListCard>
        <ResultsTable rows={RESULT_ROWS} columns={columns} />
      </ListCard>
    </>
  );

  // The inputs keep their position in the tree in every layout, so rotating loses no typed text.
  return (
    <View
      style={[
        styles.fill,
        hasResultsColumn && [styles.row, { paddingHorizontal: sideMargin - columnMargin }],
      ]}
      onLayout={handleLayout}
    >
      {isViewPinned && (
        <View style={[styles.pinned, { paddingHorizontal: sideMargin }]}>{sideViewCard}</View>
      )}
      {hasResultsColumn && (
        <View style={styles.fill}>
          <FormScrollView sideMargin={columnMargin}>{results}</FormScrollView>
        </View>
      )}
      <View style={styles.fill}>
        <FormScrollView
          sideMargin={columnMargin}
          onScroll={({ nativeEvent }) =>
            setIsTableHidden(nativeEvent.contentOffset.y > tableY + TABLE_HIDDEN_OFFSET_DP)
          }
        >
          {!hasResultsColumn && results}
          <CameraInputs
            form={form}
            targetHeightM={planHeightM ?? sideView.targetHeightM}
            onEditPresets={onEditPresets}
          />
          {children}
          <Text variant="caption" color="textMuted" style={styles.notice}>
            {`${ESTIMATE_NOTICE} Distances in the table are line of sight, to the levels of ${DORI_STANDARD_NAME}.`}
          </Text>
        </FormScrollView>
        {isTableHidden && !hasResultsColumn && (
          <FloatingResults camera={hasValidOptics ? camera : undefined} sideMargin={sideMargin} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  aboveTable: { gap: spacing.md },
  pinned: { paddingBottom: spacing.sm },
  notice: { paddingHorizontal: spacing.xs },
});
