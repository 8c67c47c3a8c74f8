import { BLANK_PLAN_PROJECT, createCameraList, createPlanImage } from '../fixtures';
import {
  chooseFile,
  fill,
  scrollTo,
  search,
  tap,
  tapRadio,
  waitForText,
  type Scenario,
} from '../scenario';

export const CAMERA_SCENARIOS: Scenario[] = [
  {
    name: 'calculator',
    states: {
      fixed: [tap('Camera calculator')],
      varifocal: [tapRadio('Varifocal')],
      invalid: [fill('Wide end', '20')],
      picture: [fill('Wide end', '2.8'), tap('Show picture')],
      mounting: [scrollTo('Mounting')],
      datasheet: [tap('Datasheet and camera type'), scrollTo('Datasheet and camera type')],
      sensors: [tap(/Sensor preset/)],
      'size-a-lens': [tap('Close'), tap('Size a lens')],
    },
  },
  {
    name: 'camera-library',
    states: {
      presets: [tap('Settings'), tap('Sensor presets')],
      'new-preset': [tap('Add preset'), tap('Save')],
      templates: [tap('Close'), tap('Back'), tap('My cameras')],
      template: [tap(/^2 MP dome/)],
      'no-match': [tap('Close'), search('thermal')],
      import: [chooseFile(/^Import/, createCameraList), waitForText('Import 2 cameras')],
      'import-column': [tap(/^Angle of view/)],
    },
  },
  {
    name: 'camera-list',
    options: { samples: 'shop' },
    states: {
      filled: [tap(/^High Street shop/), tap('Camera list')],
      camera: [tap('Edit C01')],
      photos: [tap('Note and site photos'), scrollTo('Note and site photos')],
      position: [scrollTo('Position')],
      photo: [chooseFile('Add photo', createPlanImage), tap('Site photo 1')],
      selection: [tap('Close'), tap('Close'), tap('Edit 8 cameras')],
    },
  },
  {
    name: 'empty-lists',
    options: { projects: [BLANK_PLAN_PROJECT] },
    states: {
      cameras: [tap(/^Bakery/), tap('Camera list')],
      cables: [tap('Back'), tap('Cables')],
      equipment: [tap('Back'), tap('Equipment')],
    },
  },
];
