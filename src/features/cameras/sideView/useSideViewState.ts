import { useCallback, useState } from 'react';
import type { FootprintCamera } from '../../coverage/coverageCamera';
import { computeGroundBands } from './groundBands';
import { computePersonView, MIN_PERSON_DISTANCE_M } from './personView';

const FALLBACK_DISTANCE_M = 5;
/** Where in the Recognition band the person stands until the user moves them. */
const INITIAL_BAND_FRACTION = 0.85;

export type SideViewState = ReturnType<typeof useSideViewState>;

/** What the user explores in the side view. None of it is stored. */
export function useSideViewState(camera: FootprintCamera, initialHeightM: number) {
  const [targetHeightM, setTargetHeightM] = useState(initialHeightM);
  const [chosenDistanceM, setChosenDistanceM] = useState<number>();
  const [isSampleVisible, setIsSampleVisible] = useState(false);
  const distanceM = chosenDistanceM ?? computeInitialDistanceM(camera, targetHeightM);
  // With the picture shown the person stays put, so that another lens gives another picture.
  if (isSampleVisible && chosenDistanceM === undefined) setChosenDistanceM(distanceM);

  const movePerson = useCallback((nextDistanceM: number) => {
    setChosenDistanceM(Math.max(MIN_PERSON_DISTANCE_M, nextDistanceM));
    setIsSampleVisible(true);
  }, []);

  return {
    targetHeightM,
    setTargetHeightM,
    distanceM,
    person: computePersonView(camera, targetHeightM, distanceM),
    isSampleVisible,
    setIsSampleVisible,
    movePerson,
  };
}

function computeInitialDistanceM(camera: FootprintCamera, targetHeightM: number): number {
  const band = computeGroundBands(camera, targetHeightM).find(({ level }) => level !== 'I');
  if (!band) return FALLBACK_DISTANCE_M;
  return Math.max(
    MIN_PERSON_DISTANCE_M,
    band.nearM + (band.farM - band.nearM) * INITIAL_BAND_FRACTION,
  );
}
