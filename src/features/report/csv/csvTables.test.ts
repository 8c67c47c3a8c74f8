import fc from 'fast-check';
import Papa from 'papaparse';
import { LOCALES } from '../../../../test/support/services/createTestServices';
import {
  createCamera,
  createPlanDocument,
  createProjectDocument,
  createRoute,
  createSettings,
} from '../../../../test/support/data/factories';
import { createFormatter } from '../../../core/units/formatter';
import { createCsv } from './csvTables';

function exportPlan(kind, plan, { locale = LOCALES.uk, units = 'metric', ...fields } = {}) {
  return createCsv(kind, {
    document: createProjectDocument({ plans: [createPlanDocument(plan)], ...fields }),
    settings: createSettings({ units }),
    formatter: createFormatter(locale, units),
  });
}

const parseRecords = (csv, delimiter = ',') =>
  Papa.parse(csv, { header: true, delimiter, skipEmptyLines: true }).data;

it('starts with a byte order mark', () => {
  expect(exportPlan('cameras', {})[0]).toBe('\uFEFF');
});

it('uses semicolons and decimal commas in Germany', () => {
  const csv = exportPlan(
    'cameras',
    { cameras: [createCamera({ poeW: 6.5 })] },
    { locale: LOCALES.germany },
  );

  expect(parseRecords(csv, ';')[0]['PoE (W)']).toBe('6,5');
});

it('writes large numbers without grouping', () => {
  const camera = createCamera({ bitrateMbps: 4, hoursPerDay: 24, retentionDays: 30 });

  expect(parseRecords(exportPlan('cameras', { cameras: [camera] }))[0]['Storage (GB)']).toBe(
    '1296',
  );
});

it('writes lengths in feet in imperial', () => {
  const csv = exportPlan('cables', { routes: [createRoute()] }, { units: 'imperial' });

  expect(parseRecords(csv)[0]['Total (ft)']).toBe('16.5');
});

it('leaves the length of an unmeasured cable empty, not 0', () => {
  const csv = exportPlan('cables', { plan: { pxPerMetre: undefined }, routes: [createRoute()] });

  expect(parseRecords(csv).map((record) => record['Total (m)'])).toEqual(['', '']);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+2', ' =1'])(
  'does not write %j as a formula',
  (note) => {
    expect(parseRecords(exportPlan('cameras', { cameras: [createCamera({ note })] }))[0].Note).toBe(
      `'${note}`,
    );
  },
);

it('preserves any other text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom('a', ',', ';', '"', '\n', 'ü', '摄') }),
      (text) => {
        const csv = exportPlan('cameras', { cameras: [createCamera({ note: `x${text}` })] });

        expect(parseRecords(csv)[0].Note).toBe(`x${text}`);
      },
    ),
  );
});

it('omits prices unless they are switched on', () => {
  const pricing = {
    customLines: [{ id: 'a', description: 'Labour', quantity: 1, unitPriceCents: 4550 }],
  };

  expect(exportPlan('materials', {}, { pricing })).not.toContain('45.5');
});
