import {
  fill,
  scrollTo,
  setSwitch,
  tap,
  tapRadio,
  waitForText,
  type Scenario,
  type Step,
} from '../scenario';

/** The request is never answered, so the progress dialog stays. */
const stallPrinting: Step = ({ page }) => page.route('**/print-pdf', () => {});

const waitForPreview: Step = ({ page }) =>
  page
    .getByTestId('report-page')
    .first()
    .locator('img')
    .waitFor({ state: 'attached', timeout: 90_000 });

const waitForPage: Step = ({ page }) =>
  page.getByRole('dialog').locator('img').waitFor({ state: 'attached' });

export const REPORT_SCENARIOS: Scenario[] = [
  {
    name: 'totals',
    options: { samples: 'shop' },
    states: {
      cables: [tap(/^High Street shop/), tap('Cables')],
      'pull-list': [tapRadio('Pull list')],
      equipment: [tap('Back'), tap('Equipment')],
      materials: [tap('Back'), tap('Materials')],
      prices: [tapRadio('Prices'), fill('Unit price of RJ45 connector', '0.35')],
      'add-item': [tap('Add item'), tap('Save')],
    },
  },
  {
    name: 'report',
    options: { samples: 'shop', settings: { companyName: 'Example Security' } },
    states: {
      options: [tap(/^High Street shop/), tap('Report')],
      end: [scrollTo('Report notes')],
      preview: [tap('Generate PDF'), waitForPreview],
      page: [tap(/^Enlarge page 1/), waitForPage],
      error: [
        tap('Close'),
        tap('Back'),
        setSwitch('failPrinting'),
        tap('Generate PDF'),
        waitForText(/could not be generated/),
      ],
      loading: [setSwitch('failPrinting', false), stallPrinting, tap('Try again')],
    },
  },
];
