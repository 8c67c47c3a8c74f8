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
  fillField,
  keepToasts,
  restartApp,
  scrollTo,
  enterSearchText,
  setSwitch,
  tapButton,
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
      'new-project': [tapButton('OK'), tapButton('Create project')],
      'name-error': [tapButton('Create project')],
      discard: [fillField('Name', 'Bakery'), tapButton('Close')],
    },
  },
  {
    name: 'recovery',
    options: { samples: 'shop', projects: [DAMAGED_PROJECT] },
    states: {
      'crashed-screen': [tapButton(/^Depot/), waitForText('Try again')],
      'loading-project': [
        tapButton('Back to projects'),
        setSwitch('stallReads'),
        tapButton(/^High Street shop/),
        waitForProgress('Opening project'),
      ],
      launch: [restartApp(), waitForProgress('Opening Sightcone')],
      'lost-database': [
        setSwitch('stallReads', false),
        forgetDatabase,
        restartApp(),
        waitForText('Start with no projects'),
      ],
      'newer-database': [storeNewerVersion, restartApp(), waitForText(/^Update Sightcone/)],
    },
  },
  {
    name: 'projects',
    options: { samples: 'all' },
    states: {
      filled: [],
      sort: [tapButton('Sort')],
      menu: [tapButton('Close'), tapButton('Actions for High Street shop')],
      rename: [tapMenuItem('Rename')],
      delete: [
        tapButton('Cancel'),
        tapButton('Actions for High Street shop'),
        tapMenuItem('Delete'),
      ],
      'no-match': [tapButton('Cancel'), enterSearchText('harbour')],
      'incoming-pdf': [dropFile(createPlanPdf), waitForText('Shop.pdf')],
      toast: [
        tapButton('Close'),
        enterSearchText(''),
        keepToasts(),
        tapButton('Actions for High Street shop'),
        tapMenuItem('Duplicate'),
        waitForText(/copy/i),
      ],
    },
  },
  {
    name: 'overview',
    options: { samples: 'shop' },
    states: {
      filled: [tapButton(/^High Street shop/)],
      checks: [tapButton(/below their level/)],
      end: [tapButton('Close'), scrollTo('Project')],
      'plan-menu': [tapButton('Actions for Ground floor')],
      details: [tapButton('Close'), tapButton('Project actions'), tapMenuItem('Edit details')],
      defaults: [tapButton('Close'), tapButton('Project defaults')],
      'save-error': [
        setSwitch('failWrites'),
        fillField('Service loops', '3'),
        waitForText('Not saved'),
      ],
    },
  },
  {
    name: 'empty-project',
    options: { projects: [EMPTY_PROJECT] },
    states: {
      overview: [tapButton(/^Bakery/)],
      materials: [tapButton('Materials')],
      report: [tapButton('Back'), tapButton('Report')],
    },
  },
  {
    name: 'overfull-project',
    options: { projects: [OVERFULL_PROJECT] },
    isOverfull: true,
    states: {
      list: [],
      overview: [tapButton(/^Northern/)],
      plans: [scrollTo('Plans')],
      cameras: [tapButton('Camera list')],
      cables: [tapButton('Back'), tapButton('Cables')],
      equipment: [tapButton('Back'), tapButton('Equipment')],
      delete: [tapButton('Back'), tapButton('Project actions'), tapMenuItem('Delete')],
    },
  },
  {
    name: 'settings',
    states: {
      filled: [tapButton('Settings')],
      invalid: [fillField('Default slack', '150')],
      'save-error': [
        setSwitch('failWrites'),
        fillField('Default slack', '15'),
        waitForText('Not saved'),
      ],
      end: [scrollTo('About')],
    },
  },
];
