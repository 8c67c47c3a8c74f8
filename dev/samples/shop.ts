import { DOME, WIDE_TURRET } from './cameraModels';
import type { FloorLayout, SiteLayout } from './siteLayout';

const RECORDER_ID = 'shop-recorder';
const RISER_ID = 'shop-riser';

const groundFloor: FloorLayout = {
  name: 'Ground floor',
  widthM: 20,
  heightM: 26,
  // prettier-ignore
  walls: [
    [[8.6, 25], [1, 25], [1, 1], [19, 1], [19, 25], [11.4, 25]],
    [[1, 8], [4.7, 8]],
    [[5.8, 8], [13.6, 8]],
    [[14.7, 8], [19, 8]],
    [[8, 1], [8, 8]],
    [[13, 1], [13, 5.6]],
    [[13, 6.7], [13, 8]],
    [[19, 18], [14, 18], [14, 20.5]],
    [[14, 21.7], [14, 25]],
  ],
  cameras: [
    {
      purpose: 'Entrance',
      position: [1.6, 24.4],
      bearingDeg: 45,
      specification: WIDE_TURRET,
      headEndId: RECORDER_ID,
      waypoints: [
        [1.6, 8.6],
        [10.5, 8.6],
      ],
    },
    {
      purpose: 'Sales floor',
      position: [18.4, 8.6],
      bearingDeg: 228,
      specification: DOME,
      headEndId: RECORDER_ID,
      waypoints: [[10.5, 8.6]],
    },
    {
      purpose: 'Stockroom',
      position: [1.6, 1.6],
      bearingDeg: 135,
      specification: WIDE_TURRET,
      headEndId: RECORDER_ID,
      waypoints: [
        [8.6, 1.6],
        [8.6, 5.9],
      ],
    },
    {
      purpose: 'Office',
      position: [18.4, 1.6],
      bearingDeg: 225,
      specification: WIDE_TURRET,
      headEndId: RECORDER_ID,
      waypoints: [
        [12.4, 1.6],
        [12.4, 5.9],
      ],
    },
    {
      purpose: 'Cash office',
      position: [18.4, 24.4],
      bearingDeg: 315,
      specification: WIDE_TURRET,
      headEndId: RECORDER_ID,
      waypoints: [
        [18.4, 9.2],
        [10.5, 9.2],
      ],
    },
  ],
  headEnds: [
    {
      id: RECORDER_ID,
      kind: 'recorder',
      label: 'NVR',
      position: [10.5, 5.9],
      portCount: 16,
      poeBudgetW: 120,
    },
  ],
  areas: [{ name: 'Sales floor', requiredLevel: 'R', rectangle: [1, 8, 13, 17] }],
  labels: [
    { text: 'Stockroom', position: [4.6, 4.8] },
    { text: 'Office', position: [16, 5.4] },
    { text: 'Entrance', position: [10, 23] },
  ],
  // prettier-ignore
  furniture: [
    [4, 11, 1, 4.5], [7.5, 11, 1, 4.5], [11, 11, 1, 4.5],
    [3, 20, 0.9, 2.6], [2, 5.6, 1.6, 1.6], [9.4, 2.2, 2.2, 1],
  ],
};

const firstFloor: FloorLayout = {
  name: 'First floor',
  widthM: 20,
  heightM: 16,
  // prettier-ignore
  walls: [
    [[1, 1], [19, 1], [19, 15], [1, 15], [1, 1]],
    [[1, 9.5], [4, 9.5]],
    [[5.1, 9.5], [7, 9.5], [7, 15]],
    [[13, 1], [13, 4.6]],
    [[13, 5.7], [13, 7], [19, 7]],
  ],
  cameras: [
    {
      purpose: 'Showroom',
      position: [1.6, 1.6],
      bearingDeg: 125,
      specification: DOME,
      headEndId: RISER_ID,
      waypoints: [[10.5, 1.6]],
    },
    {
      purpose: 'Staff room',
      position: [18.4, 1.6],
      bearingDeg: 225,
      specification: WIDE_TURRET,
      headEndId: RISER_ID,
      waypoints: [[10.5, 1.6]],
    },
    {
      purpose: 'Stairs',
      position: [18.4, 14.4],
      bearingDeg: 300,
      specification: DOME,
      headEndId: RISER_ID,
      waypoints: [[10.5, 14.4]],
    },
  ],
  headEnds: [
    {
      id: RISER_ID,
      kind: 'riser',
      label: 'Riser',
      position: [10.5, 5.9],
      upstreamHeadEndId: RECORDER_ID,
      extraLengthM: 4,
    },
  ],
  areas: [{ name: 'Showroom', requiredLevel: 'O', rectangle: [1, 1, 12, 8.5] }],
  labels: [
    { text: 'Staff room', position: [16, 5.4] },
    { text: 'Stairs', position: [4, 12.4] },
  ],
  // prettier-ignore
  furniture: [
    [3.5, 4, 3, 1.2], [12, 10, 3.5, 1.2], [15, 2.8, 2, 1],
  ],
};

export const SHOP: SiteLayout = {
  id: 'shop',
  name: 'High Street shop',
  client: 'Example Retail Ltd',
  site: '12 High Street',
  ageDays: 0,
  reportNotes: 'Cables run above the suspended ceiling. Installation is outside opening hours.',
  floors: [groundFloor, firstFloor],
};
