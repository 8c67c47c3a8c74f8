import { createEditorDriver } from '../../../../test/support/drivers/editorDriver';
import { getToolState } from '../store/editorState';
import { measureTool } from './measureTool';

const START = { x: 103, y: 107 };
const END = { x: 311, y: 107 };

it('measures between two points without snapping them to the grid', () => {
  const driver = createEditorDriver({}, { tool: measureTool });

  driver.drag(START, END);

  expect(getToolState(driver.editor.getState(), measureTool).points).toEqual([START, END]);
});

it('starts a new measurement with the third tap', () => {
  const driver = createEditorDriver({}, { tool: measureTool });

  driver.tap(START, END, START);

  expect(getToolState(driver.editor.getState(), measureTool).points).toEqual([START]);
});
