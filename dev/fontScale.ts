// Emulates the system text size, which react-native-web ignores.
import { Dimensions, type TextProps } from 'react-native';
import { getParameter } from './switches';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
const SCALED_ATTRIBUTE = 'data-scaled-text';

interface Fiber {
  readonly return: Fiber | null;
  readonly memoizedProps: TextProps | null;
}

function getFontScale(): number {
  return Number(getParameter('fontScale') ?? 1);
}

/** react-native-web leaves no trace of these two props in the DOM, so they are read from React. */
function getMaxFontScale(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: Fiber | null = entry?.[1] ?? null; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Multiplies font size and line height, and nothing else, as iOS does. */
function scaleTexts(): void {
  for (const element of document.querySelectorAll(`[${SCALED_ATTRIBUTE}]`)) {
    element.removeAttribute(SCALED_ATTRIBUTE);
  }
  const fontScale = getFontScale();
  if (fontScale === 1) return;

  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const multiply = (size: string) => (size === 'normal' ? size : `calc(${size} * ${scale})`);
    element.style.setProperty('--font-size', multiply(fontSize));
    element.style.setProperty('--line-height', multiply(lineHeight));
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

/** Applies the `fontScale` URL parameter now and on each resize. Call it before the app renders. */
export function installFontScale(): void {
  const observer = new MutationObserver(scaleTexts);
  function applyFontScale() {
    Dimensions.get('window').fontScale = getFontScale();
    if (getFontScale() === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
    scaleTexts();
  }
  Dimensions.addEventListener('change', applyFontScale);
  applyFontScale();
}
