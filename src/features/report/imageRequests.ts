import { clampNumber } from '../../core/geometry/clamp';
import { LIMITS } from '../../core/model/limits';
import type { PlanDocument } from '../../core/model/planDocument';
import type { ProjectDocument } from '../../core/model/projectDocument';
import type { ExportInput } from './reportInput';

const LOGO_SIDE_PX = 800;
const MIN_PLAN_SIDE_PX = 1200;
const PHOTO_SIDE_RANGE_PX = { min: 480, max: 1000 };
/** The pixels that all plans, or all photos, share. It bounds the size of the HTML and the PDF. */
const PIXEL_BUDGET = 64_000_000;

export interface ImageRequest {
  readonly path: string;
  readonly longestSidePx: number;
}

function createRequests(paths: readonly string[], minSidePx: number, maxSidePx: number) {
  const sidePx = Math.floor(Math.sqrt(PIXEL_BUDGET / paths.length));
  return paths.map((path) => ({ path, longestSidePx: clampNumber(sidePx, minSidePx, maxSidePx) }));
}

/** The plan that the cover shows: the first of those with the most cameras. */
export function findCoverPlan({ plans }: ProjectDocument): PlanDocument | undefined {
  const maxCameraCount = Math.max(...plans.map(({ cameras }) => cameras.length));
  return plans.find(({ cameras }) => cameras.length === maxCameraCount);
}

/** The image files that the chosen sections print, each once. */
export function listImageRequests({ document, settings }: ExportInput): ImageRequest[] {
  const { sections } = document.reportOptions;
  const coverPlan = sections.cover ? findCoverPlan(document) : undefined;
  const showsEveryPlan = sections.plan || sections.coverage || sections.cameraSheets;
  const planPaths = document.plans
    .filter((planDocument) => showsEveryPlan || planDocument === coverPlan)
    .flatMap(({ plan }) => plan.imageUri ?? []);
  const photoPaths = sections.cameraSheets
    ? document.plans.flatMap(({ cameras }) => cameras.flatMap(({ photoUris }) => photoUris ?? []))
    : [];
  const logoPaths = sections.cover && settings.logoUri ? [settings.logoUri] : [];
  return [
    ...createRequests(logoPaths, LOGO_SIDE_PX, LOGO_SIDE_PX),
    ...createRequests([...new Set(planPaths)], MIN_PLAN_SIDE_PX, LIMITS.planImageSidePx),
    ...createRequests([...new Set(photoPaths)], PHOTO_SIDE_RANGE_PX.min, PHOTO_SIDE_RANGE_PX.max),
  ];
}
