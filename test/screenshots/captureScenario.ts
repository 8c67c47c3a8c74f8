import { withBrowserApp, type BrowserApp } from '../browser/BrowserApp';
import { auditAccessibility, auditLayout, installAudits } from './audit';
import type { Violation } from './layoutAudit';
import type { Scenario } from './scenario';
import { applyVariant, BASE_VARIANT, type Variant } from './variants';

export const OUTPUT_DIRECTORY = 'output/screenshots';

/** Longer than the animation of a sheet, a dialog or the canvas. */
const ANIMATION_TIMEOUT_MS = 400;
const ELLIPSIS_RULES = ['truncated-text', 'broken-word'];

export interface Capture {
  readonly stateName: string;
  readonly variant: Variant;
  readonly path: string;
  readonly violations: readonly Violation[];
}

async function captureState(app: BrowserApp, stateName: string, variant: Variant) {
  const path = `${OUTPUT_DIRECTORY}/${variant.name}/${stateName}.png`;
  await applyVariant(app, variant);
  await app.page.screenshot({ path });
  await installAudits(app.page);
  const violations = await auditLayout(app.page);
  if (variant.device === 'phone') violations.push(...(await auditAccessibility(app.page)));
  return { stateName, variant, path, violations };
}

/** Reaches each state once, and calls `onCapture` for each of its `variants`. */
export function captureScenario(
  { name, options = {}, isOverfull, states }: Scenario,
  variants: readonly Variant[],
  onCapture: (capture: Capture) => void,
): Promise<void> {
  return withBrowserApp(options, async (app) => {
    for (const [state, steps] of Object.entries(states)) {
      await applyVariant(app, BASE_VARIANT);
      for (const runStep of steps) await runStep(app);
      await app.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      for (const variant of variants) {
        const capture = await captureState(app, `${name}.${state}`, variant);
        const violations = capture.violations.filter(
          ({ rule }) => !(isOverfull && ELLIPSIS_RULES.includes(rule)),
        );
        onCapture({ ...capture, violations });
      }
    }
  });
}
