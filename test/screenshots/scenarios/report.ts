import {
  fillField,
  scrollTo,
  setSwitch,
  tapButton,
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
      cables: [tapButton(/^High Street shop/), tapButton('Cables')],
      'pull-list': [tapRadio('Pull list')],
      equipment: [tapButton('Back'), tapButton('Equipment')],
      materials: [tapButton('Back'), tapButton('Materials')],
      prices: [tapRadio('Prices'), fillField('Unit price of RJ45 connector', '0.35')],
      'add-item': [tapButton('Add item'), tapButton('Save')],
    },
  },
  {
    name: 'report',
    options: { samples: 'shop', settings: { companyName: 'Example Security' } },
    states: {
      options: [tapButton(/^High Street shop/), tapButton('Report')],
      end: [scrollTo('Report notes')],
      preview: [tapButton('Generate PDF'), waitForPreview],
      page: [tapButton(/^Enlarge page 1/), waitForPage],
      error: [
        tapButton('Close'),
        tapButton('Back'),
        setSwitch('failPrinting'),
        tapButton('Generate PDF'),
        waitForText(/could not be generated/),
      ],
      loading: [setSwitch('failPrinting', false), stallPrinting, tapButton('Try again')],
    },
  },
];
