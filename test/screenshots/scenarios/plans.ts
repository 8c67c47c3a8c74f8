import {
  BLANK_PLAN_PROJECT,
  createInvalidFile,
  createPlanImage,
  createPlanPdf,
  EMPTY_PROJECT,
} from '../fixtures';
import {
  chooseFile,
  fill,
  setSwitch,
  tap,
  tapMenuItem,
  tapPlan,
  tapRadio,
  waitForText,
  type Scenario,
} from '../scenario';

const OPEN_ADD_PLAN = [tap(/^Bakery/), tap('Add plan')];
const FILE_BUTTON = /^PDF or image file/;

export const PLAN_SCENARIOS: Scenario[] = [
  {
    name: 'add-plan',
    options: { projects: [EMPTY_PROJECT] },
    states: {
      sources: OPEN_ADD_PLAN,
      'camera-denied': [setSwitch('denyCamera'), tap(/^Take a photo/)],
      grid: [tap(/^Blank grid/)],
      'grid-error': [fill('Width', '2001'), tap('Create grid')],
      'file-error': [tap('Close'), tap('Discard'), chooseFile(FILE_BUTTON, createInvalidFile)],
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
      calibrate: [tapRadio('Crop'), tap('Continue'), waitForText('Set scale')],
      'length-error': [fill('Real length', '0'), tap('Set scale')],
      length: [tapPlan(1, 1), tapPlan(19, 1), fill('Real length', '18')],
    },
  },
  {
    name: 'add-pdf',
    options: { projects: [EMPTY_PROJECT] },
    states: {
      pages: [...OPEN_ADD_PLAN, chooseFile(FILE_BUTTON, createPlanPdf), tap('Select all')],
      'crop-pages': [tap('Crop first'), tap('Rotate')],
      'drawing-scale': [tap('Add 4 plans'), tapRadio('1:100')],
      'check-length': [tap('Check a length')],
      'check-result': [tapPlan(2, 2), tapPlan(16, 2), fill('Real length', '18')],
    },
  },
  {
    name: 'replace-image',
    options: { samples: 'shop' },
    states: {
      sources: [
        tap(/^High Street shop/),
        tap('Actions for Ground floor'),
        tapMenuItem('Replace image'),
      ],
      'current-plan': [
        chooseFile(FILE_BUTTON, createPlanImage),
        tap('Continue'),
        waitForText('Next'),
      ],
      'new-image': [tap('Next')],
    },
  },
  {
    name: 'resize-grid',
    options: { projects: [BLANK_PLAN_PROJECT] },
    states: {
      sheet: [tap(/^Bakery/), tap('Actions for Ground floor'), tapMenuItem('Resize grid')],
    },
  },
];
