import { readFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import type { Page } from 'playwright-core';
import type { Violation } from './layoutAudit';

declare const axe: typeof import('axe-core');
declare const layoutAudit: typeof import('./layoutAudit');

/** The rules that also hold on a phone. VoiceOver cannot reach a control inside another. */
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'role-img-alt',
  'nested-interactive',
];

const AXE_SOURCE = readFileSync('node_modules/axe-core/axe.min.js', 'utf8');
const LAYOUT_AUDIT_SOURCE = buildSync({
  entryPoints: ['test/screenshots/layoutAudit.ts'],
  bundle: true,
  globalName: 'layoutAudit',
  write: false,
}).outputFiles[0].text;

export async function installAudits(page: Page): Promise<void> {
  if (await page.evaluate(() => 'layoutAudit' in window)) return;
  await page.addScriptTag({ content: AXE_SOURCE });
  await page.addScriptTag({ content: LAYOUT_AUDIT_SOURCE });
}

/** Target sizes, roles, and text that does not fit. */
export function auditLayout(page: Page): Promise<Violation[]> {
  return page.evaluate(() => layoutAudit.auditLayout());
}

/** Contrast and accessible names, which do not depend on the window's size. */
export function auditAccessibility(page: Page): Promise<Violation[]> {
  return page.evaluate(async (rules) => {
    const { violations } = await axe.run(
      { include: [layoutAudit.getTopLayer()], exclude: ['[aria-hidden="true"]'] },
      { runOnly: rules, resultTypes: ['violations'], elementRef: true, selectors: false },
    );
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ element, any: [check] }) => ({
        rule: id,
        description: `"${element!.textContent.slice(0, 50)}" ${check?.data?.contrastRatio ?? ''}`,
      })),
    );
  }, AXE_RULES);
}
