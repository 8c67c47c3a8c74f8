import { renderHook, waitFor } from '@testing-library/react-native';
import { generateRooms } from '../../../test/coverage/generatedScenes';
import { createCamera, createPlanDocument, createWall } from '../../../test/support/data/factories';
import { useAreConesReady, useAreRoomsReady } from './usePreparation';

function createDocumentWithCameras(cameraCount) {
  return createPlanDocument({
    cameras: Array.from({ length: cameraCount }, (_, index) => createCamera({ x: index })),
  });
}

/** Returns what each render of `useIsReady` gave, once the last one is true. */
async function recordReadiness(useIsReady) {
  const results = [];
  await renderHook(() => results.push(useIsReady()));
  await waitFor(() => expect(results.at(-1)).toBe(true));
  return results;
}

it('has the cones of a small plan ready on the first render', async () => {
  const document = createDocumentWithCameras(100);

  expect(await recordReadiness(() => useAreConesReady(document, 1.6))).toEqual([true]);
});

it('computes the cones of a large plan after the first render', async () => {
  const document = createDocumentWithCameras(101);

  expect(await recordReadiness(() => useAreConesReady(document, 1.6))).toEqual([false, true]);
});

it('keeps the cones of a large plan ready when a camera is added', async () => {
  const document = createDocumentWithCameras(101);
  await recordReadiness(() => useAreConesReady(document, 1.6));

  const edited = { ...document, cameras: [...document.cameras, createCamera()] };

  expect(await recordReadiness(() => useAreConesReady(edited, 1.6))).toEqual([true]);
});

it('finds the rooms of a large plan after the first render', async () => {
  const { walls } = generateRooms({ columnCount: 11, rowCount: 10, roomWidthM: 4, roomDepthM: 3 });
  const document = createPlanDocument({ walls: walls.map(createWall) });

  expect(await recordReadiness(() => useAreRoomsReady(document, 1.6, true))).toEqual([false, true]);
});
