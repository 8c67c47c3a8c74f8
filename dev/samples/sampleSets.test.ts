import { cableRouteSchema } from '../../src/core/model/cableRoute';
import { cameraSchema } from '../../src/core/model/camera';
import { headEndSchema } from '../../src/core/model/headEnd';
import { generateSite, LARGE_SIZE } from './generatedSites';
import { SAMPLE_SETS } from './sampleSets';
import { createSampleProject } from './siteLayout';

it('builds the shop, the house and the warehouse from valid entities', () => {
  const plans = SAMPLE_SETS.all.listSites().flatMap((site) => createSampleProject(site).plans);

  for (const { cameras, routes, headEnds } of plans) {
    expect(cameraSchema.array().parse(cameras)).toEqual(cameras);
    expect(cableRouteSchema.array().parse(routes)).toEqual(routes);
    expect(headEndSchema.array().parse(headEnds)).toEqual(headEnds);
  }
});

it('generates the requested numbers of cameras and wall segments', () => {
  const [{ cameras, walls }] = createSampleProject(generateSite(LARGE_SIZE)).plans;

  expect(cameras).toHaveLength(200);
  expect(walls.flatMap((wall) => wall.points.slice(1))).toHaveLength(2000);
});
