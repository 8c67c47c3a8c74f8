import { computeBounds, expandBounds } from '../../core/geometry/bounds';
import { clampNumber } from '../../core/geometry/clamp';
import { isPointInRing } from '../../core/geometry/polygon';
import { createSpatialSearch } from '../../core/geometry/spatialSearch';
import type { AreaRequirement } from '../coverage/areaCoverage';
import { getCone } from '../coverage/coverageCache';
import type { CoverageCamera, FootprintCamera } from '../coverage/coverageCamera';
import { loadWallGraph } from '../coverage/rooms/wallGraph';
import type { CoverageScene } from '../coverage/scene';
import { computeFieldOfView } from '../optics/fieldOfView';
import { createSampleBlocks, type SampleBlock } from './areaSamples';
import { createPosition, type Position } from './candidates';
import { createLensProfile, type LensProfile } from './lensProfile';
import { listOutlineMounts, listWallMounts } from './mountPositions';
import type { SearchTask } from './searchTask';
import { countBits } from './selection';
import { createSampleFinder, type LensProfiles } from './visibleSamples';
import type { WallMount } from './wallMount';

const MIN_MOUNT_SPACING_M = 1;
const MAX_MOUNT_SPACING_M = 4;
const MOUNTS_PER_REACH = 3;
/** A mount this near an existing camera is taken. */
const MIN_CAMERA_DISTANCE_M = 0.3;

export interface PlacementRequest<Template extends FootprintCamera = FootprintCamera> {
  readonly scene: CoverageScene;
  readonly areas: readonly AreaRequirement[];
  readonly cameras: readonly CoverageCamera[];
  readonly template: Template;
  /** The share of each area that must reach its level, above 0 and up to 1. */
  readonly minCoverageFraction: number;
}

/** Sample counts of one area. Each of the last three includes the one before it. */
export interface AreaSampleCounts {
  readonly sampleCount: number;
  /** Covered by the existing cameras. */
  readonly coveredCount: number;
  /** Covered by some candidate. */
  readonly coverableCount: number;
  /** Within reach of some mount and not behind a wall. */
  readonly visibleCount: number;
}

/** Placement as a set cover: which samples each position, bearing and tilt would cover. */
export interface PlacementProblem {
  readonly profiles: LensProfiles;
  readonly blocks: readonly SampleBlock[];
  /** The samples that no existing camera covers, one mask per block. */
  readonly openMasks: Int32Array;
  readonly positions: readonly Position[];
  readonly areaCounts: readonly AreaSampleCounts[];
}

export function* createPlacementProblem(request: PlacementRequest): SearchTask<PlacementProblem> {
  const { scene, areas, cameras, template, minCoverageFraction } = request;
  const { pxPerMetre } = scene;
  const profiles = createProfiles(request);

  let blocks: SampleBlock[] = [];
  for (const [index, area] of areas.entries()) {
    const reachM = profiles[area.requiredLevel]?.reachM ?? 0;
    blocks = blocks.concat(createSampleBlocks(area, index, reachM, pxPerMetre));
    yield 0;
  }
  const openMasks = yield* computeOpenMasks(blocks, request);

  const positions: Position[] = [];
  const coverableMasks = new Int32Array(blocks.length);
  const visibleMasks = new Int32Array(blocks.length);
  const { horizontalDeg } = computeFieldOfView(template);
  const listVisibleBlocks = createSampleFinder(blocks, openMasks, profiles, scene);
  const searchCameras = createSpatialSearch(cameras, (camera) =>
    expandBounds(computeBounds([camera]), MIN_CAMERA_DISTANCE_M * pxPerMetre),
  );

  function* addPositions(mounts: readonly WallMount[]): SearchTask {
    for (const [index, mount] of mounts.entries()) {
      yield index / mounts.length;
      if (searchCameras(computeBounds([mount])).length > 0) continue;
      const visibleBlocks = listVisibleBlocks(mount);
      if (visibleBlocks.length === 0) continue;
      const position = createPosition(mount, visibleBlocks, horizontalDeg);
      positions.push(position);
      visibleBlocks.forEach(({ blockIndex, visibleMask }, slot) => {
        visibleMasks[blockIndex]! |= visibleMask;
        coverableMasks[blockIndex]! |= position.coverableMasks[slot]!;
      });
    }
  }
  const listAreaCounts = () =>
    countAreaSamples(areas, blocks, openMasks, coverableMasks, visibleMasks);

  const spacingPx = chooseMountSpacingM(profiles) * pxPerMetre;
  yield* addPositions(listWallMounts(yield* loadWallGraph(scene), spacingPx, pxPerMetre));
  for (const [index, { coverableCount, sampleCount }] of listAreaCounts().entries()) {
    if (coverableCount >= minCoverageFraction * sampleCount) continue;
    yield* addPositions(yield* listOutlineMounts(areas[index]!.points, spacingPx, scene));
  }
  return { profiles, blocks, openMasks, positions, areaCounts: listAreaCounts() };
}

function createProfiles({ areas, template, scene }: PlacementRequest): LensProfiles {
  const profiles: { -readonly [Level in keyof LensProfiles]: LensProfile } = {};
  for (const level of new Set(areas.map(({ requiredLevel }) => requiredLevel))) {
    const profile = createLensProfile(template, scene.targetHeightM, level);
    if (profile) profiles[level] = profile;
  }
  return profiles;
}

function chooseMountSpacingM(profiles: LensProfiles): number {
  const minReachM = Math.min(...Object.values(profiles).map(({ reachM }) => reachM));
  return clampNumber(minReachM / MOUNTS_PER_REACH, MIN_MOUNT_SPACING_M, MAX_MOUNT_SPACING_M);
}

function* computeOpenMasks(
  blocks: readonly SampleBlock[],
  { cameras, scene }: PlacementRequest,
): SearchTask<Int32Array> {
  const openMasks = Int32Array.from(blocks, ({ points }) => (1 << points.length) - 1);
  const searchBlocks = createSpatialSearch([...blocks.entries()], ([, { bounds }]) => bounds);
  for (const level of new Set(blocks.map((block) => block.level))) {
    for (const camera of cameras) {
      for (const ring of getCone(camera, scene, level)) {
        for (const [blockIndex, block] of searchBlocks(computeBounds(ring))) {
          if (block.level !== level) continue;
          block.points.forEach((point, index) => {
            const isOpen = (openMasks[blockIndex]! & (1 << index)) !== 0;
            if (isOpen && isPointInRing(point, ring)) openMasks[blockIndex]! ^= 1 << index;
          });
        }
      }
      yield 0;
    }
  }
  return openMasks;
}

function countAreaSamples(
  areas: readonly AreaRequirement[],
  blocks: readonly SampleBlock[],
  openMasks: Int32Array,
  coverableMasks: Int32Array,
  visibleMasks: Int32Array,
): AreaSampleCounts[] {
  const areaCounts = areas.map(() => ({
    sampleCount: 0,
    coveredCount: 0,
    coverableCount: 0,
    visibleCount: 0,
  }));
  blocks.forEach(({ areaIndex, points }, index) => {
    const counts = areaCounts[areaIndex]!;
    const coveredCount = points.length - countBits(openMasks[index]!);
    counts.sampleCount += points.length;
    counts.coveredCount += coveredCount;
    counts.coverableCount += coveredCount + countBits(coverableMasks[index]!);
    counts.visibleCount += coveredCount + countBits(visibleMasks[index]!);
  });
  return areaCounts;
}
