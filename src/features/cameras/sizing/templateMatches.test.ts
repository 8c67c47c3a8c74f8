import fc from 'fast-check';
import { createCameraSpecification } from '../../../../test/support/data/factories';
import { cameraSpecificationSchema } from '../../../core/model/camera';
import { computeMaxDistanceM } from '../../optics/pixelDensity';
import { applyCameraEdit } from '../cameraEdit';
import { createStarterTemplates } from '../templates/starterTemplates';
import { createTemplateEdit } from '../templates/templateEdit';
import { createLensEdit } from './sizingEdit';
import { findTemplateMatches } from './templateMatches';

const starters = createStarterTemplates();
const anyRequirement = fc.record({
  lineOfSightM: fc.double({ min: 0.5, max: 200, noNaN: true }),
  densityPxPerM: fc.constantFrom(25, 62.5, 125, 250),
});

it.each(starters)('ships the starter $name as a valid specification', ({ specification }) => {
  expect(cameraSpecificationSchema.safeParse(specification).error).toBeUndefined();
});

describe('findTemplateMatches', () => {
  it('puts the closest fit first', () => {
    const fixedLenses = starters.filter(({ specification }) => specification.lensType === 'fixed');

    const matches = findTemplateMatches(fixedLenses, { lineOfSightM: 13.5, densityPxPerM: 125 }, 2);

    expect(matches.map(({ template }) => template.name)).toEqual([
      '4 MP turret, 4 mm',
      '8 MP turret, 2.8 mm',
    ]);
  });

  it('returns only settings that reach the target once applied', () => {
    fc.assert(
      fc.property(anyRequirement, (requirement) => {
        for (const { specification } of findTemplateMatches(starters, requirement, 10)) {
          const camera = applyCameraEdit(
            createCameraSpecification(),
            createTemplateEdit(specification),
          );

          expect(computeMaxDistanceM(camera, requirement.densityPxPerM)).toBeGreaterThanOrEqual(
            requirement.lineOfSightM,
          );
        }
      }),
    );
  });
});

describe('createLensEdit', () => {
  it('makes any starter reach the target', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...starters),
        anyRequirement,
        ({ specification }, requirement) => {
          const edit = createLensEdit(specification, requirement);
          fc.pre(edit !== undefined);

          const distanceM = computeMaxDistanceM(
            applyCameraEdit(specification, edit),
            requirement.densityPxPerM,
          );

          expect(distanceM).toBeGreaterThan(requirement.lineOfSightM - 1e-6);
        },
      ),
    );
  });

  it('drops a datasheet angle that keeps the unchanged lens from reaching', () => {
    const camera = createCameraSpecification({ statedHfovDeg: 120 });

    const edit = createLensEdit(camera, { lineOfSightM: 10.9, densityPxPerM: 125 });

    expect(computeMaxDistanceM(applyCameraEdit(camera, edit!), 125)).toBeGreaterThan(10.9);
  });

  it('returns undefined when the lens would exceed 300 mm', () => {
    expect(
      createLensEdit(createCameraSpecification(), { lineOfSightM: 1000, densityPxPerM: 250 }),
    ).toBeUndefined();
  });
});
