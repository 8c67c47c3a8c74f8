import { createDefaultSettings } from './defaultSettings';

it.each([
  ['US', { units: 'imperial', paperSize: 'letter', boxLengthM: 304.8 }],
  ['CA', { units: 'metric', paperSize: 'letter', boxLengthM: 305 }],
  ['DE', { units: 'metric', paperSize: 'a4', boxLengthM: 305 }],
])('starts region %s with %j', (countryCode, expectedSettings) => {
  expect(createDefaultSettings({ countryCode })).toMatchObject(expectedSettings);
});
