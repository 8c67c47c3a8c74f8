import type { Tool } from './tool';

/** Leaves the plan in view, and only pans it, while the background fade is adjusted. */
export const fadeTool: Tool<null> = {
  initialState: null,
  shouldPan: () => true,
  handleEvent: (state) => ({ state }),
  getHint: () => 'Fade the drawing until the cones stand out',
};
