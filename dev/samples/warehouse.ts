import { DOME, VARIFOCAL_BULLET } from './cameraModels';
import type { CameraLayout, HeadEndLayout, PositionM, SiteLayout } from './siteLayout';

const AISLE_COUNT = 30;
const AISLE_WIDTH_M = 5;
const MARGIN_M = 3;
const CABLE_TRAY_Y_M = 38;
const RECORDER_ID = 'warehouse-cabinet-b';

const cabinets: HeadEndLayout[] = ['A', 'B', 'C'].map((letter, index) => ({
  id: `warehouse-cabinet-${letter.toLowerCase()}`,
  label: `Cabinet ${letter}`,
  position: [28 + 50 * index, CABLE_TRAY_Y_M],
  portCount: 48,
  poeBudgetW: 740,
  ...(letter === 'B'
    ? { kind: 'recorder' }
    : { kind: 'switch', upstreamHeadEndId: RECORDER_ID, uplinkWaypoints: [] }),
}));

/** Each aisle is watched from both ends, and from both sides of the cross aisle. */
const AISLE_VIEWS = [
  { yM: 6, bearingDeg: 180, specification: VARIFOCAL_BULLET },
  { yM: 35, bearingDeg: 0, specification: DOME },
  { yM: 41, bearingDeg: 180, specification: DOME },
  { yM: 70, bearingDeg: 0, specification: VARIFOCAL_BULLET },
];

function createAisleCameras(aisleIndex: number): CameraLayout[] {
  const xM = MARGIN_M + (aisleIndex + 0.5) * AISLE_WIDTH_M;
  const cabinet = cabinets[Math.floor((aisleIndex * cabinets.length) / AISLE_COUNT)]!;
  return AISLE_VIEWS.map(({ yM, ...view }) => ({
    ...view,
    purpose: `Aisle ${aisleIndex + 1}`,
    position: [xM, yM],
    headEndId: cabinet.id,
    waypoints: [[xM, CABLE_TRAY_Y_M]],
  }));
}

function createRacks(aisleIndex: number): PositionM[][] {
  const xM = MARGIN_M + aisleIndex * AISLE_WIDTH_M;
  return [8, 42].map((yM) => [
    [xM, yM],
    [xM, yM + 26],
  ]);
}

const aisleIndexes = Array.from({ length: AISLE_COUNT }, (_, index) => index);

export const WAREHOUSE: SiteLayout = {
  id: 'warehouse',
  name: 'North depot',
  client: 'Example Logistics',
  site: 'Unit 4, Canal Road',
  ageDays: 1,
  floors: [
    {
      name: 'Warehouse',
      widthM: 156,
      heightM: 86,
      // prettier-ignore
      walls: [
        [[60, 83], [3, 83], [3, 3], [153, 3], [153, 83], [96, 83]],
        ...aisleIndexes.slice(1).flatMap(createRacks),
      ],
      cameras: aisleIndexes.flatMap(createAisleCameras),
      headEnds: cabinets,
      areas: [{ name: 'Racking', requiredLevel: 'O', rectangle: [3, 8, 150, 60] }],
      labels: [{ text: 'Loading dock', position: [78, 78] }],
    },
  ],
};
