import { BLANK_PLAN_PROJECT, BROKEN_PLAN_PROJECT, OVERFULL_PROJECT } from '../fixtures';
import {
  setSwitch,
  tapButton,
  tapMenuItem,
  tapPlan,
  tapRadio,
  waitForText,
  type Scenario,
} from '../scenario';

export const OPEN_SHOP_PLAN = [tapButton(/^High Street shop/), tapButton(/^Ground floor/)];
export const SELECT_CAMERA = tapPlan(18.4, 8.6);

export const EDITOR_SCENARIOS: Scenario[] = [
  {
    name: 'editor',
    options: { samples: 'shop' },
    states: {
      filled: OPEN_SHOP_PLAN,
      layers: [tapButton('Layers')],
      more: [tapButton('Close'), tapButton('More')],
      'camera-list': [tapMenuItem('Camera list')],
      'all-cameras': [tapButton('Close'), tapButton('All cameras')],
      'edit-all': [tapButton('Edit all')],
    },
  },
  {
    name: 'editor-selection',
    options: { samples: 'shop' },
    states: {
      camera: [...OPEN_SHOP_PLAN, SELECT_CAMERA],
      'camera-details': [tapButton('Details')],
      'copy-menu': [tapButton('Close'), tapButton(/^Duplicate/)],
      'delete-camera': [tapButton('Close'), tapButton('Delete')],
      recorder: [tapButton('Cancel'), tapPlan(10.5, 5.9)],
      'recorder-details': [tapButton('Details')],
      cable: [tapButton('Close'), tapPlan(5, 1.6)],
      'cable-details': [tapButton('Details')],
      'head-end-picker': [tapButton(/^Head-end/)],
      wall: [tapButton('Close'), tapButton('Close'), tapPlan(14, 23.5)],
      area: [tapPlan(14, 13)],
      label: [tapPlan(4.6, 4.8)],
    },
  },
  {
    name: 'editor-side-details',
    options: { samples: 'shop' },
    devices: ['tablet', 'landscape'],
    states: {
      camera: [...OPEN_SHOP_PLAN, SELECT_CAMERA, tapButton('Details')],
      recorder: [tapPlan(10.5, 5.9)],
      cable: [tapPlan(5, 1.6)],
    },
  },
  {
    name: 'editor-tools',
    options: { samples: 'shop' },
    states: {
      camera: [...OPEN_SHOP_PLAN, tapButton('Camera')],
      templates: [tapButton(/^Next camera/)],
      cable: [tapButton('Close'), tapButton('Cable'), tapPlan(4, 12), tapPlan(9, 17)],
      'cable-ends': [tapButton('Finish')],
      wall: [tapButton('Add cable'), tapButton('Wall')],
      equipment: [tapButton('More'), tapMenuItem('Equipment')],
      measure: [tapButton('More'), tapMenuItem('Measure'), tapPlan(3, 12), tapPlan(12, 16)],
      label: [tapButton('More'), tapMenuItem('Label'), tapPlan(16, 3), waitForText('New label')],
    },
  },
  {
    name: 'editor-coverage',
    options: { samples: 'shop' },
    states: {
      map: [...OPEN_SHOP_PLAN, tapButton('Area')],
      'fill-gaps': [tapButton('Fill gaps')],
      proposal: [tapButton('Find positions'), waitForText('Accept')],
      inspect: [tapButton('Accept'), tapRadio('Inspect'), tapPlan(9, 14)],
    },
  },
  {
    name: 'editor-empty',
    options: { projects: [BLANK_PLAN_PROJECT] },
    states: {
      grid: [tapButton(/^Bakery/), tapButton(/^Ground floor/)],
      coverage: [tapButton('Area')],
      'save-error': [
        setSwitch('failWrites'),
        tapButton('Camera'),
        tapPlan(10, 6),
        waitForText('Not saved'),
      ],
      'leave-unsaved': [tapButton('Back'), tapButton('Back')],
    },
  },
  {
    name: 'editor-error',
    options: { projects: [BROKEN_PLAN_PROJECT] },
    states: { overview: [tapButton(/^Bakery/)], plan: [tapButton(/^Ground floor, /)] },
  },
  {
    name: 'editor-overfull',
    options: { projects: [OVERFULL_PROJECT], samples: 'warehouse' },
    isOverfull: true,
    states: {
      camera: [tapButton(/^Northern/), tapButton(/^Ground floor of/), SELECT_CAMERA],
      warehouse: [
        tapButton('Back'),
        tapButton('Back'),
        tapButton(/^North depot/),
        tapButton(/, 120 cameras/),
      ],
    },
  },
];
