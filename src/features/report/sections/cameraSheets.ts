import { computeBounds, expandBounds, type Bounds } from '../../../core/geometry/bounds';
import type { Camera } from '../../../core/model/camera';
import type { PlanDocument } from '../../../core/model/planDocument';
import { formatShortCableTotal } from '../../cabling/cableText';
import { selectCabling } from '../../cabling/cableTotals';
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
import { computeLevelDistanceM, formatResolution, joinParts } from './reportText';

const GAP_PT = 9;
/** Two sheets fit on a Letter page. */
const FIGURE_HEIGHT_PT = 183;
const PHOTO_HEIGHT_PT = 122;
const FACT_COLUMN_COUNT = 4;
const MIN_SURROUNDINGS_M = 2;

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

function createFigures(context: ReportContext, planDocument: PlanDocument, camera: Camera): Block {
  const size = { widthPt: (context.flow.widthPt - GAP_PT) / 2, heightPt: FIGURE_HEIGHT_PT };
  const extent = computeCameraExtent(camera, planDocument, context.document.project.targetHeightM);
  const routes = planDocument.routes.filter(({ cameraId }) => cameraId === camera.id);
  const position = createPlanFigure(
    context,
    { ...planDocument, cameras: [camera], routes, areas: [] },
    fitFrame(extent, size),
    { selectedIds: new Set([camera.id]) },
  );
  return createRow([
    { block: position, widthPt: size.widthPt },
    createGap(GAP_PT),
    { block: createSideViewFigure(context, camera, size), widthPt: size.widthPt },
  ]);
}

function createFact(title: string, value: string, widthPt: number): Column {
  const textWidthPt = widthPt - 6;
  return {
    block: stackBlocks([
      createText(title, 'detail', textWidthPt),
      createText(value, 'bodyStrong', textWidthPt),
    ]),
    widthPt,
  };
}

function createFacts(
  { document, settings, formatter, flow }: ReportContext,
  camera: Camera,
): Block {
  const columnWidthPt = flow.widthPt / FACT_COLUMN_COUNT;
  const { horizontalDeg, verticalDeg } = computeFieldOfView(camera);
  const cableTotal = selectCabling(document, settings).totalsByCameraId.get(camera.id);
  const createFactRow = (facts: Record<string, string>) =>
    createRow(
      Object.entries(facts).map(([title, value]) => createFact(title, value, columnWidthPt)),
    );
  const distanceColumns = DORI_LEVELS_NEAR_TO_FAR.flatMap((level) => {
    const badge = createLevelBadge(level);
    const distanceText = formatter.formatLength(computeLevelDistanceM(camera, level));
    return [
      badge,
      createFact(DORI_LEVELS[level].name, distanceText, columnWidthPt - badge.widthPt),
    ];
  });

  return stackBlocks([
    createFactRow({
      'Mounting height': formatter.formatLength(camera.mountHeightM),
      'Bearing (0° is up on the plan)': formatter.formatAngle(camera.bearingDeg),
      'Tilt down': formatter.formatAngle(camera.tiltDeg),
      [camera.isCorridorMode ? 'View, corridor mode' : 'View']:
        `${formatter.formatAngle(horizontalDeg)} × ${formatter.formatAngle(verticalDeg)}`,
    }),
    createSpace(6),
    createFactRow({
      Lens: [formatLens(camera, formatter), describeZoomSetting(camera, formatter) ?? []]
        .flat()
        .join(' '),
      Resolution: formatResolution(camera),
      'PoE power': formatter.formatPower(camera.poeW),
      Cable: formatShortCableTotal(cableTotal, formatter),
    }),
    createSpace(6),
    createRow(distanceColumns, 'centred'),
  ]);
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
  const sheet = stackBlocks([
    createHeading('title', joinParts(camera.label, camera.purpose), aside, flow.widthPt),
    createFigures(context, planDocument, camera),
    createSpace(GAP_PT),
    createFacts(context, camera),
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
