import type { Point } from '../../src/core/geometry/point';
import type { CableRoute } from '../../src/core/model/cableRoute';
import type { CameraSpecification } from '../../src/core/model/camera';
import type { DoriLevel } from '../../src/core/model/fields';
import type { HeadEnd } from '../../src/core/model/headEnd';
import { GRID_PX_PER_METRE, planSchema } from '../../src/core/model/plan';
import type { PlanDocument } from '../../src/core/model/planDocument';
import { pricingSchema } from '../../src/core/model/pricing';
import { projectSchema } from '../../src/core/model/project';
import type { ProjectDocument } from '../../src/core/model/projectDocument';
import { reportOptionsSchema } from '../../src/core/model/reportOptions';

export type PositionM = readonly [x: number, y: number];
type RectangleM = readonly [x: number, y: number, width: number, height: number];

export interface CameraLayout {
  readonly position: PositionM;
  readonly bearingDeg: number;
  readonly specification: CameraSpecification;
  readonly purpose?: string;
  /** The `id` of the head-end, on the same floor, where the camera's cable ends. */
  readonly headEndId: string;
  /** The cable's vertices between the camera and the head-end. */
  readonly waypoints: readonly PositionM[];
}

export interface HeadEndLayout extends Omit<HeadEnd, 'planId' | 'x' | 'y'> {
  readonly position: PositionM;
  /** Draws a fibre uplink through these vertices to `upstreamHeadEndId`. */
  readonly uplinkWaypoints?: readonly PositionM[];
}

/** A floor described in metres. */
export interface FloorLayout {
  readonly name: string;
  readonly widthM: number;
  readonly heightM: number;
  readonly walls: readonly (readonly PositionM[])[];
  readonly cameras: readonly CameraLayout[];
  readonly headEnds: readonly HeadEndLayout[];
  readonly areas: readonly { name: string; requiredLevel: DoriLevel; rectangle: RectangleM }[];
  readonly labels: readonly { text: string; position: PositionM }[];
  /** When present, the preview draws these and the walls into a plan image. */
  readonly furniture?: readonly RectangleM[];
}

export interface SiteLayout {
  readonly id: string;
  readonly name: string;
  readonly client: string;
  readonly site: string;
  readonly ageDays: number;
  readonly reportNotes?: string;
  readonly floors: readonly FloorLayout[];
}

const DAY_MS = 86_400_000;

function convertToPoint([x, y]: PositionM): Point {
  return { x: Math.round(x * GRID_PX_PER_METRE), y: Math.round(y * GRID_PX_PER_METRE) };
}

function listCorners([x, y, width, height]: RectangleM): PositionM[] {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

function createRoutes(floor: FloorLayout, planId: string): CableRoute[] {
  const headEndPositions = new Map(floor.headEnds.map(({ id, position }) => [id, position]));
  const createRoute = (id: string, headEndId: string, positions: PositionM[]): CableRoute => ({
    id,
    planId,
    cameraId: null,
    headEndId,
    points: [...positions, headEndPositions.get(headEndId)!].map(convertToPoint),
    verticalDropM: 3,
    serviceLoops: 2,
    loopLengthM: 1,
    slackPct: 10,
    cableType: 'Cat6',
  });
  const cameraRoutes = floor.cameras.map(({ position, waypoints, headEndId }, index) => ({
    ...createRoute(`${planId}-route-${index}`, headEndId, [position, ...waypoints]),
    cameraId: `${planId}-camera-${index}`,
  }));
  const uplinks = floor.headEnds.flatMap(({ id, position, upstreamHeadEndId, uplinkWaypoints }) =>
    upstreamHeadEndId && uplinkWaypoints
      ? {
          ...createRoute(`${id}-uplink`, upstreamHeadEndId, [position, ...uplinkWaypoints]),
          sourceHeadEndId: id,
          cableType: 'Fibre',
        }
      : [],
  );
  return [...cameraRoutes, ...uplinks];
}

function createFloorDocument(site: SiteLayout, floor: FloorLayout, order: number): PlanDocument {
  const planId = `${site.id}-plan-${order + 1}`;
  const earlierCameraCount = site.floors.slice(0, order).flatMap(({ cameras }) => cameras).length;
  return {
    plan: planSchema.parse({
      id: planId,
      projectId: site.id,
      name: floor.name,
      source: 'grid',
      widthPx: Math.round(floor.widthM * GRID_PX_PER_METRE),
      heightPx: Math.round(floor.heightM * GRID_PX_PER_METRE),
      pxPerMetre: GRID_PX_PER_METRE,
      gridWidthM: floor.widthM,
      gridHeightM: floor.heightM,
      order,
    }),
    cameras: floor.cameras.map(({ position, bearingDeg, specification, purpose }, index) => ({
      ...specification,
      ...convertToPoint(position),
      ...(purpose && { purpose }),
      id: `${planId}-camera-${index}`,
      planId,
      label: `C${String(earlierCameraCount + index + 1).padStart(2, '0')}`,
      bearingDeg,
    })),
    routes: createRoutes(floor, planId),
    headEnds: floor.headEnds.map(({ position, uplinkWaypoints, ...fields }) => ({
      ...fields,
      ...convertToPoint(position),
      planId,
    })),
    labels: floor.labels.map(({ text, position }, index) => ({
      ...convertToPoint(position),
      id: `${planId}-label-${index}`,
      planId,
      text,
    })),
    walls: floor.walls.map((positions, index) => ({
      id: `${planId}-wall-${index}`,
      planId,
      points: positions.map(convertToPoint),
    })),
    areas: floor.areas.map(({ rectangle, ...fields }, index) => ({
      ...fields,
      id: `${planId}-area-${index}`,
      planId,
      points: listCorners(rectangle).map(convertToPoint),
    })),
  };
}

/** Every plan is a blank grid, so the document references no file. */
export function createSampleProject(layout: SiteLayout): ProjectDocument {
  const { id, name, client, site, ageDays, reportNotes } = layout;
  const createdAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  return {
    project: projectSchema.parse({ id, name, client, site, createdAt, updatedAt: createdAt }),
    plans: layout.floors.map((floor, order) => createFloorDocument(layout, floor, order)),
    reportOptions: reportOptionsSchema.parse({ projectId: id, notes: reportNotes }),
    pricing: pricingSchema.parse({}),
  };
}
