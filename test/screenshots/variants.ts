import { DEVICES, type BrowserApp } from '../browser/BrowserApp';

export interface Variant {
  readonly name: string;
  readonly device: keyof typeof DEVICES;
  readonly colorScheme: 'light' | 'dark';
  readonly fontScale?: number;
}

/** A scenario's steps run in this variant, unless it names its devices. */
export const BASE_VARIANT: Variant = { name: 'phone-light', device: 'phone', colorScheme: 'light' };

export const VARIANTS: readonly Variant[] = [
  BASE_VARIANT,
  { name: 'phone-dark', device: 'phone', colorScheme: 'dark' },
  { name: 'small-dark', device: 'smallPhone', colorScheme: 'dark' },
  { name: 'small-light', device: 'smallPhone', colorScheme: 'light' },
  { name: 'large-text', device: 'smallPhone', colorScheme: 'light', fontScale: 2 },
  { name: 'landscape-light', device: 'landscape', colorScheme: 'light' },
  { name: 'landscape-dark', device: 'landscape', colorScheme: 'dark' },
  { name: 'tablet-dark', device: 'tablet', colorScheme: 'dark' },
  { name: 'tablet-light', device: 'tablet', colorScheme: 'light' },
];

/** Layout, measurement and the render that follows it each take a frame. */
const SETTLE_FRAME_COUNT = 6;

/** Changes the window, theme and text size of the running app, which keeps its state. */
export async function applyVariant({ page, session }: BrowserApp, variant: Variant) {
  const { insets, ...viewport } = DEVICES[variant.device];
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  });
  await page.setViewportSize(viewport);
  await page.evaluate(
    async ([fontScale, frameCount]) => {
      const url = new URL(location.href);
      if (Number(url.searchParams.get('fontScale') ?? 1) !== fontScale) {
        url.searchParams.set('fontScale', String(fontScale));
        history.replaceState(null, '', url);
        visualViewport!.dispatchEvent(new Event('resize'));
      }
      // The safe-area library learns of new insets from a CSS transition.
      await Promise.allSettled(
        document
          .getAnimations()
          .filter((animation) => animation instanceof CSSTransition)
          .map(({ finished }) => finished),
      );
      for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
    },
    [variant.fontScale ?? 1, SETTLE_FRAME_COUNT],
  );
}
