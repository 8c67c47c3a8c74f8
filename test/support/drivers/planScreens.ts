import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { Point } from '../../../src/core/geometry/point';
import type { PlanDocument } from '../../../src/core/model/planDocument';
import { findCanvas } from './canvasDriver';
import { createPlanDocument, createProjectDocument } from '../data/factories';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  type RenderAppOptions,
} from './renderApp';
import { loadSkia } from '../services/skia';

type TestApp = Awaited<ReturnType<typeof renderApp>>;

export const PDF_FILE = { name: 'Floors.pdf', bytes: Buffer.from('%PDF-1.7\n') };

export async function openProject({
  plans = [],
  ...options
}: RenderAppOptions & { plans?: PlanDocument[] } = {}) {
  const project = createProjectDocument({ project: { name: 'Depot' }, plans });
  const app = await renderApp({ projects: [project], skia: await loadSkia(), ...options });
  await pressButton(/^Depot/);
  return app;
}

export async function openAddPlan(options: Parameters<typeof openProject>[0] = {}) {
  const app = await openProject(options);
  await pressButton('Add plan');
  return app;
}

export async function choosePlanFile(app: TestApp, file: { name: string; bytes: Uint8Array }) {
  app.services.documentPicker.enqueue(file);
  await pressButton(/^PDF or image file/);
}

/** Swipes up or down on a slider, as a screen reader does. */
export async function adjustSlider(name: string, actionName: 'increment' | 'decrement') {
  const slider = await screen.findByRole('slider', { name });
  await fireEventAsync(slider, 'accessibilityAction', { nativeEvent: { actionName } });
}

export function waitForCalibration() {
  return screen.findByRole('heading', { name: 'Calibrate scale' });
}

export function createPlans(planCount: number) {
  return Array.from({ length: planCount }, (_, order) =>
    createPlanDocument({ plan: { id: `plan-${order}`, order } }),
  );
}

export async function loadPlans(app: TestApp) {
  return (await app.loadStoredProject()).plans;
}

export async function choosePlanAction(planName: string, label: string) {
  await pressButton(`Actions for ${planName}`);
  await pressControl('menuitem', label);
}

/** Taps both ends of a length on the calibration canvas, and types its real length. */
export async function enterKnownLength(start: Point, end: Point, lengthText: string) {
  const canvas = await findCanvas();
  await canvas.tap(start);
  await canvas.tap(end);
  await fillField('Real length', lengthText);
}

/** Leaves the calibration screen with the button `label`, and returns the first stored plan. */
export async function submitScale(app: TestApp, label = 'Set scale') {
  await pressButton(label);
  // A progress or error dialog only hides the heading.
  await waitFor(() =>
    expect(screen.queryByText('Calibrate scale', { includeHiddenElements: true })).toBeNull(),
  );
  return (await loadPlans(app))[0];
}
