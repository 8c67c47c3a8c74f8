import { createTestServices } from '../../../test/support/services/createTestServices';
import { openRepositories } from '../../core/database/repositories';
import { seedCameraLibrary } from './seedCameraLibrary';

it('seeds the eleven usual sensor formats as approximate', async () => {
  const repositories = await openRepositories(createTestServices());

  await seedCameraLibrary(repositories);

  const presets = await repositories.sensorPresets.listEntities();
  const approximatePresets = presets.filter(({ approximate }) => approximate);
  expect(
    Object.fromEntries(
      approximatePresets.map(({ name, widthMm, heightMm }) => [name, [widthMm, heightMm]]),
    ),
  ).toEqual({
    '1/4"': [3.84, 2.16],
    '1/3"': [5.38, 3.04],
    '1/2.9"': [5.38, 3.02],
    '1/2.8"': [5.57, 3.13],
    '1/2.8" 4:3': [5.18, 3.89],
    '1/2.7"': [5.76, 3.24],
    '1/2.5"': [6.22, 3.5],
    '1/2"': [7.2, 4.05],
    '1/1.8"': [7.68, 4.32],
    '1/1.2"': [11.14, 6.26],
    '1"': [13.13, 7.39],
  });
});
