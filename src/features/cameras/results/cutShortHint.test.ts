import { createCameraSpecification } from '../../../../test/support/data/factories';
import { createFormatter } from '../../../core/units/formatter';
import { findCutShortHint } from './cutShortHint';

const formatter = createFormatter({ decimalSeparator: '.', groupingSeparator: ',' }, 'metric');
const findHint = (fields = {}) =>
  findCutShortHint(createCameraSpecification(fields), 1.6, formatter);

it('gives no hint for the default mounting', () => {
  expect(findHint()).toBeUndefined();
});

it('names the distance that a steep tilt leaves, and the tilt that reaches furthest', () => {
  expect(findHint({ tiltDeg: 30 })).toEqual({
    message: 'This tilt cuts the view short at 9.4 m. It could reach 54.8 m.',
    tiltDeg: 22,
  });
});

it('names a level that the height puts out of reach', () => {
  expect(findHint({ mountHeightM: 8 })?.message).toMatch(/^No Identification at this height/);
});

it('offers a tilt when the camera covers nothing', () => {
  expect(findHint({ mountHeightM: 0, tiltDeg: 30 })).toMatchObject({
    message: expect.stringContaining('covers nothing'),
    tiltDeg: 0,
  });
});
