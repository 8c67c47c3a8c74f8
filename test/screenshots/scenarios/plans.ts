import {
  BLANK_PLAN_PROJECT,
  createInvalidFile,
  createPlanImage,
  createPlanPdf,
  EMPTY_PROJECT,
} from '../fixtures';
import {
  chooseFile,
  fillField,
  setSwitch,
  tapButton,
  tapMenuItem,
  tapPlan,
  tapRadio,
  waitForText,
  type Scenario,
} from '../scenario';

const OPEN_ADD_PLAN = [tapButton(/^Bakery/), tapButton('Add plan')];
const FILE_BUTTON = /^PDF or image file/;

export const PLAN_SCENARIOS: Scenario[] = [
  {
    name: 'add-plan',
    options: { projects: [EMPTY_PROJECT] },
    states: {
      sources: OPEN_ADD_PLAN,
      'camera-denied': [setSwitch('denyCamera'), tapButton(/^Take a photo/)],
      grid: [tapButton(/^Blank grid/)],
      'grid-error': [fillField('Width', '2001'), tapButton('Create grid')],
      'file-error': [
        tapButton('Close'),
        tapButton('Discard'),
        chooseFile(FILE_BUTTON, createInvalidFile),
      ],
    },
  },
  {
    name: 'add-image',
    options: { projects: [EMPTY_PROJECT] },
    states: {
      prepare: [
        ...OPEN_ADD_PLAN,
        chooseFile(FILE_BUTTON, createPlanImage),
        waitForText('Continue'),
      ],
      straighten: [tapRadio('Straighten')],
      calibrate: [tapRadio('Crop'), tapButton('Continue'), waitForText('Set scale')],
      'length-error': [fillField('Real length', '0'), tapButton('Set scale')],
      length: [tapPlan(1, 1), tapPlan(19, 1), fillField('Real length', '18')],
    },
  },
  {
    name: 'add-pdf',
    options: { projects: [EMPTY_PROJECT] },
    states: {
      pages: [...OPEN_ADD_PLAN, chooseFile(FILE_BUTTON, createPlanPdf), tapButton('Select all')],
      'crop-pages': [tapButton('Crop first'), tapButton('Rotate')],
      'drawing-scale': [tapButton('Add 4 plans'), tapRadio('1:100')],
      'check-length': [tapButton('Check a length')],
      'check-result': [tapPlan(2, 2), tapPlan(16, 2), fillField('Real length', '18')],
    },
  },
  {
    name: 'replace-image',
    options: { samples: 'shop' },
    states: {
      sources: [
        tapButton(/^High Street shop/),
        tapButton('Actions for Ground floor'),
        tapMenuItem('Replace image'),
      ],
      'current-plan': [
        chooseFile(FILE_BUTTON, createPlanImage),
        tapButton('Continue'),
        waitForText('Next'),
      ],
      'new-image': [tapButton('Next')],
    },
  },
  {
    name: 'resize-grid',
    options: { projects: [BLANK_PLAN_PROJECT] },
    states: {
      sheet: [
        tapButton(/^Bakery/),
        tapButton('Actions for Ground floor'),
        tapMenuItem('Resize grid'),
      ],
    },
  },
];
