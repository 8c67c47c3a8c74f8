import { BLANK_PLAN_PROJECT, BROKEN_PLAN_PROJECT, OVERFULL_PROJECT } from '../fixtures';
import {
  setSwitch,
  tap,
  tapMenuItem,
  tapPlan,
  tapRadio,
  waitForText,
  type Scenario,
} from '../scenario';

export const OPEN_SHOP_PLAN = [tap(/^High Street shop/), tap(/^Ground floor/)];
export const SELECT_CAMERA = tapPlan(18.4, 8.6);

export const EDITOR_SCENARIOS: Scenario[] = [
  {
    name: 'editor',
    options: { samples: 'shop' },
    states: {
      filled: OPEN_SHOP_PLAN,
      layers: [tap('Layers')],
      more: [tap('Close'), tap('More')],
      'camera-list': [tapMenuItem('Camera list')],
      'all-cameras': [tap('Close'), tap('All cameras')],
      'edit-all': [tap('Edit all')],
    },
  },
  {
    name: 'editor-selection',
    options: { samples: 'shop' },
    states: {
      camera: [...OPEN_SHOP_PLAN, SELECT_CAMERA],
      'camera-details': [tap('Details')],
      'copy-menu': [tap('Close'), tap(/^Duplicate/)],
      'delete-camera': [tap('Close'), tap('Delete')],
      recorder: [tap('Cancel'), tapPlan(10.5, 5.9)],
      'recorder-details': [tap('Details')],
      cable: [tap('Close'), tapPlan(5, 1.6)],
      'cable-details': [tap('Details')],
      'head-end-picker': [tap(/^Head-end/)],
      wall: [tap('Close'), tap('Close'), tapPlan(14, 23.5)],
      area: [tapPlan(14, 13)],
      label: [tapPlan(4.6, 4.8)],
    },
  },
  {
    name: 'editor-side-details',
    options: { samples: 'shop' },
    devices: ['tablet', 'landscape'],
    states: {
      camera: [...OPEN_SHOP_PLAN, SELECT_CAMERA, tap('Details')],
      recorder: [tapPlan(10.5, 5.9)],
      cable: [tapPlan(5, 1.6)],
    },
  },
  {
    name: 'editor-tools',
    options: { samples: 'shop' },
    states: {
      camera: [...OPEN_SHOP_PLAN, tap('Camera')],
      templates: [tap(/^Next camera/)],
      cable: [tap('Close'), tap('Cable'), tapPlan(4, 12), tapPlan(9, 17)],
      'cable-ends': [tap('Finish')],
      wall: [tap('Add cable'), tap('Wall')],
      equipment: [tap('More'), tapMenuItem('Equipment')],
      measure: [tap('More'), tapMenuItem('Measure'), tapPlan(3, 12), tapPlan(12, 16)],
      label: [tap('More'), tapMenuItem('Label'), tapPlan(16, 3), waitForText('New label')],
    },
  },
  {
    name: 'editor-coverage',
    options: { samples: 'shop' },
    states: {
      map: [...OPEN_SHOP_PLAN, tap('Area')],
      'fill-gaps': [tap('Fill gaps')],
      proposal: [tap('Find positions'), waitForText('Accept')],
      inspect: [tap('Accept'), tapRadio('Inspect'), tapPlan(9, 14)],
    },
  },
  {
    name: 'editor-empty',
    options: { projects: [BLANK_PLAN_PROJECT] },
    states: {
      grid: [tap(/^Bakery/), tap(/^Ground floor/)],
      coverage: [tap('Area')],
      'save-error': [
        setSwitch('failWrites'),
        tap('Camera'),
        tapPlan(10, 6),
        waitForText('Not saved'),
      ],
      'leave-unsaved': [tap('Back'), tap('Back')],
    },
  },
  {
    name: 'editor-error',
    options: { projects: [BROKEN_PLAN_PROJECT] },
    states: { overview: [tap(/^Bakery/)], plan: [tap(/^Ground floor, /)] },
  },
  {
    name: 'editor-overfull',
    options: { projects: [OVERFULL_PROJECT], samples: 'warehouse' },
    isOverfull: true,
    states: {
      camera: [tap(/^Northern/), tap(/^Ground floor of/), SELECT_CAMERA],
      warehouse: [tap('Back'), tap('Back'), tap(/^North depot/), tap(/, 120 cameras/)],
    },
  },
];
