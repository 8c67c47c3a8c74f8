import { createEditorDriver } from '../../../../test/support/drivers/editorDriver';
import {
  createCamera,
  createHeadEnd,
  createLabel,
  createRoute,
} from '../../../../test/support/data/factories';
import { collectIds } from '../../../core/collections/collectIds';
import { LIMITS } from '../../../core/model/limits';
import { updatePlanDocument } from '../../../core/model/projectDocument';
import { updateEntity } from '../document/edits';
import { cameraTool } from '../tools/cameraTool';
import { selectTool } from '../tools/selectTool';

type Driver = ReturnType<typeof createEditorDriver>;

const POSITION = { x: 100, y: 100 };

function editOnAnotherScreen(
  { session }: Driver,
  transform: Parameters<typeof updatePlanDocument>[2],
) {
  session.update((project) => updatePlanDocument(project, 'plan-1', transform));
}

function createCabledCameras(cameraCount: number, routeCount: number) {
  const cameras = Array.from({ length: cameraCount }, (_, index) =>
    createCamera({ x: index * 100 }),
  );
  const routes = Array.from({ length: routeCount }, (_, index) =>
    createRoute({ cameraId: cameras[index % cameraCount].id }),
  );
  return { cameras, routes };
}

describe('history', () => {
  it('leaves one camera after 101 placements and every possible undo', () => {
    const driver = createEditorDriver({}, { tool: cameraTool });
    for (let index = 0; index < 101; index++) driver.tap({ x: index * 100, y: 0 });

    for (let index = 0; index < 101; index++) driver.editor.undo();

    expect(driver.getDocument().cameras).toHaveLength(1);
  });

  it('drops the redo entries when a new edit is made', () => {
    const driver = createEditorDriver({}, { tool: cameraTool });
    driver.tap(POSITION);
    driver.editor.undo();
    driver.tap({ x: 300, y: 300 });

    driver.editor.redo();

    expect(driver.getDocument().cameras).toMatchObject([{ x: 300, y: 300 }]);
  });

  it('keeps a calibration made after the undone edit', () => {
    const driver = createEditorDriver({}, { tool: cameraTool });
    driver.tap(POSITION);
    editOnAnotherScreen(driver, (document) => ({
      ...document,
      plan: { ...document.plan, pxPerMetre: 20 },
    }));

    driver.editor.undo();

    expect(driver.getDocument()).toMatchObject({ cameras: [], plan: { pxPerMetre: 20 } });
  });

  it('keeps a layer toggle made after the undone edit', () => {
    const driver = createEditorDriver({}, { tool: cameraTool });
    driver.tap(POSITION);
    driver.editor.updatePlan({ hiddenLayers: ['walls'] });

    driver.editor.undo();

    expect(driver.getDocument()).toMatchObject({ cameras: [], plan: { hiddenLayers: ['walls'] } });
  });

  it('does not bring back a photo whose file was deleted after the undone edit', () => {
    const camera = createCamera({ ...POSITION, photoUris: ['images/door.jpg'] });
    const driver = createEditorDriver({ cameras: [camera] });
    driver.drag(POSITION, { x: 200, y: 200 });
    editOnAnotherScreen(driver, (document) =>
      updateEntity(document, 'cameras', camera.id, { photoUris: [] }),
    );

    driver.editor.undo();

    expect(driver.getDocument().cameras).toMatchObject([{ ...POSITION, photoUris: [] }]);
  });

  it('is cleared when the plan gets another image', () => {
    const driver = createEditorDriver({}, { tool: cameraTool });
    driver.tap(POSITION);

    editOnAnotherScreen(driver, (document) => ({
      ...document,
      plan: { ...document.plan, imageUri: 'images/b.png' },
    }));

    expect(driver.editor.getState().history.past).toEqual([]);
  });

  it('deselects a camera whose placement is undone', () => {
    const driver = createEditorDriver({}, { tool: cameraTool });
    driver.tap(POSITION);

    driver.editor.undo();

    expect(driver.getSelectedIds()).toEqual([]);
  });
});

describe('deletion', () => {
  it('asks once about the 12 routes of 10 cameras', async () => {
    const content = createCabledCameras(10, 12);
    const driver = createEditorDriver(content, { routesAnswer: 'delete' });

    await driver.editor.deleteEntities(collectIds(content.cameras));

    expect(driver.feedback.questionCount).toBe(1);
    expect(driver.getDocument()).toMatchObject({ cameras: [], routes: [] });
  });

  it('restores 10 cameras and their 12 routes with one undo', async () => {
    const content = createCabledCameras(10, 12);
    const driver = createEditorDriver(content, { routesAnswer: 'delete' });
    await driver.editor.deleteEntities(collectIds(content.cameras));

    driver.editor.undo();

    expect(driver.getDocument()).toMatchObject(content);
  });

  it('leaves kept routes unassigned', async () => {
    const content = createCabledCameras(1, 1);
    const driver = createEditorDriver(content, { routesAnswer: 'keep' });

    await driver.editor.deleteEntities(collectIds(content.cameras));

    expect(driver.getDocument()).toMatchObject({ cameras: [], routes: [{ cameraId: null }] });
  });

  it('changes nothing when the question is cancelled', async () => {
    const content = createCabledCameras(1, 1);
    const driver = createEditorDriver(content);

    await driver.editor.deleteEntities(collectIds(content.cameras));

    expect(driver.getDocument()).toMatchObject(content);
  });

  it('keeps the routes without asking while their layer is locked', async () => {
    const content = createCabledCameras(1, 1);
    const driver = createEditorDriver(content, { routesAnswer: 'delete' });
    driver.editor.updatePlan({
      layerLocks: { ...driver.getDocument().plan.layerLocks, cables: true },
    });

    await driver.editor.deleteEntities(collectIds(content.cameras));

    expect(driver.getDocument()).toMatchObject({ cameras: [], routes: [{ cameraId: null }] });
  });

  it('unassigns the routes of a deleted head-end', async () => {
    const headEnd = createHeadEnd();
    const driver = createEditorDriver({
      headEnds: [headEnd],
      routes: [createRoute({ headEndId: headEnd.id })],
    });

    await driver.editor.deleteEntities(collectIds([headEnd]));

    expect(driver.getDocument().routes).toMatchObject([{ headEndId: null }]);
  });

  it('unlinks a riser from its deleted upstream head-end', async () => {
    const recorder = createHeadEnd();
    const riser = createHeadEnd({ kind: 'riser', upstreamHeadEndId: recorder.id });
    const driver = createEditorDriver({ headEnds: [recorder, riser] });

    await driver.editor.deleteEntities(collectIds([recorder]));

    expect(driver.getDocument().headEnds[0].upstreamHeadEndId).toBeUndefined();
  });
});

describe('a locked layer', () => {
  function lockCameras({ editor, getDocument }: Driver) {
    editor.updatePlan({ layerLocks: { ...getDocument().plan.layerLocks, cameras: true } });
  }

  it('is deselected while the other layers stay selected', () => {
    const [camera, label] = [createCamera(), createLabel()];
    const driver = createEditorDriver({ cameras: [camera], labels: [label] });
    driver.editor.selectEntities(collectIds([camera, label]));

    lockCameras(driver);

    expect(driver.getSelectedIds()).toEqual([label.id]);
  });

  it('cannot be moved', () => {
    const driver = createEditorDriver({ cameras: [createCamera(POSITION)] });
    lockCameras(driver);

    driver.drag(POSITION, { x: 300, y: 300 });

    expect(driver.getDocument().cameras).toMatchObject([POSITION]);
  });

  it('cannot be added to', () => {
    const driver = createEditorDriver();
    lockCameras(driver);
    driver.editor.activateTool(cameraTool);

    driver.tap(POSITION);

    expect(driver.getDocument().cameras).toEqual([]);
  });

  it('ends the tool that adds to it', () => {
    const driver = createEditorDriver({}, { tool: cameraTool });

    lockCameras(driver);

    expect(driver.editor.getState().tool).toBe(selectTool);
  });
});

it('refuses a camera past the limit of a project, and says why', () => {
  const cameras = Array.from({ length: LIMITS.cameraCount }, () => createCamera());
  const driver = createEditorDriver({ cameras }, { tool: cameraTool });

  driver.tap(POSITION);

  expect(driver.getDocument().cameras).toHaveLength(LIMITS.cameraCount);
  expect(driver.feedback.notices).toEqual([expect.stringContaining('10000 cameras')]);
});
