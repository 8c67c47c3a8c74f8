import { BLANK_PLAN_PROJECT, createCameraList, createPlanImage } from '../fixtures';
import {
  chooseFile,
  fillField,
  scrollTo,
  enterSearchText,
  tapButton,
  tapRadio,
  waitForText,
  type Scenario,
} from '../scenario';

export const CAMERA_SCENARIOS: Scenario[] = [
  {
    name: 'calculator',
    states: {
      fixed: [tapButton('Camera calculator')],
      varifocal: [tapRadio('Varifocal')],
      invalid: [fillField('Wide end', '20')],
      picture: [fillField('Wide end', '2.8'), tapButton('Show picture')],
      mounting: [scrollTo('Mounting')],
      datasheet: [tapButton('Datasheet and camera type'), scrollTo('Datasheet and camera type')],
      sensors: [tapButton(/Sensor preset/)],
      'size-a-lens': [tapButton('Close'), tapButton('Size a lens')],
    },
  },
  {
    name: 'camera-library',
    states: {
      presets: [tapButton('Settings'), tapButton('Sensor presets')],
      'new-preset': [tapButton('Add preset'), tapButton('Save')],
      templates: [tapButton('Close'), tapButton('Back'), tapButton('My cameras')],
      template: [tapButton(/^2 MP dome/)],
      'no-match': [tapButton('Close'), enterSearchText('thermal')],
      import: [chooseFile(/^Import/, createCameraList), waitForText('Import 2 cameras')],
      'import-column': [tapButton(/^Angle of view/)],
    },
  },
  {
    name: 'camera-list',
    options: { samples: 'shop' },
    states: {
      filled: [tapButton(/^High Street shop/), tapButton('Camera list')],
      camera: [tapButton('Edit C01')],
      photos: [tapButton('Note and site photos'), scrollTo('Note and site photos')],
      position: [scrollTo('Position')],
      photo: [chooseFile('Add photo', createPlanImage), tapButton('Site photo 1')],
      selection: [tapButton('Close'), tapButton('Close'), tapButton('Edit 8 cameras')],
    },
  },
  {
    name: 'empty-lists',
    options: { projects: [BLANK_PLAN_PROJECT] },
    states: {
      cameras: [tapButton(/^Bakery/), tapButton('Camera list')],
      cables: [tapButton('Back'), tapButton('Cables')],
      equipment: [tapButton('Back'), tapButton('Equipment')],
    },
  },
];
