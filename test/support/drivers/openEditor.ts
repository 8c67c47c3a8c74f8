import { findCanvas } from './canvasDriver';
import { createPlanDocument, createProjectDocument } from '../data/factories';
import { pressButton, renderApp, type RenderAppOptions } from './renderApp';

/** Goes from the project list to the editor of the factories' default project and plan. */
export async function navigateToEditor() {
  await pressButton(/^Corner shop/);
  await pressButton(/^Ground floor/);
  return findCanvas();
}

/** Launches the app with one plan, and opens that plan in the editor. */
export async function openEditor(
  content: Parameters<typeof createPlanDocument>[0] = {},
  options: RenderAppOptions = {},
) {
  const projects = [createProjectDocument({ plans: [createPlanDocument(content)] })];
  const app = await renderApp({ projects, ...options });
  const canvas = await navigateToEditor();
  return { app, canvas, loadStoredPlan: async () => (await app.loadStoredProject())!.plans[0] };
}
