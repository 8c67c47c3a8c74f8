import { VARIFOCAL_BULLET, WIDE_TURRET } from './cameraModels';
import type { FloorLayout, SiteLayout } from './siteLayout';

const RECORDER_ID = 'house-recorder';

const grounds: FloorLayout = {
  name: 'House and garden',
  widthM: 26,
  heightM: 30,
  // prettier-ignore
  walls: [
    [[11, 19], [5, 19], [5, 9], [21, 9], [21, 21], [15, 21], [15, 19], [12.2, 19]],
    [[15, 19], [15, 15.2]],
    [[15, 14], [21, 14]],
    [[10, 9], [10, 12.5]],
    [[5, 14], [10, 14], [10, 13.6]],
  ],
  cameras: [
    {
      purpose: 'Front door',
      position: [12.8, 19.2],
      bearingDeg: 200,
      specification: WIDE_TURRET,
      headEndId: RECORDER_ID,
      waypoints: [[12.8, 16]],
    },
    {
      purpose: 'Driveway',
      position: [21.2, 21.2],
      bearingDeg: 205,
      specification: VARIFOCAL_BULLET,
      headEndId: RECORDER_ID,
      waypoints: [[21.2, 16]],
    },
    {
      purpose: 'Back garden',
      position: [4.8, 8.8],
      bearingDeg: 48,
      specification: WIDE_TURRET,
      headEndId: RECORDER_ID,
      waypoints: [[4.8, 16]],
    },
    {
      purpose: 'Side passage',
      position: [21.2, 8.8],
      bearingDeg: 170,
      specification: WIDE_TURRET,
      headEndId: RECORDER_ID,
      waypoints: [[21.2, 16]],
    },
  ],
  headEnds: [
    {
      id: RECORDER_ID,
      kind: 'recorder',
      label: 'NVR',
      position: [17, 16],
      portCount: 8,
      poeBudgetW: 80,
    },
  ],
  areas: [{ name: 'Driveway', requiredLevel: 'R', rectangle: [15, 21.5, 6, 7.5] }],
  labels: [
    { text: 'Kitchen', position: [7.5, 11.5] },
    { text: 'Living room', position: [15.5, 11.5] },
    { text: 'Garage', position: [18, 19] },
    { text: 'Garden', position: [13, 4.5] },
  ],
  // prettier-ignore
  furniture: [
    [1, 1, 24, 28], [2, 2, 3, 2.4], [10.8, 19, 1.6, 10],
    [5.2, 9.2, 4.6, 0.7],
  ],
};

export const HOUSE: SiteLayout = {
  id: 'house',
  name: 'Maple Avenue house',
  client: 'Example Homes',
  site: '48 Maple Avenue',
  ageDays: 7,
  floors: [grounds],
};
