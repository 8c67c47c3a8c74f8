/* The coverage model, evaluated one point at a time. It shares no geometry with the app. */
import { computeFieldOfView } from '../../src/features/optics/fieldOfView';
import { computeMaxDistanceM } from '../../src/features/optics/pixelDensity';

const RADIANS_PER_DEGREE = Math.PI / 180;

function computeTurn(origin, first, second) {
  return (
    (first.x - origin.x) * (second.y - origin.y) - (first.y - origin.y) * (second.x - origin.x)
  );
}

export function isBehindWall(camera, point, walls) {
  return walls.some(({ points }) =>
    points.slice(1).some((end, index) => {
      const start = points[index];
      return (
        computeTurn(start, end, camera) * computeTurn(start, end, point) < 0 &&
        computeTurn(camera, point, start) * computeTurn(camera, point, end) <= 0
      );
    }),
  );
}

/** Returns a predicate that says whether `camera` covers a point at `densityPxPerM`. */
export function createReferenceCheck(camera, { walls, pxPerMetre, targetHeightM }, densityPxPerM) {
  const { horizontalDeg, verticalDeg } = computeFieldOfView(camera);
  const maxDistanceM = computeMaxDistanceM(camera, densityPxPerM);
  const heightDifferenceM = camera.mountHeightM - targetHeightM;
  const [sinTilt, cosTilt] = [Math.sin, Math.cos].map((apply) =>
    apply(camera.tiltDeg * RADIANS_PER_DEGREE),
  );
  const [sinBearing, cosBearing] = [Math.sin, Math.cos].map((apply) =>
    apply(camera.bearingDeg * RADIANS_PER_DEGREE),
  );
  const [horizontalTangent, verticalTangent] = [horizontalDeg, verticalDeg].map((angleDeg) =>
    Math.tan((angleDeg * RADIANS_PER_DEGREE) / 2),
  );
  const isFisheye = camera.cameraType === 'fisheye';
  const isPanoramic = !isFisheye && horizontalDeg > 140;

  const isInImage = (forwardM, rightM) => {
    const depthM = forwardM * cosTilt + heightDifferenceM * sinTilt;
    const imagePlaneYM = heightDifferenceM * cosTilt - forwardM * sinTilt;
    if (depthM < -1e-12) return false;
    if (isFisheye) return true;
    return (
      (rightM === 0 || Math.abs(rightM) <= depthM * horizontalTangent) &&
      Math.abs(imagePlaneYM) <= depthM * verticalTangent
    );
  };

  return (point) => {
    const eastM = (point.x - camera.x) / pxPerMetre;
    const northM = (camera.y - point.y) / pxPerMetre;
    const forwardM = eastM * sinBearing + northM * cosBearing;
    const rightM = eastM * cosBearing - northM * sinBearing;
    if (Math.hypot(forwardM, rightM, heightDifferenceM) > maxDistanceM) return false;
    const isInView = isPanoramic
      ? Math.abs(Math.atan2(rightM, forwardM)) <= (horizontalDeg * RADIANS_PER_DEGREE) / 2 &&
        isInImage(Math.hypot(forwardM, rightM), 0)
      : isInImage(forwardM, rightM);
    return isInView && !isBehindWall(camera, point, walls);
  };
}
