import {
  createArea,
  createCamera,
  createLine,
  createPlanDocument,
  createProjectDocument,
  createRoute,
  createWall,
} from '../../../test/support/data/factories';
import {
  createReportInput,
  LAYOUT_CASES,
  listPageTexts,
  selectSections,
} from '../../../test/support/data/reportFixtures';
import { ESTIMATE_NOTICE } from '../optics/estimateNotice';
import { buildReportHtml } from './buildReportHtml';

const IMAGE = { dataUri: 'data:image/png;base64,AAAA', widthPx: 1200, heightPx: 800 };

function createSite({ plan = {}, ...fields } = {}) {
  const cameras = [createCamera({ x: 600, y: 700 })];
  return createProjectDocument({ plans: [createPlanDocument({ cameras, ...plan })], ...fields });
}

async function buildHtml(document, settings = {}, overrides = {}) {
  return buildReportHtml(await createReportInput(document, settings, overrides));
}

const buildPages = async (...parameters) => listPageTexts(await buildHtml(...parameters));
const buildText = async (...parameters) => (await buildPages(...parameters)).join(' ');

function createCameraRow(count, spacingPx) {
  return Array.from({ length: count }, (_, index) =>
    createCamera({ label: `C${index + 1}`, x: 100 + index * spacingPx, y: 400 }),
  );
}

describe('document', () => {
  it('allows only data resources', async () => {
    expect(await buildHtml(createSite())).toContain(
      `content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'"`,
    );
  });

  it('numbers every page', async () => {
    const pages = await buildPages(createSite());

    expect(pages.map((text) => text.match(/Page \d+ of \d+/)[0])).toEqual(
      pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
    );
  });

  it('uses the paper size of the settings', async () => {
    expect(await buildHtml(createSite(), { paperSize: 'letter' })).toContain('size:612pt 792pt');
  });

  it('generates for a project without plans', async () => {
    const document = createProjectDocument({ project: { name: 'Empty site' }, plans: [] });

    expect(await buildPages(document)).toEqual([expect.stringContaining('Empty site')]);
  });

  it('names the project on the first page when the cover is off', async () => {
    const document = createSite({ project: { client: 'Example Retail' } });

    const [firstPage] = await buildPages(selectSections(document, ['plan']));

    expect(firstPage).toMatch(/Prepared for Example Retail.*1 camera/);
  });

  it('embeds a plan image once for all the figures that show it', async () => {
    const document = selectSections(createSite({ plan: { plan: { imageUri: 'images/a.png' } } }));

    const html = await buildHtml(document, {}, { images: new Map([['images/a.png', IMAGE]]) });

    expect(html.split(IMAGE.dataUri)).toHaveLength(2);
    expect(html.match(/<use /g)).toHaveLength(4);
  });
});

describe('user text', () => {
  it.each(['<b>A&B</b>', 'A$&B'])('prints %s literally', async (name) => {
    expect(await buildText(createSite({ project: { name } }))).toContain(name);
  });

  it('lets markup in no field become an element', async () => {
    const { document, settings } = LAYOUT_CASES.markup();

    expect(await buildHtml(document, settings)).not.toMatch(/<b>|<script/);
  });

  it('prints 5,000 characters of notes whole', async () => {
    const words = Array.from({ length: 900 }, (_, index) => `w${index}x`);
    const document = createSite({ reportOptions: { notes: words.join(' \n') } });

    expect((await buildText(document)).match(/w\d+x/g)).toEqual(words);
  });

  it.each(['markup', 'unbroken', 'chinese', 'arabic'])(
    'keeps the totals on a Letter cover with the longest %s text',
    async (caseName) => {
      const { document, settings } = LAYOUT_CASES[caseName]();

      const [cover] = await buildPages(document, { ...settings, paperSize: 'letter' });

      expect(cover).toContain('8 Cameras');
    },
  );

  it('prints no private project notes', async () => {
    const document = selectSections(createSite({ project: { notes: 'Gate code 1234' } }));

    expect(await buildHtml(document)).not.toContain('Gate code');
  });
});

describe('warnings and notices', () => {
  it('prints the estimate notice on every page', async () => {
    const pages = await buildPages(createSite());

    expect(pages.filter((text) => text.includes(ESTIMATE_NOTICE))).toEqual(pages);
  });

  it.each([['cover'], ['notes']])(
    'prints the PoE warning with only the %s section',
    async (sectionName) => {
      const text = await buildText(selectSections(createSite(), [sectionName]), { poeBudgetW: 1 });

      expect(text).toContain('5 W over the 1 W budget');
    },
  );

  it.each([['plan'], ['bom']])(
    'says with the %s section that a plan without walls ignores obstacles',
    async (sectionName) => {
      expect(await buildText(selectSections(createSite(), [sectionName]))).toContain(
        'obstacles were not taken into account',
      );
    },
  );

  it('prints a warning on the first page when the cover is off', async () => {
    const [firstPage] = await buildPages(selectSections(createSite(), ['plan', 'bom']));

    expect(firstPage).toContain('C01 has no cable');
  });

  it('omits the obstacle notice when walls are drawn', async () => {
    expect(await buildText(createSite({ plan: { walls: [createWall()] } }))).not.toContain(
      'obstacles',
    );
  });

  it('warns about an uncalibrated plan and prints its cable as n/a', async () => {
    const document = createSite({
      plan: { plan: { pxPerMetre: undefined }, routes: [createRoute()] },
    });

    const text = await buildText(document);

    expect(text).toContain('not calibrated');
    expect(text).toContain('Project total n/a');
  });

  it('warns about a plan image that is missing', async () => {
    const document = createSite({ plan: { plan: { imageUri: 'images/missing.png' } } });

    expect(await buildText(document)).toContain('1 picture could not be read');
  });
});

describe('sections', () => {
  const pricing = {
    customLines: [{ id: 'a', description: 'Labour', quantity: 2, unitPriceCents: 4550 }],
  };

  it('prints no price by default', async () => {
    expect(await buildText(createSite({ pricing }))).not.toContain('£');
  });

  it('prints prices when they are switched on', async () => {
    const document = createSite({ pricing, reportOptions: { includePrices: true } });

    expect(await buildText(document)).toContain('Labour 2 £45.50 £91.00');
  });

  it('prints no storage figure when the estimate is off', async () => {
    expect(await buildText(createSite({ reportOptions: { includeStorage: false } }))).not.toMatch(
      /storage/i,
    );
  });

  it('prints the result of each area on the coverage page', async () => {
    const areas = [createArea({ name: 'Till', requiredLevel: 'I' })];

    const text = await buildText(selectSections(createSite({ plan: { areas } }), ['coverage']));

    expect(text).toMatch(/Till Identification .* 0% Below level/);
  });

  it('prints pixel densities per foot in imperial', async () => {
    expect(await buildText(createSite(), { units: 'imperial' })).toContain('(38.1 px/ft)');
  });

  it('prints a mounting height as it was typed', async () => {
    const cameras = [createCamera({ mountHeightM: 2.75 })];

    expect(await buildText(createSite({ plan: { cameras } }))).toContain('2.75 m');
  });

  it('counts down what is left in a box after each cut', async () => {
    const routes = [80, 20].map((measuredLengthM) => createRoute({ measuredLengthM }));

    const text = await buildText(selectSections(createSite({ plan: { routes } }), ['pullList']));

    expect(text).toMatch(/80\.0 m 225\.0 m .* 20\.0 m 205\.0 m/);
  });

  it('lists a cable without a length in the pull list', async () => {
    const plan = { plan: { pxPerMetre: undefined }, routes: [createRoute()] };

    const text = await buildText(selectSections(createSite({ plan }), ['pullList']));

    expect(text).toContain('Cat6 · Not measured');
  });

  it('repeats the header and the box on each page of a pull list', async () => {
    const routes = Array.from({ length: 50 }, () =>
      createRoute({ points: createLine({ lengthPx: 40 }) }),
    );

    const pages = await buildPages(selectSections(createSite({ plan: { routes } }), ['pullList']));

    expect(pages[1]).toMatch(/Pull list, continued .* Pulled Cat6 · Box 1 of 1, continued/);
  });
});

describe('plan sheets', () => {
  const buildPlanPages = (plan) => buildPages(selectSections(createSite({ plan }), ['plan']));

  it('keeps a sparse plan on one upright sheet', async () => {
    const [firstPage] = await buildPlanPages({ cameras: createCameraRow(5, 200) });

    expect(firstPage).not.toMatch(/Turned|Enlarged sheets/);
  });

  it('turns a wide plan when only that gives every caption room', async () => {
    const cameras = [0, 32, 64, 96].flatMap((offsetY, rowIndex) =>
      createCameraRow(7, 600).map((camera) => ({
        ...camera,
        label: `Entrance ${rowIndex}${camera.label}`,
        y: 400 + 3 * offsetY,
      })),
    );

    const [firstPage] = await buildPlanPages({
      plan: { pxPerMetre: undefined, widthPx: 4000 },
      cameras,
    });

    expect(firstPage).toContain('Turned 90°');
  });

  it('captions each of 120 cameras on an enlarged sheet', async () => {
    const { document } = LAYOUT_CASES.warehouse();

    const pages = await buildPages(selectSections(document, ['plan']));

    const sheetWords = pages
      .filter((text) => /Sheet \d+ of/.test(text))
      .join(' ')
      .split(' ');
    expect(sheetWords).toEqual(
      expect.arrayContaining(document.plans[0].cameras.map(({ label }) => label)),
    );
  });

  it('keeps the index of sheets on the page of the key plan when the cover is off', async () => {
    const { document } = LAYOUT_CASES.warehouse();

    const [firstPage] = await buildPages(selectSections(document, ['plan']));

    expect(firstPage).toContain('Enlarged sheets');
  });

  it('adds no sheets for cameras at one position, which no scale separates', async () => {
    const [firstPage] = await buildPlanPages({ cameras: createCameraRow(12, 0) });

    expect(firstPage).not.toContain('Enlarged sheets');
  });
});
