// Runs in the page. audit.ts bundles and injects it.
import { MIN_TOUCH_SIZE_DP } from '../../src/core/ui/tokens';

export interface Violation {
  readonly rule: string;
  readonly description: string;
}

const TOLERANCE_PX = 1;
const CONTROL_SELECTOR =
  'input, textarea, button, [tabindex="0"], [role="slider"], [role="switch"], [role="radio"]';
/** A plan is cut off by its canvas on purpose. */
const IGNORED_SELECTOR = '[aria-hidden="true"], svg, [data-testid="plan-sheet"]';

/** The topmost sheet, or else the whole app. */
export function getTopLayer(): Element {
  return [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
}

function isAudited(element: Element): boolean {
  return (
    !element.closest(IGNORED_SELECTOR) &&
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true })
  );
}

function describeElement(element: Element): string {
  return `"${(element.getAttribute('aria-label') ?? element.textContent).slice(0, 50)}"`;
}

function* auditControl(control: Element): Generator<Violation> {
  const name = describeElement(control);
  if (!control.matches('[role], input, textarea, button')) {
    yield { rule: 'missing-role', description: name };
  }
  const { width, height } = control.getBoundingClientRect();
  const isInsideControl = !!control.parentElement?.closest('[role="switch"], [tabindex="-1"]');
  if (!isInsideControl && Math.min(width, height) < MIN_TOUCH_SIZE_DP - TOLERANCE_PX) {
    yield { rule: 'small-target', description: `${name} is ${width | 0} × ${height | 0}` };
  }
}

/** True when the window or an ancestor cuts `rect` off, along an axis that does not scroll. */
function isClipped(rect: DOMRect, element: Element): boolean {
  const axes = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;
  return axes.some(({ overflow, start, end }) => {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const behaviour = getComputedStyle(parent)[overflow];
      if (behaviour === 'visible') continue;
      if (behaviour !== 'hidden') return false;
      const bounds =
        parent === document.body
          ? new DOMRect(0, 0, innerWidth, innerHeight)
          : parent.getBoundingClientRect();
      if (rect[start] < bounds[start] - TOLERANCE_PX) return true;
      if (rect[end] > bounds[end] + TOLERANCE_PX) return true;
    }
    return false;
  });
}

/** True when `element` is wider than a box that holds it, and so runs under its neighbour. */
function isOverflowing(element: Element): boolean {
  const { right } = element.getBoundingClientRect();
  for (let child = element; child.parentElement; child = child.parentElement) {
    const { position, marginRight } = getComputedStyle(child);
    const parent = child.parentElement;
    if (position === 'absolute' || parseFloat(marginRight) < 0) return false;
    if (getComputedStyle(parent).overflowX !== 'visible') return false;
    const bounds = parent.getBoundingClientRect();
    if (bounds.width > 0 && right > bounds.right + TOLERANCE_PX) return true;
  }
  return false;
}

function hasBrokenWord(element: Element): boolean {
  const range = document.createRange();
  return [...element.childNodes].some(
    (node) =>
      node instanceof Text &&
      [...node.data.matchAll(/[\p{L}\d]{2,}/gu)].some(({ index, 0: word }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1;
      }),
  );
}

function* auditText(text: Element): Generator<Violation> {
  const description = describeElement(text);
  const isTruncated =
    text.scrollWidth > text.clientWidth + TOLERANCE_PX ||
    (getComputedStyle(text).webkitLineClamp !== 'none' &&
      text.scrollHeight > text.clientHeight * 1.2);
  if (isClipped(text.getBoundingClientRect(), text)) yield { rule: 'clipped-text', description };
  else if (isOverflowing(text)) yield { rule: 'overflowing-text', description };
  else if (isTruncated) yield { rule: 'truncated-text', description };
  else if (hasBrokenWord(text)) yield { rule: 'broken-word', description };
}

export function auditLayout(): Violation[] {
  const selectElements = (selector: string) =>
    [...getTopLayer().querySelectorAll(selector)].filter(isAudited);
  return [
    ...selectElements(CONTROL_SELECTOR).flatMap((control) => [...auditControl(control)]),
    ...selectElements('[dir="auto"]:not(textarea)').flatMap((text) => [...auditText(text)]),
  ];
}
