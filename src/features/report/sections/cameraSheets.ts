import { computeBounds, expandBounds, type Bounds } from '../../../core/geometry/bounds';
import type { Camera } from '../../../core/model/camera';
import type { PlanDocument } from '../../../core/model/planDocument';
import { formatCount } from '../../../core/units/formatCount';
import { joinParts } from '../../../core/units/joinParts';
import { formatShortCableTotal } from '../../cabling/cableText';
import { selectCabling, type CableRun } from '../../cabling/cableTotals';
import { getCone, getCoverageScene } from '../../coverage/coverageCache';
import { computePlanExtent } from '../../drawing/planExtent';
import { formatLens } from '../../optics/cameraSummary';
import { DORI_LEVELS, DORI_LEVELS_NEAR_TO_FAR } from '../../optics/doriLevels';
import { computeFieldOfView } from '../../optics/fieldOfView';
import { fitFrame } from '../figures/figureFrame';
import { createPicture } from '../figures/picture';
import { createPlanFigure } from '../figures/planFigure';
import { createSideViewFigure } from '../figures/sideViewFigure';
import {
  createFittedText,
  createGap,
  createProseLines,
  createRow,
  createSpace,
  createText,
  stackBlocks,
  sumHeights,
  wrapColumns,
  type Block,
  type Column,
} from '../html/blocks';
import { createHeading, SECTION_SPACE_PT } from '../html/elements';
import type { ReportContext } from '../reportContext';
import { describeZoomSetting } from './cameraTable';
import { createLevelBadge } from './levelGuide';
import { computeLevelDistanceM, formatMountHeight, formatResolution } from './reportText';

const GAP_PT = 9;
/** With these heights, two sheets fit on a Letter page. */
const POSITION_HEIGHT_PT = 159;
const SIDE_VIEW_HEIGHT_PT = 87;
const FACT_WIDTH_PT = 102;
const PHOTO_HEIGHT_PT = 122;
const MIN_SURROUNDINGS_M = 1;

function computeCameraExtent(
  camera: Camera,
  planDocument: PlanDocument,
  targetHeightM: number,
): Bounds {
  const scene = getCoverageScene(planDocument, targetHeightM);
  if (!scene) return computePlanExtent(planDocument, targetHeightM);
  const bounds = computeBounds([camera, ...getCone(camera, scene, 'R').flat()]);
  return expandBounds(bounds, MIN_SURROUNDINGS_M * scene.pxPerMetre);
}

function createPositionFigure(
  context: ReportContext,
  planDocument: PlanDocument,
  camera: Camera,
  widthPt: number,
): Block {
  const extent = computeCameraExtent(camera, planDocument, context.document.project.targetHeightM);
  const runs = selectCabling(context.document, context.settings).runsByCameraId.get(camera.id);
  const routes = runs?.map(({ route }) => route) ?? [];
  return createPlanFigure(
    context,
    { ...planDocument, cameras: [camera], routes, areas: [] },
    fitFrame(extent, { widthPt, heightPt: POSITION_HEIGHT_PT }),
    { selectedIds: new Set([camera.id]) },
  );
}

function createFact(title: string, value: string, widthPt: number): Column {
  const textWidthPt = widthPt - 6;
  return {
    block: stackBlocks([
      createText(title, 'detail', textWidthPt),
      createFittedText(value, ['bodyStrong', 'detail'], textWidthPt, 2),
    ]),
    widthPt,
  };
}

/** Names one head-end and counts several, so that the sheet's height is bounded. */
function describeDestinations(runs: readonly CableRun[]): string {
  const labels = [...new Set(runs.flatMap(({ destinationLabel }) => destinationLabel ?? []))];
  return labels.length > 1 ? formatCount(labels.length, 'head-end') : (labels[0] ?? '–');
}

/** The figures to mount, aim and connect the camera by, in two columns. */
function createFacts({ document, settings, formatter }: ReportContext, camera: Camera): Block {
  const { horizontalDeg, verticalDeg } = computeFieldOfView(camera);
  const { totalsByCameraId, runsByCameraId } = selectCabling(document, settings);
  const facts = {
    'Mounting height': formatMountHeight(camera, formatter),
    'Tilt down': formatter.formatAngle(camera.tiltDeg),
    'Bearing (0° is up)': formatter.formatAngle(camera.bearingDeg),
    [camera.isCorridorMode ? 'View, corridor mode' : 'View']:
      `${formatter.formatAngle(horizontalDeg)} × ${formatter.formatAngle(verticalDeg)}`,
    Lens: [formatLens(camera, formatter), describeZoomSetting(camera, formatter)]
      .filter(Boolean)
      .join(' '),
    Resolution: formatResolution(camera),
    Cable: formatShortCableTotal(totalsByCameraId.get(camera.id), formatter),
    'PoE power': formatter.formatPower(camera.poeW),
  };
  const columns = Object.entries(facts).map(([title, value]) =>
    createFact(title, value, FACT_WIDTH_PT),
  );
  const destinationText = describeDestinations(runsByCameraId.get(camera.id) ?? []);
  const destination = createFact('Connects to', destinationText, 2 * FACT_WIDTH_PT);
  const rows = wrapColumns([...columns, destination], 2 * FACT_WIDTH_PT, 0);
  return stackBlocks(rows.flatMap((row) => [createSpace(4.5), row]));
}

function createDistances({ formatter, flow }: ReportContext, camera: Camera): Block {
  const columnWidthPt = flow.widthPt / DORI_LEVELS_NEAR_TO_FAR.length;
  const columns = DORI_LEVELS_NEAR_TO_FAR.flatMap((level) => {
    const badge = createLevelBadge(level);
    const distanceText = formatter.formatLength(computeLevelDistanceM(camera, level));
    return [
      badge,
      createFact(DORI_LEVELS[level].name, distanceText, columnWidthPt - badge.widthPt),
    ];
  });
  return createRow(columns, 'centred');
}

function listPhotoRows(context: ReportContext, camera: Camera): Block[] {
  const { widthPt } = context.flow;
  const maxSize = { widthPt: Math.floor((widthPt - 2 * GAP_PT) / 3), heightPt: PHOTO_HEIGHT_PT };
  const photos = (camera.photoUris ?? []).flatMap(
    (path) => createPicture(context, path, maxSize, 'photo') ?? [],
  );
  return wrapColumns(photos, widthPt, GAP_PT).map((row) => stackBlocks([createSpace(GAP_PT), row]));
}

/** Where a camera goes and how to aim it. Two sheets without notes or photos share a page. */
export function addCameraSheet(
  context: ReportContext,
  planDocument: PlanDocument,
  camera: Camera,
): void {
  const { flow } = context;
  const aside = joinParts(planDocument.plan.name, camera.model);
  const positionWidthPt = flow.widthPt - 2 * GAP_PT - 2 * FACT_WIDTH_PT;
  const position = createPositionFigure(context, planDocument, camera, positionWidthPt);
  const sheet = stackBlocks([
    createHeading('title', joinParts(camera.label, camera.purpose), aside, flow.widthPt),
    createRow([
      { block: position, widthPt: positionWidthPt },
      createGap(2 * GAP_PT),
      { block: createFacts(context, camera), widthPt: 2 * FACT_WIDTH_PT },
    ]),
    createSpace(GAP_PT),
    createSideViewFigure(context, camera, { widthPt: flow.widthPt, heightPt: SIDE_VIEW_HEIGHT_PT }),
    createSpace(6),
    createDistances(context, camera),
  ]);
  const noteLines = createProseLines(camera.note ?? '', flow.widthPt);
  const attachments = [
    ...(noteLines.length === 0 ? [] : [createSpace(GAP_PT), ...noteLines]),
    ...listPhotoRows(context, camera),
  ];

  flow.ensureSpace(SECTION_SPACE_PT + sumHeights([sheet, ...attachments]));
  flow.addBlock(sheet, { spaceBeforePt: SECTION_SPACE_PT });
  const continuation = createHeading('heading', `${camera.label}, continued`, '', flow.widthPt);
  for (const block of attachments) flow.addBlock(block, { continuation });
}
