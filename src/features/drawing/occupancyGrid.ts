import { hasBoundsOverlap, type Bounds } from '../../core/geometry/bounds';

const CELL_SIZE = 48;
/** Packs a cell's row and column into one key. A collision costs only extra comparisons. */
const ROW_STRIDE = 16_384;

/** The screen boxes placed so far. A query costs the same however many there are. */
export class OccupancyGrid {
  private readonly boxesByCell = new Map<number, Bounds[]>();

  isFree(box: Bounds): boolean {
    for (const key of listCellKeys(box)) {
      const boxes = this.boxesByCell.get(key);
      if (boxes?.some((other) => hasBoundsOverlap(box, other))) return false;
    }
    return true;
  }

  addBox(box: Bounds): void {
    for (const key of listCellKeys(box)) {
      const boxes = this.boxesByCell.get(key);
      if (boxes) boxes.push(box);
      else this.boxesByCell.set(key, [box]);
    }
  }

  /** Adds `box` unless it overlaps an earlier one, and returns whether it was added. */
  claimBox(box: Bounds): boolean {
    const isFree = this.isFree(box);
    if (isFree) this.addBox(box);
    return isFree;
  }
}

function listCellKeys({ minX, minY, maxX, maxY }: Bounds): number[] {
  const keys: number[] = [];
  for (let row = Math.floor(minY / CELL_SIZE); row * CELL_SIZE <= maxY; row++) {
    for (let column = Math.floor(minX / CELL_SIZE); column * CELL_SIZE <= maxX; column++) {
      keys.push(row * ROW_STRIDE + column);
    }
  }
  return keys;
}
