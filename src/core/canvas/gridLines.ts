import type { Bounds } from '../geometry/bounds';
import type { UnitSystem } from '../model/settings';
import { METRES_PER_FOOT } from '../units/length';
import { chooseScaleBarLength } from './scaleBarLength';
import { convertToScreen, type Size, type Viewport } from './viewport';

const MAX_CELL_SIDE_DP = 36;
const CELLS_PER_MAJOR_LINE = 10;
const MIN_CELL_SIDE_M = { metric: 0.5, imperial: METRES_PER_FOOT };

interface GridOptions {
  readonly contentSize: Size;
  readonly pxPerMetre: number;
  readonly units: UnitSystem;
  readonly viewport: Viewport;
  readonly visibleBounds: Bounds;
}

/** SVG paths, in screen dp, of the visible grid lines. Cells grow as the view zooms out. */
export function createGridPaths({
  contentSize,
  pxPerMetre,
  units,
  viewport,
  visibleBounds,
}: GridOptions): { minor: string; major: string } {
  const { lengthM } = chooseScaleBarLength(MAX_CELL_SIDE_DP / viewport.scale / pxPerMetre, units);
  const cellSidePx = Math.max(lengthM, MIN_CELL_SIDE_M[units]) * pxPerMetre;
  const minX = Math.max(0, visibleBounds.minX);
  const minY = Math.max(0, visibleBounds.minY);
  const maxX = Math.min(contentSize.width, visibleBounds.maxX);
  const maxY = Math.min(contentSize.height, visibleBounds.maxY);
  const paths = { minor: '', major: '' };
  if (minX > maxX || minY > maxY) return paths;

  const start = convertToScreen({ x: minX, y: minY }, viewport);
  const end = convertToScreen({ x: maxX, y: maxY }, viewport);
  const addLines = (minPx: number, maxPx: number, createLine: (positionPx: number) => string) => {
    for (let index = Math.ceil(minPx / cellSidePx); index * cellSidePx <= maxPx; index++) {
      paths[index % CELLS_PER_MAJOR_LINE === 0 ? 'major' : 'minor'] += createLine(
        index * cellSidePx,
      );
    }
  };
  addLines(minX, maxX, (x) => `M${x * viewport.scale + viewport.offsetX} ${start.y}V${end.y}`);
  addLines(minY, maxY, (y) => `M${start.x} ${y * viewport.scale + viewport.offsetY}H${end.x}`);
  return paths;
}
