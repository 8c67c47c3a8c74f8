import {
  createInvalidFile,
  createPlanPdf,
  DAMAGED_PROJECT,
  EMPTY_PROJECT,
  OVERFULL_PROJECT,
} from '../fixtures';
import {
  chooseFile,
  dropFile,
  fill,
  keepToasts,
  restart,
  scrollTo,
  search,
  setSwitch,
  tap,
  tapMenuItem,
  waitForProgress,
  waitForText,
  type Scenario,
  type Step,
} from '../scenario';

const storeNewerVersion: Step = ({ page }) =>
  page.evaluate(() => localStorage.setItem('sightcone-schema-version', '99'));

const forgetDatabase: Step = ({ page }) => page.evaluate(() => localStorage.clear());

export const PROJECT_SCENARIOS: Scenario[] = [
  {
    name: 'first-launch',
    states: {
      empty: [],
      'import-error': [chooseFile('Import backup', createInvalidFile), waitForText(/not a valid/)],
      'new-project': [tap('OK'), tap('Create project')],
      'name-error': [tap('Create project')],
      discard: [fill('Name', 'Bakery'), tap('Close')],
    },
  },
  {
    name: 'recovery',
    options: { samples: 'shop', projects: [DAMAGED_PROJECT] },
    states: {
      'crashed-screen': [tap(/^Depot/), waitForText('Try again')],
      'loading-project': [
        tap('Back to projects'),
        setSwitch('stallReads'),
        tap(/^High Street shop/),
        waitForProgress('Opening project'),
      ],
      launch: [restart(), waitForProgress('Opening Sightcone')],
      'lost-database': [
        setSwitch('stallReads', false),
        forgetDatabase,
        restart(),
        waitForText('Start with no projects'),
      ],
      'newer-database': [storeNewerVersion, restart(), waitForText(/^Update Sightcone/)],
    },
  },
  {
    name: 'projects',
    options: { samples: 'all' },
    states: {
      filled: [],
      sort: [tap('Sort')],
      menu: [tap('Close'), tap('Actions for High Street shop')],
      rename: [tapMenuItem('Rename')],
      delete: [tap('Cancel'), tap('Actions for High Street shop'), tapMenuItem('Delete')],
      'no-match': [tap('Cancel'), search('harbour')],
      'incoming-pdf': [dropFile(createPlanPdf), waitForText('Shop.pdf')],
      toast: [
        tap('Close'),
        search(''),
        keepToasts(),
        tap('Actions for High Street shop'),
        tapMenuItem('Duplicate'),
        waitForText(/copy/i),
      ],
    },
  },
  {
    name: 'overview',
    options: { samples: 'shop' },
    states: {
      filled: [tap(/^High Street shop/)],
      checks: [tap(/below their level/)],
      end: [tap('Close'), scrollTo('Project')],
      'plan-menu': [tap('Actions for Ground floor')],
      details: [tap('Close'), tap('Project actions'), tapMenuItem('Edit details')],
      defaults: [tap('Close'), tap('Project defaults')],
      'save-error': [setSwitch('failWrites'), fill('Service loops', '3'), waitForText('Not saved')],
    },
  },
  {
    name: 'empty-project',
    options: { projects: [EMPTY_PROJECT] },
    states: {
      overview: [tap(/^Bakery/)],
      materials: [tap('Materials')],
      report: [tap('Back'), tap('Report')],
    },
  },
  {
    name: 'overfull-project',
    options: { projects: [OVERFULL_PROJECT] },
    isOverfull: true,
    states: {
      list: [],
      overview: [tap(/^Northern/)],
      plans: [scrollTo('Plans')],
      cameras: [tap('Camera list')],
      cables: [tap('Back'), tap('Cables')],
      equipment: [tap('Back'), tap('Equipment')],
      delete: [tap('Back'), tap('Project actions'), tapMenuItem('Delete')],
    },
  },
  {
    name: 'settings',
    states: {
      filled: [tap('Settings')],
      invalid: [fill('Default slack', '150')],
      'save-error': [
        setSwitch('failWrites'),
        fill('Default slack', '15'),
        waitForText('Not saved'),
      ],
      end: [scrollTo('About')],
    },
  },
];
