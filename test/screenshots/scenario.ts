import type { SwitchName } from '../../dev/switches';
import type { BrowserApp, BrowserAppOptions } from '../browser/BrowserApp';
import type { Variant } from './variants';

export type Step = (app: BrowserApp) => Promise<unknown>;

export interface Scenario {
  readonly name: string;
  readonly options?: BrowserAppOptions;
  /** The names are too long on purpose, so an ellipsis is no violation. */
  readonly isOverfull?: boolean;
  /** Limits the scenario to these devices. Its steps run on the first. */
  readonly devices?: readonly Variant['device'][];
  /** The steps that lead to each state from the one before it. Each state is captured. */
  readonly states: Readonly<Record<string, readonly Step[]>>;
}

type Name = string | RegExp;
type ChosenFile = Parameters<BrowserApp['chooseFile']>[1];

/** Longer than the animation of a sheet, a dialog or the canvas. */
const ANIMATION_TIMEOUT_MS = 400;
/** The shortest delay that `keepToasts` treats as a toast's timeout. */
const MIN_TOAST_DURATION_MS = 3000;

export async function runSteps(app: BrowserApp, steps: readonly Step[]): Promise<void> {
  for (const runStep of steps) await runStep(app);
  await app.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

export function tapButton(name: Name): Step {
  return (app) => app.tap(name);
}

export function tapRadio(name: Name): Step {
  return (app) => app.tap(app.getByRole('radio', name).last());
}

export function tapMenuItem(name: Name): Step {
  return (app) => app.tap(app.getByRole('menuitem', name));
}

/** Taps a position in metres, on a plan that is `planWidthM` wide. */
export function tapPlan(x: number, y: number, planWidthM = 20): Step {
  return async (app) => app.tap(await app.convertPlanPoint({ x, y }, planWidthM));
}

export function fillField(label: Name, text: string): Step {
  return async (app) => {
    await app.fill(label, text);
    await app
      .getByRole('textbox', label)
      .last()
      .evaluate((input) => input.scrollIntoView({ block: 'center' }));
  };
}

export function enterSearchText(text: string): Step {
  return (app) =>
    app
      .getByRole('searchbox', /^Search/)
      .last()
      .fill(text);
}

export function chooseFile(buttonName: Name, createFile: () => Promise<ChosenFile>): Step {
  return async (app) => app.chooseFile(buttonName, await createFile());
}

/** Opens a file as another app would. */
export function dropFile(createFile: () => Promise<{ name: string; buffer: Buffer }>): Step {
  return async ({ page }) => {
    const { name, buffer } = await createFile();
    await page.evaluate(
      ([fileName, bytes]) => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([new Uint8Array(bytes)], fileName));
        window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
      },
      [name, [...buffer]] as const,
    );
  };
}

/** Restarts the app without waiting for its first screen. */
export function restartApp(): Step {
  return ({ page }) => page.reload();
}

export function scrollTo(text: Name): Step {
  return ({ page }) =>
    page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

export function waitForText(text: Name): Step {
  return (app) => app.waitForText(text);
}

export function waitForProgress(name: Name): Step {
  return (app) => app.getByRole('progressbar', name).waitFor();
}

export function setSwitch(name: SwitchName, isOn = true): Step {
  return (app) => app.setSwitch(name, isOn);
}

/** Stops toasts from timing out, so that one is still there for the last variant. */
export function keepToasts(): Step {
  return ({ page }) =>
    page.evaluate((minDurationMs) => {
      const scheduleTimeout = window.setTimeout;
      window.setTimeout = (callback, delayMs = 0) =>
        delayMs >= minDurationMs ? 0 : scheduleTimeout(callback, delayMs);
    }, MIN_TOAST_DURATION_MS);
}
