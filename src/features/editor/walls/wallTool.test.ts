import { createEditorDriver } from '../../../../test/support/drivers/editorDriver';
import { createRectangle, createWall } from '../../../../test/support/data/factories';
import { cameraTool } from '../tools/cameraTool';
import { EMPTY_SKETCH } from '../tools/polylineSketch';
import { wallTool } from './wallTool';

const IMAGE_PLAN = { source: 'image', imageUri: 'plans/ground.jpg' };
const toPoint = ([x, y]) => ({ x, y });
const createWallThrough = (...coordinates) => createWall({ points: coordinates.map(toPoint) });

function createRoomWall(x = 0) {
  const ring = createRectangle({ x });
  return createWall({ points: [...ring, ring[0]] });
}

function createDriver(mode, content = {}) {
  const driver = createEditorDriver(content, { tool: wallTool });
  driver.editor.updateTool(wallTool, () => ({ state: { mode, sketch: EMPTY_SKETCH } }));
  const round = (value) => Math.round(value * 100) / 100;
  return {
    ...driver,
    tapAt: (...coordinates) => driver.tap(...coordinates.map(toPoint)),
    listWalls: () =>
      driver
        .getDocument()
        .walls.map(({ points }) => points.map(({ x, y }) => [round(x), round(y)]).join(' ')),
  };
}

describe('line', () => {
  it('adds a wall through the tapped points on a double tap', () => {
    const driver = createDriver('line');

    driver.tapAt([101, 99], [302, 104]);
    driver.doubleTap({ x: 403, y: 259 });

    expect(driver.listWalls()).toEqual(['100,100 300,100 400,260']);
  });

  it('closes the wall on a tap at its first point', () => {
    const driver = createDriver('line');

    driver.tapAt([100, 100], [300, 100], [300, 300], [104, 97]);

    expect(driver.listWalls()).toEqual(['100,100 300,100 300,300 100,100']);
  });

  it('squares a room traced on an image', () => {
    const driver = createDriver('line', { plan: IMAGE_PLAN });

    driver.tapAt([103, 107], [311, 113], [304, 255], [109, 251], [103, 107]);

    expect(driver.listWalls()).toEqual(['103,107 311,107 311,255 103,255 103,107']);
  });

  it('turns at a right angle to a slanted segment', () => {
    const driver = createDriver('line', { plan: IMAGE_PLAN });

    driver.tapAt([0, 0], [100, 100]);
    driver.doubleTap({ x: 203, y: 3 });

    expect(driver.listWalls()).toEqual(['0,0 100,100 200,0']);
  });

  it('ends a square segment exactly on an existing wall', () => {
    const driver = createDriver('line', { plan: IMAGE_PLAN, walls: [createRoomWall()] });

    driver.tapAt([153, 5]);
    driver.doubleTap({ x: 158, y: 393 });

    expect(driver.listWalls()[1]).toBe('153,0 153,400');
  });

  it('adds nothing for a single point', () => {
    const driver = createDriver('line');

    driver.doubleTap({ x: 100, y: 100 });

    expect(driver.listWalls()).toEqual([]);
  });

  it('adds nothing while the walls layer is locked', () => {
    const driver = createDriver('line', { plan: { layerLocks: { walls: true } } });

    driver.tapAt([100, 100], [300, 100], [300, 300], [100, 100]);

    expect(driver.listWalls()).toEqual([]);
  });
});

describe('rectangle', () => {
  it('adds a closed wall from one drag', () => {
    const driver = createDriver('rectangle');

    driver.drag({ x: 301, y: 199 }, { x: 102, y: 98 });

    expect(driver.listWalls()).toEqual(['100,100 300,100 300,200 100,200 100,100']);
  });

  it('adds the same wall from two taps', () => {
    const driver = createDriver('rectangle');

    driver.tapAt([100, 100], [300, 200]);

    expect(driver.listWalls()).toEqual(['100,100 300,100 300,200 100,200 100,100']);
  });

  it('explains a drag that has no height', () => {
    const driver = createDriver('rectangle');

    driver.drag({ x: 100, y: 100 }, { x: 300, y: 102 });

    expect(driver.feedback.notices).toEqual([expect.stringMatching(/opposite corner/)]);
  });

  it('forgets the first corner when a pinch cancels the drag', () => {
    const driver = createDriver('rectangle');
    driver.press({ x: 100, y: 100 });
    driver.moveTo({ x: 200, y: 200 });

    driver.cancel();
    driver.tapAt([300, 300]);

    expect(driver.listWalls()).toEqual([]);
  });
});

describe('door', () => {
  const wall = createWallThrough([0, 0], [400, 0]);

  it('cuts 0.9 m around a tap', () => {
    const driver = createDriver('door', { walls: [wall] });

    driver.tapAt([200, 8]);

    expect(driver.listWalls()).toEqual(['0,0 182,0', '218,0 400,0']);
  });

  it('keeps the full width at the end of a wall', () => {
    const driver = createDriver('door', { walls: [wall] });

    driver.tapAt([5, 0]);

    expect(driver.listWalls()).toEqual(['36,0 400,0']);
  });

  it('cuts the dragged width', () => {
    const driver = createDriver('door', { walls: [wall] });

    driver.drag({ x: 300, y: 5 }, { x: 100, y: 30 });

    expect(driver.listWalls()).toEqual(['0,0 100,0', '300,0 400,0']);
  });

  it('leaves a closed wall in one piece', () => {
    const driver = createDriver('door', { walls: [createRoomWall()] });

    driver.tapAt([400, 200]);

    expect(driver.listWalls()).toEqual(['400,218 400,400 0,400 0,0 400,0 400,182']);
  });

  it('cuts both rooms where they share a wall', () => {
    const driver = createDriver('door', { walls: [createRoomWall(), createRoomWall(400)] });

    driver.tapAt([400, 200]);

    expect(driver.listWalls()[1]).toBe('400,182 400,0 800,0 800,400 400,400 400,218');
  });

  it('leaves a wall that crosses the gap whole', () => {
    const driver = createDriver('door', {
      walls: [wall, createWallThrough([210, -50], [210, 50])],
    });

    driver.tapAt([200, 0]);

    expect(driver.listWalls()[2]).toBe('210,-50 210,50');
  });

  it('is undone in one step', () => {
    const driver = createDriver('door', { walls: [wall] });
    driver.tapAt([200, 0]);

    driver.editor.undo();

    expect(driver.listWalls()).toEqual(['0,0 400,0']);
  });
});

describe('camera snapping', () => {
  it.each([
    ['a wall', { x: 207, y: 392 }, 207, 396, 0],
    ['a corner', { x: 393, y: 9 }, 396, 4, 225],
  ])('mounts a tapped camera on %s, facing the room', (_, point, x, y, bearingDeg) => {
    const driver = createEditorDriver({ walls: [createRoomWall()] }, { tool: cameraTool });

    driver.tap(point);

    expect(driver.getDocument().cameras).toMatchObject([
      { x: expect.closeTo(x), y: expect.closeTo(y), bearingDeg },
    ]);
  });
});
