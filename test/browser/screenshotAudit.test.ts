import { launchChromium } from '../../dev/server/launchChromium';
import { auditAccessibility, auditLayout, installAudits } from '../screenshots/audit';
import { applyVariant, BASE_VARIANT } from '../screenshots/variants';
import { withBrowserApp } from './BrowserApp';

describe('the screenshot audit', () => {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser.close());

  async function listViolatedRules(html: string) {
    const page = await browser.newPage({ viewport: { width: 360, height: 640 } });
    await page.setContent(
      `<body style="margin: 0; overflow: hidden; background: white">${html}</body>`,
    );
    await installAudits(page);
    const violations = [...(await auditLayout(page)), ...(await auditAccessibility(page))];
    return violations.map(({ rule }) => rule);
  }

  it('accepts a named button of 44 dp', async () => {
    expect(
      await listViolatedRules('<button style="width: 44px; height: 44px">OK</button>'),
    ).toEqual([]);
  });

  it.each([
    ['small-target', '<button style="width: 44px; height: 30px">OK</button>'],
    ['missing-role', '<div tabindex="0" style="height: 44px">OK</div>'],
    ['button-name', '<button style="width: 44px; height: 44px"></button>'],
    ['color-contrast', '<div dir="auto" style="color: #999">Pale text</div>'],
    ['clipped-text', '<div dir="auto" style="margin-left: 340px; width: 80px">Outside</div>'],
    [
      'overflowing-text',
      '<div style="width: 20px"><div dir="auto" style="width: 80px">Wide</div></div>',
    ],
    ['truncated-text', '<div dir="auto" style="width: 20px; overflow: hidden">Recognition</div>'],
    [
      'broken-word',
      '<div dir="auto" style="width: 40px; overflow-wrap: anywhere">Recognition</div>',
    ],
  ])('reports %s', async (rule, html) => {
    expect(await listViolatedRules(html)).toEqual([rule]);
  });
});

describe('the preview at 200% text size', () => {
  function measureFontSize(text: RegExp) {
    return withBrowserApp({}, async (app) => {
      await applyVariant(app, { ...BASE_VARIANT, fontScale: 2 });
      return app.getByText(text).evaluate((element) => getComputedStyle(element).fontSize);
    });
  }

  it('doubles body text', async () => {
    expect(await measureFontSize(/^Create project$/)).toBe('30px');
  });

  it('stops the header at its own limit', async () => {
    expect(await measureFontSize(/^Sightcone$/)).toBe('22.1px');
  });
});
