import { weakMapMemoize } from 'reselect';
import { expandBounds, type Bounds } from '../../core/geometry/bounds';
import type { Point } from '../../core/geometry/point';
import type { Segment } from '../../core/geometry/polyline';
import { filterShapesInBounds } from '../../core/geometry/shapeIndex';
import type { LayerName } from '../../core/model/plan';
import type { PlanContent, PlanDocument } from '../../core/model/planDocument';
import { getCoverageScene } from '../coverage/coverageCache';
import type { CoverageMap } from '../coverage/coverageMap';
import type { CoverageScene } from '../coverage/scene';
import type { DrawingPalette } from './palette';

/** Keeps a marker or a stroke whose centre lies just outside the visible bounds. */
const CULL_MARGIN = 20;

/** An overview shows each camera as a dot without a caption. A thumbnail also omits the fade. */
type Detail = 'full' | 'overview' | 'thumbnail';

const OMITTED_LAYERS: Record<Detail, readonly LayerName[]> = {
  full: [],
  overview: ['cables', 'labels'],
  thumbnail: ['cables', 'labels', 'areas'],
};

export interface MapOverlay extends Pick<CoverageMap, 'levelCones' | 'blindOutlines'> {
  /** From the cameras that see an inspected point to that point. */
  readonly sightLines?: readonly Segment[];
}

export interface DrawingOptions {
  /** Screen units per plan pixel. */
  readonly scale: number;
  /** In plan pixels. */
  readonly visibleBounds: Bounds;
  readonly targetHeightM: number;
  readonly palette: DrawingPalette;
  readonly hiddenLayers?: readonly LayerName[];
  readonly selectedIds?: ReadonlySet<string>;
  /** Entities that another layer draws, for example during a drag. */
  readonly excludedIds?: ReadonlySet<string>;
  /** When present, only these entities are drawn. All walls still clip the cones. */
  readonly includedIds?: ReadonlySet<string>;
  /** False leaves the selected camera's bands unnamed, which saves time during a drag. */
  readonly hasBandCaptions?: boolean;
  readonly detail?: Detail;
  /** Replaces the cones of unselected cameras. */
  readonly coverageMap?: MapOverlay;
  /** Text that follows an area's name, by area id. */
  readonly areaCaptions?: ReadonlyMap<string, string>;
  /** Screen boxes that captions keep clear of, such as a scale bar. */
  readonly reservedBoxes?: readonly Bounds[];
  /** Paper is neither tapped nor panned: labels may move off markers, and no marker is cut by the edge. */
  readonly isPrinted?: boolean;
  /** The renderer turns the plan 90° anticlockwise; markers and captions stay upright. */
  readonly isTurned?: boolean;
}

/** The options of one `drawPlan` call, with what every layer derives from them. */
export interface DrawingContext extends DrawingOptions {
  /** The entities to draw. */
  readonly content: PlanContent;
  readonly plan: PlanDocument['plan'];
  /** Absent when the plan is not calibrated. */
  readonly scene: CoverageScene | undefined;
  readonly selectedIds: ReadonlySet<string>;
  readonly cullBounds: Bounds;
  readonly detail: Detail;
}

/** During a drag, the id sets and most collections keep their reference from move to move. */
const filterByIds = weakMapMemoize(
  <Entity extends { id: string }>(
    entities: readonly Entity[],
    includedIds: ReadonlySet<string> | undefined,
    excludedIds: ReadonlySet<string> | undefined,
  ): readonly Entity[] =>
    entities.filter(({ id }) => !excludedIds?.has(id) && (includedIds?.has(id) ?? true)),
);

export function createDrawingContext(
  document: PlanDocument,
  options: DrawingOptions,
): DrawingContext {
  const { hiddenLayers = [], detail = 'full', excludedIds, includedIds } = options;
  const cullBounds = expandBounds(options.visibleBounds, CULL_MARGIN / options.scale);
  // A report draws many small views of the same walls, which repays building an index of them.
  const walls = options.isPrinted
    ? filterShapesInBounds(document.walls, cullBounds)
    : document.walls;

  function listDrawn<Entity extends { id: string }>(layer: LayerName, entities: readonly Entity[]) {
    if (hiddenLayers.includes(layer)) return [];
    if (OMITTED_LAYERS[detail].includes(layer)) return [];
    if (!excludedIds && !includedIds) return entities;
    return filterByIds(entities, includedIds, excludedIds);
  }

  return {
    ...options,
    content: {
      cameras: listDrawn('cameras', document.cameras),
      routes: listDrawn('cables', document.routes),
      headEnds: listDrawn('cables', document.headEnds),
      labels: listDrawn('labels', document.labels),
      walls: listDrawn('walls', walls),
      areas: listDrawn('areas', document.areas),
    },
    plan: document.plan,
    scene: getCoverageScene(document, options.targetHeightM),
    selectedIds: options.selectedIds ?? new Set(),
    cullBounds,
    detail,
  };
}

type Projection = Pick<DrawingOptions, 'scale' | 'isTurned'>;

export function projectPoint({ x, y }: Point, { scale, isTurned }: Projection): Point {
  return isTurned ? { x: y * scale, y: -x * scale } : { x: x * scale, y: y * scale };
}

export function projectBounds(bounds: Bounds, { scale, isTurned }: Projection): Bounds {
  const { minX, minY, maxX, maxY } = bounds;
  return isTurned
    ? { minX: minY * scale, minY: -maxX * scale, maxX: maxY * scale, maxY: -minX * scale }
    : { minX: minX * scale, minY: minY * scale, maxX: maxX * scale, maxY: maxY * scale };
}

export function splitBySelection<Entity extends { id: string }>(
  entities: readonly Entity[],
  { selectedIds }: DrawingContext,
): { selected: readonly Entity[]; unselected: readonly Entity[] } {
  if (selectedIds.size === 0) return { selected: [], unselected: entities };
  return {
    selected: entities.filter(({ id }) => selectedIds.has(id)),
    unselected: entities.filter(({ id }) => !selectedIds.has(id)),
  };
}
