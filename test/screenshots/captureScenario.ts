import { withBrowserApp, type BrowserApp } from '../browser/BrowserApp';
import { auditAccessibility, auditLayout, installAudits } from './audit';
import type { Violation } from './layoutAudit';
import { runSteps, type Scenario } from './scenario';
import { applyVariant, BASE_VARIANT, type Variant } from './variants';

export const OUTPUT_DIRECTORY = 'output/screenshots';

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

/** Reaches each state once, and calls `onCapture` for each of its variants. */
export async function captureScenario(
  { name, options = {}, devices, isOverfull, states }: Scenario,
  requestedVariants: readonly Variant[],
  onCapture: (capture: Capture) => void,
): Promise<void> {
  const variants = requestedVariants.filter(({ device }) => devices?.includes(device) ?? true);
  if (variants.length === 0) return;
  const stepVariant = { ...BASE_VARIANT, device: devices?.[0] ?? BASE_VARIANT.device };

  await withBrowserApp(options, async (app) => {
    for (const [state, steps] of Object.entries(states)) {
      await applyVariant(app, stepVariant);
      await runSteps(app, steps).catch((error) => {
        throw new Error(`State "${state}" was not reached: ${error}`);
      });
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
