import type { Camera } from '../../../core/model/camera';
import type { PlanDocument } from '../../../core/model/planDocument';
import { formatCount } from '../../../core/units/formatCount';
import type { Formatter } from '../../../core/units/formatter';
import { joinParts } from '../../../core/units/joinParts';
import { formatShortCableTotal } from '../../cabling/cableText';
import { selectCabling } from '../../cabling/cableTotals';
import { formatLens } from '../../optics/cameraSummary';
import { DORI_LEVELS, DORI_LEVELS_NEAR_TO_FAR } from '../../optics/doriLevels';
import { computeFieldOfView } from '../../optics/fieldOfView';
import type { Table, TableColumn, TableRow } from '../html/table';
import type { ExportInput } from '../reportInput';
import {
  computeLevelDistanceM,
  formatMountHeight,
  formatResolution,
  sortCameras,
} from './reportText';

const COLUMNS: readonly TableColumn[] = [
  { title: 'Camera', kind: 'text' },
  { title: 'Lens', kind: 'number' },
  { title: 'View', kind: 'number' },
  { title: 'Height', kind: 'number' },
  ...DORI_LEVELS_NEAR_TO_FAR.map(
    (level) => ({ title: DORI_LEVELS[level].name, kind: 'number' }) as const,
  ),
  { title: 'Cable', kind: 'number' },
];

/** The current setting of a varifocal lens: "at 6 mm". */
export function describeZoomSetting(camera: Camera, formatter: Formatter): string | undefined {
  if (camera.lensType !== 'varifocal') return undefined;
  return `at ${formatter.formatCompactNumber(camera.fMm, 1)} mm`;
}

function createCameraRow(camera: Camera, { document, settings, formatter }: ExportInput): TableRow {
  const cableTotal = selectCabling(document, settings).totalsByCameraId.get(camera.id);
  return {
    kind: 'data',
    cells: [
      {
        text: [camera.label, camera.purpose].filter(Boolean).join(' '),
        styleName: 'cellStrong',
        detail: camera.model,
      },
      { text: formatLens(camera, formatter), detail: formatResolution(camera) },
      {
        text: formatter.formatAngle(computeFieldOfView(camera).horizontalDeg),
        detail: describeZoomSetting(camera, formatter),
      },
      {
        text: formatMountHeight(camera, formatter),
        detail: `${formatter.formatCompactNumber(camera.tiltDeg, 1)}° tilt`,
      },
      ...DORI_LEVELS_NEAR_TO_FAR.map((level) =>
        formatter.formatLength(computeLevelDistanceM(camera, level)),
      ),
      formatShortCableTotal(cableTotal, formatter),
    ],
  };
}

const DISTANCE_REMARK = 'Distances are along the line of sight';

/** The table that follows a plan's figure. */
export function createPlanCameraTable(planDocument: PlanDocument, input: ExportInput): Table {
  return {
    title: 'Cameras',
    headingLevel: 'heading',
    aside: joinParts(input.document.plans.length > 1 && planDocument.plan.name, DISTANCE_REMARK),
    columns: COLUMNS,
    rows: sortCameras(planDocument).map((camera) => createCameraRow(camera, input)),
  };
}

/** All cameras, grouped by plan, for a report without plan pages. */
export function createProjectCameraTable(input: ExportInput): Table {
  const rows = input.document.plans
    .filter(({ cameras }) => cameras.length > 0)
    .flatMap((planDocument): TableRow[] => [
      {
        kind: 'group',
        text: planDocument.plan.name,
        aside: formatCount(planDocument.cameras.length, 'camera'),
      },
      ...sortCameras(planDocument).map((camera) => createCameraRow(camera, input)),
    ]);
  return {
    title: 'Cameras',
    headingLevel: 'title',
    aside: DISTANCE_REMARK,
    columns: COLUMNS,
    rows,
  };
}
