import { HOUSE } from '../../../dev/samples/house';
import { SHOP } from '../../../dev/samples/shop';
import { createSampleProject } from '../../../dev/samples/siteLayout';
import { WAREHOUSE } from '../../../dev/samples/warehouse';
import { LIMITS } from '../../../src/core/model/limits';
import type { ProjectDocument } from '../../../src/core/model/projectDocument';
import type { Settings } from '../../../src/core/model/settings';
import { createFormatter } from '../../../src/core/units/formatter';
import { computeCheckGroups } from '../../../src/features/checks/computeChecks';
import { SECTION_NAMES } from '../../../src/features/report/options/reportSections';
import type { ReportInput } from '../../../src/features/report/reportInput';
import { createSettings } from './factories';

const UK_LOCALE = {
  languageTag: 'en-GB',
  countryCode: 'GB',
  decimalSeparator: '.',
  groupingSeparator: ',',
  currencyCode: 'GBP',
};

/** `document` with only `sectionNames` switched on. */
export function selectSections(
  document: ProjectDocument,
  sectionNames: readonly string[] = SECTION_NAMES,
): ProjectDocument {
  const sections = Object.fromEntries(
    SECTION_NAMES.map((name) => [name, sectionNames.includes(name)]),
  );
  return { ...document, reportOptions: { ...document.reportOptions, sections } };
}

export async function createReportInput(
  document: ProjectDocument,
  settingsOverrides: Partial<Settings> = {},
  overrides: Partial<ReportInput> = {},
): Promise<ReportInput> {
  const settings = createSettings(settingsOverrides);
  const formatter = createFormatter(UK_LOCALE, settings.units);
  return {
    document,
    settings,
    formatter,
    dateText: '11 January 2027',
    checkGroups: await computeCheckGroups(document, settings, formatter),
    images: new Map(),
    faceSampleUris: {},
    ...overrides,
  };
}

function repeatToLength(text: string, length: number): string {
  return text
    .repeat(Math.ceil(length / text.length))
    .slice(0, length)
    .trim();
}

/** The shop, with `sampleText` repeated to the length limit in every name, and in long notes. */
function createLongTextCase(sampleText: string) {
  const name = repeatToLength(sampleText, LIMITS.nameLength);
  const notes = repeatToLength(`${repeatToLength(sampleText, 700)}\n\n`, 5000);
  const shop = selectSections(createSampleProject(SHOP));
  const renameFirst = (entities, fields) => [{ ...entities[0], ...fields }, ...entities.slice(1)];
  const [groundFloor, ...otherFloors] = shop.plans;
  const document = {
    project: { ...shop.project, name, client: name, site: name },
    reportOptions: { ...shop.reportOptions, notes, reference: name, includePrices: true },
    pricing: {
      ...shop.pricing,
      taxPct: 20,
      customLines: [
        { id: 'line', description: name, unit: name, quantity: 100_000, unitPriceCents: 1e9 },
      ],
    },
    plans: [
      {
        plan: { ...groundFloor.plan, name },
        walls: groundFloor.walls,
        cameras: renameFirst(groundFloor.cameras, {
          label: name,
          purpose: name,
          model: name,
          note: notes,
        }),
        routes: renameFirst(groundFloor.routes, { cableType: name }),
        headEnds: renameFirst(groundFloor.headEnds, { label: name }),
        areas: renameFirst(groundFloor.areas, { name }),
        labels: renameFirst(groundFloor.labels, { text: name }),
      },
      ...otherFloors,
    ],
  };
  const settings = {
    companyName: name,
    companyAddress: name,
    companyPhone: name,
    companyEmail: name,
    companyWebsite: name,
  };
  return { document, settings };
}

const COMPANY = {
  companyName: 'Example Security',
  companyAddress: '4 Mill Lane, Exampleton',
  companyPhone: '01632 960000',
  companyEmail: 'office@example.com',
};

function createSiteCase(layout, settings = {}) {
  return {
    document: selectSections(createSampleProject(layout)),
    settings: { ...COMPANY, ...settings },
  };
}

/** Projects, with every section on, that exercise the report's layout. */
export const LAYOUT_CASES = {
  house: () => createSiteCase(HOUSE, { paperSize: 'letter', units: 'imperial', boxLengthM: 304.8 }),
  shop: () => createSiteCase(SHOP, { poeBudgetW: 60 }),
  warehouse: () => createSiteCase(WAREHOUSE),
  markup: () => createLongTextCase('<b>A&B</b> A$&B "quoted" <script>x</script> Müller '),
  unbroken: () => createLongTextCase('W'),
  chinese: () => createLongTextCase('仓库北门的摄像机覆盖装卸区，夜间需要补光。'),
  arabic: () => createLongTextCase('تغطي الكاميرا المدخل الرئيسي ومنطقة الشحن '),
};

/** The text of each page of a report's HTML, with one space between elements. */
export function listPageTexts(html: string): string[] {
  return html
    .split('<section class="page">')
    .slice(1)
    .map((page) =>
      page
        .replace(/<[^>]*>/g, ' ')
        .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
        .replace(/\s+/g, ' ')
        .trim(),
    );
}
