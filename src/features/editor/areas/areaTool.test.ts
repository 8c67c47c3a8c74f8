import { createEditorDriver } from '../../../../test/support/drivers/editorDriver';
import {
  createArea,
  createCamera,
  createCameraSpecification,
  createLabel,
  createRectangle,
  createWall,
} from '../../../../test/support/data/factories';
import { cameraSchema } from '../../../core/model/camera';
import { createProposal } from '../coverage/proposal';
import { getToolState } from '../store/editorState';
import { acceptProposal, setAreaMode, setAreaPhase } from './areaCommands';
import { areaTool } from './areaTool';

const room = createRectangle();
const [topLeft, topRight, bottomRight, bottomLeft] = room;
const walls = [createWall({ points: [...room, topLeft] })];
const INSIDE = { x: 100, y: 100 };

function createDriver(mode, content = {}) {
  const driver = createEditorDriver(content, { tool: areaTool });
  setAreaMode(driver.editor, mode);
  return { ...driver, getState: () => getToolState(driver.editor.getState(), areaTool) };
}

describe('room', () => {
  it('takes the outline of the tapped room, at the cone level of the plan', () => {
    const driver = createDriver('room', { walls, plan: { coneLevel: 'O' } });

    driver.tap(INSIDE);

    expect(driver.getDocument().areas).toMatchObject([
      { name: 'Area 1', requiredLevel: 'O', points: room },
    ]);
  });

  it('names the area after a label inside it', () => {
    const driver = createDriver('room', {
      walls,
      labels: [createLabel({ text: 'Stockroom', x: 300, y: 300 })],
    });

    driver.tap(INSIDE);

    expect(driver.getDocument().areas[0].name).toBe('Stockroom');
  });

  it('selects an existing area instead of adding it again', () => {
    const area = createArea();
    const driver = createDriver('room', { walls, areas: [area] });

    driver.tap(INSIDE);

    expect(driver.getSelectedIds()).toEqual([area.id]);
  });

  it('switches to drawing where no walls enclose the tap', () => {
    const driver = createDriver('room');

    driver.tap(INSIDE);

    expect([driver.getState().mode, ...driver.feedback.notices]).toEqual([
      'draw',
      expect.stringMatching(/No walls/),
    ]);
  });

  it('inspects instead while the areas layer is locked', () => {
    const driver = createDriver('room', { walls, plan: { layerLocks: { areas: true } } });

    driver.tap(INSIDE);

    expect(driver.getState()).toMatchObject({ phase: 'inspection', point: INSIDE });
  });
});

describe('draw', () => {
  it('closes the outline on a tap at its first point', () => {
    const driver = createDriver('draw');

    driver.tap(...room, topLeft);

    expect(driver.getDocument().areas).toMatchObject([{ points: room }]);
  });

  it('draws a rectangle from one drag', () => {
    const driver = createDriver('draw');

    driver.drag(topLeft, bottomRight);

    expect(driver.getDocument().areas).toMatchObject([{ points: room }]);
  });

  it('refuses an outline that crosses itself, and keeps the sketch', () => {
    const driver = createDriver('draw');

    driver.tap(topLeft, bottomRight, topRight, bottomLeft, topLeft);

    expect([driver.getState().sketch.points.length, ...driver.feedback.notices]).toEqual([
      4,
      expect.stringMatching(/crosses itself/),
    ]);
  });

  it('refuses a corner that is dragged across the outline', () => {
    const driver = createDriver('draw');
    driver.drag(topLeft, bottomRight);

    driver.drag(topLeft, { x: 600, y: 200 });

    expect(driver.getDocument().areas[0].points).toEqual(room);
  });

  it('stays in its mode when the sketch is cancelled', () => {
    const driver = createDriver('draw');
    driver.tap(topLeft);

    driver.editor.discardToolProgress();

    expect(driver.getState()).toEqual({ mode: 'draw', phase: 'idle' });
  });
});

describe('proposal', () => {
  async function createDriverWithProposal() {
    const cameras = [createCamera({ x: 900, y: 700 })];
    const driver = createDriver('room', { walls, cameras });
    driver.tap(INSIDE);
    const proposal = await createProposal(driver.editor.getContext(), {
      areas: driver.getDocument().areas,
      specification: createCameraSpecification(),
      minCoverageFraction: 0.95,
    });
    setAreaPhase(driver.editor, { phase: 'proposal', proposal, isBeforeShown: false });
    return { ...driver, listLabels: () => driver.getDocument().cameras.map(({ label }) => label) };
  }

  it('adds nothing before it is accepted', async () => {
    const driver = await createDriverWithProposal();

    expect(driver.listLabels()).toEqual(['C01']);
  });

  it('adds valid cameras with the next labels', async () => {
    const driver = await createDriverWithProposal();

    acceptProposal(driver.editor);

    const [, first, second] = driver
      .getDocument()
      .cameras.map((camera) => cameraSchema.parse(camera));
    expect([first.label, second.label]).toEqual(['C02', 'C03']);
  });

  it('is undone in one step', async () => {
    const driver = await createDriverWithProposal();
    acceptProposal(driver.editor);

    driver.editor.undo();

    expect(driver.listLabels()).toEqual(['C01']);
  });

  it('lapses when an undo changes the plan', async () => {
    const driver = await createDriverWithProposal();

    driver.editor.undo();
    acceptProposal(driver.editor);

    expect(driver.listLabels()).toEqual(['C01']);
  });
});
