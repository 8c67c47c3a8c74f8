import { computeBounds, hasBoundsOverlap, isPointInBounds } from '../../core/geometry/bounds';
import type { Point } from '../../core/geometry/point';
import { isPointInRing } from '../../core/geometry/polygon';
import type { Camera } from '../../core/model/camera';
import type { CoverageArea } from '../../core/model/coverageArea';
import type { HeadEnd } from '../../core/model/headEnd';
import type { Label } from '../../core/model/label';
import { placeBandCaptions } from './bandCaptions';
import { CaptionPlacer } from './captionPlacer';
import {
  projectBounds,
  projectPoint,
  splitBySelection,
  type DrawingContext,
} from './drawingContext';
import { HALO_RADIUS, type Marker, type Markers } from './markerLayer';
import { CAMERA_RADIUS, createCentredBox, measureLabel } from './markerSizes';
import type { Shape } from './shapes';

const MARKER_GAP = 3;
/** Unit steps from a marker to its caption, best first, for a caption that prefers to be above. */
const CAPTION_DIRECTIONS = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
] as const;
/** Vertical shifts of a label, best first, in steps that clear a marker at the label's position. */
const LABEL_SHIFTS = [0, 0.6, -0.6, 1.15, -1.15, 1.8, -1.8];
/** Positions in an area's bounding box, as fractions of its sides, best first. */
const AREA_CAPTION_FRACTIONS = [0.5, 0.3, 0.7, 0.15, 0.85];

/** A caption goes behind its camera, where it hides none of the cone. */
function isFacingUp(entity: Camera | HeadEnd, { isTurned }: DrawingContext): boolean {
  if (!('bearingDeg' in entity)) return false;
  const screenBearingDeg = (entity.bearingDeg + (isTurned ? 270 : 0)) % 360;
  return screenBearingDeg < 90 || screenBearingDeg > 270;
}

function placeMarkerCaption(
  { entity, centre, radius, isSelected }: Marker<Camera | HeadEnd>,
  placer: CaptionPlacer,
  context: DrawingContext,
): boolean {
  const size = measureLabel(entity.label);
  const clearance = isSelected ? HALO_RADIUS : radius + MARKER_GAP;
  const stepX = clearance + size.width / 2;
  const stepY = (clearance + size.height / 2) * (isFacingUp(entity, context) ? -1 : 1);
  const candidateCentres = CAPTION_DIRECTIONS.map(([directionX, directionY]) => ({
    x: centre.x + directionX * stepX,
    y: centre.y + directionY * stepY,
  }));
  const { paper, ink } = context.palette;
  return placer.placeCaption(entity.id, size, candidateCentres, { background: paper, text: ink });
}

function placeLabel(label: Label, placer: CaptionPlacer, context: DrawingContext): boolean {
  const { palette } = context;
  const size = measureLabel(label.text);
  const position = projectPoint(label, context);
  const isSelected = context.selectedIds.has(label.id);
  const colors = isSelected
    ? { background: palette.accent, text: palette.onAccent }
    : { background: palette.paper, text: palette.mutedInk };
  if (isSelected) {
    placer.addCaption(label.id, size, placer.moveOnScreen(position, size), colors);
    return true;
  }
  const shifts = context.isPrinted ? LABEL_SHIFTS : [0];
  const candidateCentres = shifts.map((shift) =>
    placer.moveOnScreen(
      { x: position.x, y: position.y + shift * (size.height / 2 + CAMERA_RADIUS) },
      size,
    ),
  );
  return placer.placeCaption(label.id, size, candidateCentres, colors);
}

/** Returns the number of labels that found no room. */
function placeLabels(placer: CaptionPlacer, context: DrawingContext): number {
  const { selected, unselected } = splitBySelection(context.content.labels, context);
  return [...selected, ...unselected].filter(
    (label) => isPointInBounds(label, context.visibleBounds) && !placeLabel(label, placer, context),
  ).length;
}

function placeAreaCaption(area: CoverageArea, placer: CaptionPlacer, context: DrawingContext) {
  const bounds = computeBounds(area.points);
  if (!hasBoundsOverlap(bounds, context.visibleBounds)) return;
  const suffix = context.areaCaptions?.get(area.id);
  const size = measureLabel(suffix === undefined ? area.name : `${area.name} · ${suffix}`);
  const box = projectBounds(bounds, context);
  if (size.width > 1.5 * (box.maxX - box.minX)) return;

  const candidates: Point[] = AREA_CAPTION_FRACTIONS.flatMap((fractionX) =>
    AREA_CAPTION_FRACTIONS.map((fractionY) => ({
      x: bounds.minX + (bounds.maxX - bounds.minX) * fractionX,
      y: bounds.minY + (bounds.maxY - bounds.minY) * fractionY,
    })),
  );
  placer.placeCaption(
    area.id,
    size,
    candidates
      .filter((point) => isPointInRing(point, area.points))
      .map((point) => projectPoint(point, context)),
    { background: context.palette.paper, text: context.palette.ink },
  );
}

/** Places captions in order of importance, and omits each one that finds no room. */
export function drawCaptions(
  { cameras, headEnds, isCrowded }: Markers,
  context: DrawingContext,
): { shapes: Shape[]; omittedCount: number } {
  if (context.detail === 'thumbnail') return { shapes: [], omittedCount: 0 };

  const placer = new CaptionPlacer(
    projectBounds(context.visibleBounds, context),
    context.palette.mutedInk,
  );
  const markers = [...headEnds, ...cameras.filter(({ isSelected }) => isSelected || !isCrowded)];
  const captioned = markers.filter(({ entity }) => isPointInBounds(entity, context.visibleBounds));
  const crowdedCameraCount = headEnds.length + cameras.length - markers.length;

  // On screen a label cannot shift, so it comes before the markers, so that no marker makes it disappear.
  let omittedCount = context.isPrinted ? 0 : placeLabels(placer, context);
  for (const box of context.reservedBoxes ?? []) placer.reserveBox(box);
  for (const { centre, radius } of markers) {
    placer.reserveBox(createCentredBox(centre, 2 * radius));
  }
  if (context.isPrinted) omittedCount += placeLabels(placer, context);

  for (const marker of captioned) {
    if (marker.isSelected && !placeMarkerCaption(marker, placer, context)) omittedCount += 1;
  }
  placeBandCaptions(placer, context);
  for (const marker of captioned) {
    if (marker.isSelected) continue;
    if (!placeMarkerCaption(marker, placer, context)) omittedCount += 1;
  }
  for (const area of context.content.areas) placeAreaCaption(area, placer, context);

  return { shapes: placer.listShapes(), omittedCount: omittedCount + crowdedCameraCount };
}
