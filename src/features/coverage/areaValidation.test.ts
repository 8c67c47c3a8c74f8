import { createRectangle } from '../../../test/support/data/factories';
import { findAreaError } from './areaValidation';

const [topLeft, topRight, bottomRight, bottomLeft] = createRectangle();

it.each([
  ['a rectangle', createRectangle()],
  ['a concave outline', [topLeft, topRight, { x: 100, y: 100 }, bottomLeft]],
  ['a repeated corner', [topLeft, topRight, topRight, bottomRight]],
])('accepts %s', (_, points) => {
  expect(findAreaError(points)).toBeUndefined();
});

it.each([
  ['two corners', [topLeft, topRight], /three corners/],
  ['a bow tie', [topLeft, bottomRight, topRight, bottomLeft], /crosses itself/],
  ['collinear corners', [topLeft, { x: 100, y: 0 }, topRight], /encloses nothing/],
])('refuses %s', (_, points, expectedMessage) => {
  expect(findAreaError(points)).toMatch(expectedMessage);
});
