import fc from 'fast-check';
import { createTestServices } from '../../../../test/support/services/createTestServices';
import { createEditorDriver } from '../../../../test/support/drivers/editorDriver';
import {
  createArea,
  createCamera,
  createHeadEnd,
  createLabel,
  createPlanDocument,
  createProjectDocument,
  createWall,
} from '../../../../test/support/data/factories';
import { ProjectSession } from '../../../core/database/projectSession';
import { openRepositories } from '../../../core/database/repositories';
import { cableRouteSchema } from '../../../core/model/cableRoute';
import { cameraSchema } from '../../../core/model/camera';
import type { PlanDocument } from '../../../core/model/planDocument';
import { mapCollections } from '../document/entities';
import { isEndAttached } from '../document/routeEnds';
import { cableTool } from '../tools/cableTool';
import { cameraTool } from '../tools/cameraTool';
import { headEndTool } from '../tools/headEndTool';
import { multiSelectTool } from '../tools/multiSelectTool';
import { removeSelectedVertex, selectTool } from '../tools/selectTool';
import { connectAllCameras, duplicateSelection, editCameras, selectAllCameras } from './commands';

type Driver = ReturnType<typeof createEditorDriver>;
type Action = (driver: Driver) => unknown;

const INITIAL_CONTENT = {
  cameras: [createCamera({ x: 100, y: 100 }), createCamera({ label: 'C02', x: 200, y: 0 })],
  headEnds: [createHeadEnd({ x: 200, y: 200 })],
  labels: [createLabel({ x: 0, y: 200 })],
  walls: [createWall()],
  areas: [createArea()],
};

// A coarse lattice makes gestures land on existing entities and handles.
const coordinate = fc.integer({ min: 0, max: 4 }).map((step) => step * 50);
const point = fc.record({ x: coordinate, y: coordinate }, { noNullPrototype: true });
const tool = fc.constantFrom(selectTool, multiSelectTool, cameraTool, cableTool, headEndTool);

const action: fc.Arbitrary<Action> = fc.oneof(
  fc.tuple(tool, point).map(([chosenTool, position]) => (driver: Driver) => {
    driver.editor.activateTool(chosenTool);
    driver.tap(position);
  }),
  fc.tuple(tool, point, point, point).map(([chosenTool, origin, ...points]) => (driver: Driver) => {
    driver.editor.activateTool(chosenTool);
    driver.drag(origin, ...points);
  }),
  fc.integer({ min: 1, max: 90 }).map(
    (retentionDays) =>
      ({ editor }: Driver) =>
        editCameras(editor, editor.getState().selection, { retentionDays }),
  ),
  fc.constantFrom<Action>(
    ({ editor }) => editor.deleteEntities(editor.getState().selection),
    ({ editor }) => editor.updateTool(selectTool, removeSelectedVertex),
    ({ editor }) => selectAllCameras(editor),
    ({ editor }) => duplicateSelection(editor),
    ({ editor }) => connectAllCameras(editor),
    ({ editor }) => editor.undo(),
    ({ editor }) => editor.redo(),
  ),
);

const scenario = fc.record({
  actions: fc.array(action, { minLength: 10, maxLength: 40 }),
  routesAnswer: fc.constantFrom('delete' as const, 'keep' as const),
});
type Scenario = typeof scenario extends fc.Arbitrary<infer Value> ? Value : never;

async function runScenario({ actions, routesAnswer }: Scenario, session?: ProjectSession) {
  const driver = createEditorDriver(INITIAL_CONTENT, { routesAnswer, session });
  for (const runAction of actions) await runAction(driver);
  return driver;
}

function undoAll({ editor }: Driver) {
  while (editor.getState().history.past.length > 0) editor.undo();
}

function redoAll({ editor }: Driver) {
  while (editor.getState().history.future.length > 0) editor.redo();
}

function sortById(document: PlanDocument): PlanDocument {
  return mapCollections(document, (entities) =>
    [...entities].sort((first, second) => (first.id < second.id ? -1 : 1)),
  );
}

describe('after random edits', () => {
  it('undoing all gives the first state', () =>
    fc.assert(
      fc.asyncProperty(scenario, async (value) => {
        const driver = await runScenario(value);

        undoAll(driver);

        expect(driver.getDocument()).toEqual(createPlanDocument(INITIAL_CONTENT));
      }),
    ));

  it('redoing all gives the last state', () =>
    fc.assert(
      fc.asyncProperty(scenario, async (value) => {
        const driver = await runScenario(value);
        redoAll(driver);
        const lastDocument = driver.getDocument();
        undoAll(driver);

        redoAll(driver);

        expect(driver.getDocument()).toEqual(lastDocument);
      }),
    ));

  it('a reload equals memory', () =>
    fc.assert(
      fc.asyncProperty(scenario, async (value) => {
        const services = createTestServices();
        const { projects, database } = await openRepositories(services);
        const project = createProjectDocument({ plans: [createPlanDocument(INITIAL_CONTENT)] });
        await projects.createProject(project);
        const session = new ProjectSession(project, database, services.fileStore);
        const driver = await runScenario(value, session);
        await session.save();

        const stored = await (await openRepositories(services)).projects.loadProject('project-1');

        expect(sortById(stored!.plans[0])).toEqual(sortById(driver.getDocument()));
      }),
      { numRuns: 20 },
    ));

  it('every camera and route satisfies its schema', () =>
    fc.assert(
      fc.asyncProperty(scenario, async (value) => {
        const { cameras, routes } = (await runScenario(value)).getDocument();

        expect(cameraSchema.array().parse(cameras)).toEqual(cameras);
        expect(cableRouteSchema.array().parse(routes)).toEqual(routes);
      }),
    ));

  it('every assigned route end lies on its camera or head-end', () =>
    fc.assert(
      fc.asyncProperty(scenario, async (value) => {
        const document = (await runScenario(value)).getDocument();

        const detachedRoutes = document.routes.filter(
          (route) =>
            (route.cameraId && !isEndAttached(document, route, 'start')) ||
            (route.headEndId && !isEndAttached(document, route, 'end')),
        );

        expect(detachedRoutes).toEqual([]);
      }),
    ));
});
