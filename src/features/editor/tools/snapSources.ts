import {
  createVertexSnapSource,
  snapToDevice,
  snapToGrid,
  snapToVertex,
  snapToWall,
  type SnapSource,
} from '../document/snapping';
import { snapToWallMount } from '../walls/wallMountSnap';

// Each list is in order of preference.

export const VERTEX_SNAP_SOURCES: readonly SnapSource[] = [
  snapToDevice,
  snapToVertex,
  snapToWall,
  snapToGrid,
];

/** Markers do not snap to other markers, which they would hide. */
export const MARKER_SNAP_SOURCES: readonly SnapSource[] = [snapToVertex, snapToWall, snapToGrid];

export const CAMERA_SNAP_SOURCES: readonly SnapSource[] = [
  snapToWallMount,
  createVertexSnapSource(['routes']),
  snapToGrid,
];
