import { readFile } from 'node:fs/promises';
import type { Browser, CDPSession, Locator, Page } from 'playwright-core';
import type { SeedData } from '../../dev/seedDatabase';
import { launchChromium } from '../../dev/server/launchChromium';
import type { SwitchName } from '../../dev/switches';
import type { Point } from '../../src/core/geometry/point';
import { TouchScreen, type TouchTarget } from './TouchScreen';

/** Printing a report starts a second Chromium, which is slow on a busy machine. */
const ACTION_TIMEOUT_MS = 90_000;
const LOCAL_URL = /^(data:|blob:|http:\/\/127\.0\.0\.1[:/])/;

export const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  smallPhone: { width: 360, height: 640, insets: { top: 24 } },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

export interface BrowserAppOptions extends SeedData {
  readonly device?: keyof typeof DEVICES;
  readonly colorScheme?: 'light' | 'dark';
  readonly locale?: string;
  /** Comma-separated keys of `SAMPLE_SETS`. */
  readonly samples?: string;
  readonly deviceScaleFactor?: number;
  readonly cpuSlowdown?: number;
  /** Runs in the page before the app loads. */
  readonly initScript?: () => void;
}

type Role = Parameters<Page['getByRole']>[0];
type ChosenFile = string | { name: string; mimeType: string; buffer: Buffer };

/** The preview in its own Chromium, with a touch screen and empty storage. */
export class BrowserApp {
  readonly touch: TouchScreen;
  /** Uncaught page errors and requests that would leave the machine. `close` throws them. */
  readonly problems: string[] = [];
  readonly consoleErrors: string[] = [];

  private constructor(
    private readonly browser: Browser,
    readonly page: Page,
    readonly session: CDPSession,
  ) {
    this.touch = new TouchScreen(page, session);
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', (error) => this.problems.push(error.stack || error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.consoleErrors.push(message.text());
    });
  }

  static async open(options: BrowserAppOptions = {}): Promise<BrowserApp> {
    const { insets, ...viewport } = DEVICES[options.device ?? 'phone'];
    const browser = await launchChromium();
    const page = await browser.newPage({
      viewport,
      hasTouch: true,
      isMobile: true,
      deviceScaleFactor: options.deviceScaleFactor ?? 1,
      colorScheme: options.colorScheme ?? 'light',
      locale: options.locale ?? 'en-GB',
    });
    const app = new BrowserApp(browser, page, await page.context().newCDPSession(page));
    try {
      await app.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await app.blockRemoteRequests();
      if (options.initScript) await page.addInitScript(options.initScript);
      await app.load(options);
    } catch (error) {
      await app.close();
      throw error;
    }
    return app;
  }

  /** The visible element with this role and exact accessible name. */
  getByRole(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** Taps a position, an element, or the topmost button with this accessible name. */
  tap(target: TouchTarget | string | RegExp): Promise<void> {
    const isName = typeof target === 'string' || 'source' in target;
    return this.touch.tap(isName ? this.getByRole('button', target).last() : target);
  }

  fill(label: string | RegExp, text: string): Promise<void> {
    return this.getByRole('textbox', label).last().fill(text);
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.getByText(text).waitFor();
  }

  /** The window position of a point in plan pixels, on a plan that is `planWidthPx` wide. */
  async convertPlanPoint({ x, y }: Point, planWidthPx: number): Promise<Point> {
    const sheet = this.page.getByTestId('plan-sheet').filter({ visible: true }).first();
    const box = (await sheet.boundingBox())!;
    const scale = box.width / planWidthPx;
    return { x: box.x + x * scale, y: box.y + y * scale };
  }

  /** Taps `target`, and answers the file chooser that it opens. */
  async chooseFile(target: Parameters<BrowserApp['tap']>[0], file: ChosenFile): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(target)]);
    await chooser.setFiles(file);
  }

  /** Taps `target`, and returns the file that the app then shares. */
  async captureSharedFile(target: Parameters<BrowserApp['tap']>[0]) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(target)]);
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
  }

  setSwitch(name: SwitchName, isOn: boolean): Promise<void> {
    return this.page.evaluate(
      (search) => history.replaceState(null, '', search),
      isOn ? `?${name}=1` : '?',
    );
  }

  async reload(): Promise<void> {
    await this.page.reload();
    await this.waitForFirstScreen();
  }

  async saveScreenshot(path: string): Promise<void> {
    // Animations of sheets and dialogs are shorter than this.
    await this.page.waitForTimeout(400);
    await this.page.screenshot({ path });
  }

  async close(): Promise<void> {
    await this.browser.close();
    if (this.problems.length > 0) throw new Error(this.problems.join('\n\n'));
  }

  private async blockRemoteRequests(): Promise<void> {
    await this.page.route(
      (url) => !LOCAL_URL.test(url.href),
      (route) => {
        this.problems.push(`Request to a remote URL: ${route.request().url()}`);
        return route.abort();
      },
    );
  }

  private async load({ projects, settings, samples, cpuSlowdown }: BrowserAppOptions) {
    const url = new URL(process.env.PREVIEW_URL!);
    if (samples) url.searchParams.set('samples', samples);
    if (projects || settings) {
      url.searchParams.set('seed', '1');
      await this.page.route(
        (requestUrl) => requestUrl.pathname === '/seed.json',
        (route) => route.fulfill({ json: { projects, settings } }),
      );
    }
    await this.page.goto(url.href);
    await this.waitForFirstScreen();
    await this.session.send('Emulation.setCPUThrottlingRate', { rate: cpuSlowdown ?? 1 });
  }

  private waitForFirstScreen(): Promise<void> {
    return this.page.getByRole('button').first().waitFor();
  }
}

/** Runs `runScenario` on a new app. A failure leaves a screenshot in output/failures. */
export async function withBrowserApp<Result>(
  options: BrowserAppOptions,
  runScenario: (app: BrowserApp) => Promise<Result>,
): Promise<Result> {
  const app = await BrowserApp.open(options);
  try {
    return await runScenario(app);
  } catch (error) {
    await app.saveScreenshot(`output/failures/${Date.now()}.png`);
    throw error;
  } finally {
    await app.close();
  }
}
