import type { Point } from '../../../src/core/geometry/point';
import type { CableRoute } from '../../../src/core/model/cableRoute';
import type { Camera, CameraSpecification } from '../../../src/core/model/camera';
import type { CameraTemplate } from '../../../src/core/model/cameraTemplate';
import type { CoverageArea } from '../../../src/core/model/coverageArea';
import { createId } from '../../../src/core/model/createId';
import type { HeadEnd } from '../../../src/core/model/headEnd';
import type { Label } from '../../../src/core/model/label';
import type { Plan } from '../../../src/core/model/plan';
import type { PlanContent, PlanDocument } from '../../../src/core/model/planDocument';
import { pricingSchema, type Pricing } from '../../../src/core/model/pricing';
import { projectSchema, type Project } from '../../../src/core/model/project';
import type { ProjectDocument } from '../../../src/core/model/projectDocument';
import { reportOptionsSchema, type ReportOptions } from '../../../src/core/model/reportOptions';
import type { Settings } from '../../../src/core/model/settings';
import type { Wall } from '../../../src/core/model/wall';

const PLAN_ID = 'plan-1';
const PROJECT_ID = 'project-1';
const TIMESTAMP = '2026-03-02T09:00:00.000Z';

/** The reference camera: 5.6 × 3.15 mm, 1920 × 1080 px, f = 4 mm. */
export function createCameraSpecification(
  overrides: Partial<CameraSpecification> = {},
): CameraSpecification {
  return {
    sensorWidthMm: 5.6,
    sensorHeightMm: 3.15,
    resW: 1920,
    resH: 1080,
    lensType: 'fixed',
    fMm: 4,
    mountHeightM: 3,
    tiltDeg: 20,
    poeW: 6,
    ...overrides,
  };
}

export function createCamera(overrides: Partial<Camera> = {}): Camera {
  return {
    ...createCameraSpecification(),
    id: createId(),
    planId: PLAN_ID,
    label: 'C01',
    x: 0,
    y: 0,
    bearingDeg: 0,
    ...overrides,
  };
}

export function createCameraTemplate(overrides: Partial<CameraTemplate> = {}): CameraTemplate {
  return {
    id: createId(),
    name: '2 MP dome',
    specification: createCameraSpecification(),
    ...overrides,
  };
}

/** Two points. `angleDeg` runs from the x axis towards the y axis. */
export function createLine({
  lengthPx,
  angleDeg = 0,
  start = { x: 0, y: 0 },
}: {
  lengthPx: number;
  angleDeg?: number;
  start?: Point;
}): Point[] {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [
    start,
    { x: start.x + lengthPx * Math.cos(angleRad), y: start.y + lengthPx * Math.sin(angleRad) },
  ];
}

/** Four corners; the first is not repeated. */
export function createRectangle({ x = 0, y = 0, widthPx = 400, heightPx = 400 } = {}): Point[] {
  return [
    { x, y },
    { x: x + widthPx, y },
    { x: x + widthPx, y: y + heightPx },
    { x, y: y + heightPx },
  ];
}

/** 200 px, which is 5 m on the default plan, with no allowances. */
export function createRoute(overrides: Partial<CableRoute> = {}): CableRoute {
  return {
    id: createId(),
    planId: PLAN_ID,
    cameraId: null,
    headEndId: null,
    points: createLine({ lengthPx: 200 }),
    verticalDropM: 0,
    serviceLoops: 0,
    loopLengthM: 0,
    slackPct: 0,
    cableType: 'Cat6',
    ...overrides,
  };
}

export function createHeadEnd(overrides: Partial<HeadEnd> = {}): HeadEnd {
  return {
    id: createId(),
    planId: PLAN_ID,
    kind: 'recorder',
    label: 'NVR',
    x: 0,
    y: 0,
    ...overrides,
  };
}

export function createWall(overrides: Partial<Wall> = {}): Wall {
  return { id: createId(), planId: PLAN_ID, points: createLine({ lengthPx: 400 }), ...overrides };
}

export function createArea(overrides: Partial<CoverageArea> = {}): CoverageArea {
  return {
    id: createId(),
    planId: PLAN_ID,
    name: 'Sales floor',
    requiredLevel: 'R',
    points: createRectangle(),
    ...overrides,
  };
}

export function createLabel(overrides: Partial<Label> = {}): Label {
  return { id: createId(), planId: PLAN_ID, x: 0, y: 0, text: 'Entrance', ...overrides };
}

/** A 30 × 20 m grid at 40 px/m. */
export function createPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: PLAN_ID,
    projectId: PROJECT_ID,
    name: 'Ground floor',
    source: 'grid',
    widthPx: 1200,
    heightPx: 800,
    pxPerMetre: 40,
    coneLevel: 'R',
    layerLocks: { cameras: false, cables: false, labels: false, walls: false, areas: false },
    hiddenLayers: [],
    backgroundOpacity: 1,
    order: 0,
    ...overrides,
  };
}

/** Sets `planId` on every entity that belongs to another plan; the rest keep their reference. */
export function createPlanDocument(
  overrides: Partial<PlanContent> & { plan?: Partial<Plan> } = {},
): PlanDocument {
  const plan = createPlan(overrides.plan);
  const assignPlan = <Entity extends { planId: string }>(entities: readonly Entity[] = []) =>
    entities.map((entity) => (entity.planId === plan.id ? entity : { ...entity, planId: plan.id }));
  return {
    plan,
    cameras: assignPlan(overrides.cameras),
    routes: assignPlan(overrides.routes),
    headEnds: assignPlan(overrides.headEnds),
    labels: assignPlan(overrides.labels),
    walls: assignPlan(overrides.walls),
    areas: assignPlan(overrides.areas),
  };
}

export function createProject(overrides: Partial<Project> = {}): Project {
  return {
    ...projectSchema.parse({
      id: PROJECT_ID,
      name: 'Corner shop',
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
    }),
    ...overrides,
  };
}

/** Sets `projectId` on every plan, and its `order` to its index. */
export function createProjectDocument(
  overrides: {
    project?: Partial<Project>;
    plans?: readonly PlanDocument[];
    reportOptions?: Partial<ReportOptions>;
    pricing?: Partial<Pricing>;
  } = {},
): ProjectDocument {
  const project = createProject(overrides.project);
  return {
    project,
    plans: (overrides.plans ?? []).map((document, order) => ({
      ...document,
      plan: { ...document.plan, projectId: project.id, order },
    })),
    reportOptions: reportOptionsSchema.parse({ ...overrides.reportOptions, projectId: project.id }),
    pricing: pricingSchema.parse(overrides.pricing ?? {}),
  };
}

export function createSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    companyName: '',
    units: 'metric',
    paperSize: 'a4',
    defaultSlackPct: 10,
    boxLengthM: 305,
    defaultConeLevel: 'R',
    customCableTypes: [],
    ...overrides,
  };
}
