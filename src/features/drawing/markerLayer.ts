import { expandBounds, isPointInBounds } from '../../core/geometry/bounds';
import { clampNumber } from '../../core/geometry/clamp';
import type { Point } from '../../core/geometry/point';
import type { Camera } from '../../core/model/camera';
import type { HeadEnd } from '../../core/model/headEnd';
import { projectPoint, splitBySelection, type DrawingContext } from './drawingContext';
import { CAMERA_GLYPH, HEAD_END_GLYPHS } from './glyphs';
import { CAMERA_RADIUS, createCentredBox, HEAD_END_HALF_SIDE } from './markerSizes';
import { OccupancyGrid } from './occupancyGrid';
import { formatMove, formatRelativeCircle, formatRoundedBox } from './pathData';
import { mergePaths, type PathShape } from './shapes';

const DOT_RADIUS = 4;
const OVERVIEW_DOT_RADIUS = 5;
export const HALO_RADIUS = 21;
/** Markers whose centres are closer than this hide each other's glyph. */
const MIN_MARKER_SPACING = 19;
/** When more cameras than this share overlap, all are dots; a mix of both sizes is hard to read. */
const MAX_OVERLAPPING_FRACTION = 0.25;
const MIN_CROWDED_CAMERA_COUNT = 12;

export interface Marker<Entity> {
  readonly entity: Entity;
  /** In screen units. */
  readonly centre: Point;
  readonly radius: number;
  readonly isSelected: boolean;
}

export interface Markers {
  /** Selected cameras come first. */
  readonly cameras: readonly Marker<Camera>[];
  readonly headEnds: readonly Marker<HeadEnd>[];
  /** Unselected cameras are dots, too close for a caption to be told from a neighbour's. */
  readonly isCrowded: boolean;
}

function listVisibleMarkers<Entity extends Point & { id: string }>(
  entities: readonly Entity[],
  radius: number,
  context: DrawingContext,
): Marker<Entity>[] {
  const { selected, unselected } = splitBySelection(entities, context);
  const bounds = context.isPrinted
    ? expandBounds(context.visibleBounds, -radius / context.scale)
    : context.cullBounds;
  return [...selected, ...unselected]
    .filter((entity) => isPointInBounds(entity, bounds))
    .map((entity) => ({
      entity,
      centre: projectPoint(entity, context),
      radius,
      isSelected: context.selectedIds.has(entity.id),
    }));
}

/** Up to about 200 dots keep their size. More shrink, so that the plan shows between them. */
function computeDotRadius(markerCount: number): number {
  return clampNumber(56 / Math.sqrt(markerCount), 1, DOT_RADIUS);
}

/** A thumbnail's dots shrink as they multiply, so that together they cover the same area. */
function computeReducedDotRadius({ detail, content }: DrawingContext): number {
  if (detail === 'overview') return OVERVIEW_DOT_RADIUS;
  return clampNumber(7 / Math.sqrt(content.cameras.length), 0.3, 2);
}

/** A camera that would hide another camera's marker shrinks to a dot. */
function layOutCameras(context: DrawingContext): Pick<Markers, 'cameras' | 'isCrowded'> {
  const { content, detail } = context;
  if (detail !== 'full') {
    return {
      cameras: listVisibleMarkers(content.cameras, computeReducedDotRadius(context), context),
      isCrowded: true,
    };
  }

  const markers = listVisibleMarkers(content.cameras, CAMERA_RADIUS, context);
  const grid = new OccupancyGrid();
  const overlapping = new Set(
    markers.filter(({ centre }) => !grid.claimBox(createCentredBox(centre, MIN_MARKER_SPACING))),
  );
  const isCrowded =
    overlapping.size >= MIN_CROWDED_CAMERA_COUNT &&
    overlapping.size > markers.length * MAX_OVERLAPPING_FRACTION;
  const dotRadius = computeDotRadius(markers.length);
  const cameras = markers.map((marker) =>
    overlapping.has(marker) || (isCrowded && !marker.isSelected)
      ? { ...marker, radius: dotRadius }
      : marker,
  );
  return { cameras, isCrowded };
}

export function layOutMarkers(context: DrawingContext): Markers {
  const headEnds = listVisibleMarkers(context.content.headEnds, HEAD_END_HALF_SIDE, context);
  return { ...layOutCameras(context), headEnds };
}

function repeatAtCentres(markers: readonly Marker<unknown>[], relativePathData: string): string[] {
  return markers.map(({ centre }) => formatMove(centre) + relativePathData);
}

function drawCameras(
  key: string,
  markers: readonly Marker<Camera>[],
  colors: { fill: string; glyph: string; rim: string },
): PathShape[] {
  const discs = markers.filter(({ radius }) => radius === CAMERA_RADIUS);
  const dots = markers.filter(({ radius }) => radius < CAMERA_RADIUS);
  const dotRadius = dots[0]?.radius ?? DOT_RADIUS;
  const style = { fill: colors.fill, stroke: colors.rim };
  return [
    ...mergePaths(key, repeatAtCentres(discs, formatRelativeCircle(CAMERA_RADIUS)), {
      ...style,
      strokeWidth: 2,
    }),
    ...mergePaths(`${key}-glyphs`, repeatAtCentres(discs, CAMERA_GLYPH), {
      stroke: colors.glyph,
      strokeWidth: 1.4,
    }),
    ...mergePaths(`${key}-dots`, repeatAtCentres(dots, formatRelativeCircle(dotRadius)), {
      ...style,
      strokeWidth: 0.375 * dotRadius,
    }),
  ];
}

export function drawMarkers({ cameras, headEnds }: Markers, context: DrawingContext): PathShape[] {
  const { palette } = context;
  if (context.detail !== 'full') {
    const radius = computeReducedDotRadius(context);
    const dots = repeatAtCentres(cameras, formatRelativeCircle(radius));
    return mergePaths('cameras', dots, {
      fill: context.coverageMap ? palette.ink : palette.accent,
      stroke: palette.paper,
      strokeWidth: radius / 4,
    });
  }

  const selectedCameras = cameras.filter(({ isSelected }) => isSelected);
  const unselectedCameras = cameras.slice(selectedCameras.length);
  const selectedMarkers = [...selectedCameras, ...headEnds.filter(({ isSelected }) => isSelected)];
  return [
    ...mergePaths('halos', repeatAtCentres(selectedMarkers, formatRelativeCircle(HALO_RADIUS)), {
      fill: palette.accent,
      fillOpacity: 0.25,
    }),
    ...drawCameras('cameras', unselectedCameras, {
      fill: palette.ink,
      glyph: palette.paper,
      rim: palette.paper,
    }),
    ...mergePaths(
      'head-ends',
      headEnds.map(({ centre, radius }) =>
        formatRoundedBox(createCentredBox(centre, 2 * radius), 7),
      ),
      { fill: palette.cable, stroke: palette.paper, strokeWidth: 2 },
    ),
    ...mergePaths(
      'head-end-glyphs',
      headEnds.map(({ centre, entity }) => formatMove(centre) + HEAD_END_GLYPHS[entity.kind]),
      { stroke: palette.onCable, strokeWidth: 1.4 },
    ),
    ...drawCameras('selected-cameras', selectedCameras, {
      fill: palette.accent,
      glyph: palette.onAccent,
      rim: palette.paper,
    }),
  ];
}
