import {
  createCamera,
  createLine,
  createPlanDocument,
  createWall,
} from '../../../../test/support/data/factories';
import { getCone, getCoverageScene } from '../../coverage/coverageCache';
import { listAffectedCameras } from './affectedCameras';

const createWallAt = (y) =>
  createWall({ points: createLine({ lengthPx: 400, start: { x: -200, y } }) });

function listForWallDrag(cameras) {
  const saved = createPlanDocument({ cameras, walls: [createWallAt(-200)] });
  for (const camera of saved.cameras) getCone(camera, getCoverageScene(saved, 1.6), 'D');
  return listAffectedCameras(saved, { ...saved, walls: [createWallAt(-100)] }, 1.6);
}

it('lists only the camera that faces a dragged wall', () => {
  const cameras = [
    createCamera({ label: 'Facing' }),
    createCamera({ label: 'Away', bearingDeg: 180 }),
  ];

  expect(listForWallDrag(cameras).map(({ label }) => label)).toEqual(['Facing']);
});

it('lists none when more than 20 cameras face it', () => {
  expect(listForWallDrag(Array.from({ length: 21 }, () => createCamera()))).toEqual([]);
});
