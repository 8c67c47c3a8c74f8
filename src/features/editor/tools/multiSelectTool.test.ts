import { createEditorDriver } from '../../../../test/support/drivers/editorDriver';
import {
  createCamera,
  createLabel,
  createPlan,
  createRectangle,
  createRoute,
} from '../../../../test/support/data/factories';
import { multiSelectTool } from './multiSelectTool';

const inside = createCamera({ x: 100, y: 100 });
const outside = createCamera({ x: 600, y: 100 });
const [lassoStart, ...lassoPoints] = createRectangle();

const createDriver = (content = {}) =>
  createEditorDriver({ cameras: [inside, outside], ...content }, { tool: multiSelectTool });

it('adds each tapped entity to the selection', () => {
  const driver = createDriver();

  driver.tap(inside, outside);

  expect(driver.getSelectedIds()).toEqual([inside.id, outside.id]);
});

it('removes a selected entity that is tapped again', () => {
  const driver = createDriver();

  driver.tap(inside, outside, inside);

  expect(driver.getSelectedIds()).toEqual([outside.id]);
});

it('selects only what lies wholly inside the lasso', () => {
  const driver = createDriver({ routes: [createRoute({ points: [inside, outside] })] });

  driver.drag(lassoStart, ...lassoPoints);

  expect(driver.getSelectedIds()).toEqual([inside.id]);
});

it('leaves a locked layer out of the lasso', () => {
  const label = createLabel({ x: 200, y: 200 });
  const layerLocks = { ...createPlan().layerLocks, cameras: true };
  const driver = createDriver({ labels: [label], plan: { layerLocks } });

  driver.drag(lassoStart, ...lassoPoints);

  expect(driver.getSelectedIds()).toEqual([label.id]);
});
