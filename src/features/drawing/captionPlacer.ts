import { expandBounds, type Bounds } from '../../core/geometry/bounds';
import { clampNumber } from '../../core/geometry/clamp';
import type { Point } from '../../core/geometry/point';
import {
  CAPTION_FONT_SIZE,
  CAPTION_LINE_HEIGHT,
  CAPTION_PADDING_Y,
  createCentredBox,
  type CaptionSize,
} from './markerSizes';
import { OccupancyGrid } from './occupancyGrid';
import { formatRoundedBox } from './pathData';
import { mergePaths, type Shape, type TextShape } from './shapes';

/** From the top of a line to the baseline that centres Inter's capitals in it. */
const BASELINE_OFFSET = CAPTION_LINE_HEIGHT / 2 + CAPTION_FONT_SIZE * 0.36;

const EDGE_MARGIN = 3;

export interface CaptionColors {
  readonly background: string;
  readonly text: string;
}

/** Places captions one by one, each where it overlaps nothing placed before it. */
export class CaptionPlacer {
  private readonly grid = new OccupancyGrid();
  private readonly boxPathsByColor = new Map<string, string[]>();
  private readonly texts: TextShape[] = [];
  private readonly screenBounds: Bounds;
  private readonly outlineColor: string;

  /** The outline tells a caption that covers part of a wall from a gap in that wall. */
  constructor(screenBounds: Bounds, outlineColor: string) {
    this.outlineColor = outlineColor;
    this.screenBounds = screenBounds;
  }

  reserveBox(box: Bounds): void {
    this.grid.addBox(box);
  }

  /** The point nearest to `centre` at which a caption of `size` is wholly on screen. */
  moveOnScreen(centre: Point, { width, height }: CaptionSize): Point {
    const { minX, minY, maxX, maxY } = expandBounds(this.screenBounds, -EDGE_MARGIN);
    return {
      x: clampNumber(centre.x, minX + width / 2, maxX - width / 2),
      y: clampNumber(centre.y, minY + height / 2, maxY - height / 2),
    };
  }

  /** Returns whether one of `candidateCentres` had room for the caption, wholly on screen. */
  placeCaption(
    key: string,
    size: CaptionSize,
    candidateCentres: readonly Point[],
    colors: CaptionColors,
  ): boolean {
    for (const centre of candidateCentres) {
      const box = createCentredBox(centre, size.width, size.height);
      if (this.isOnScreen(box) && this.grid.isFree(box)) {
        this.addCaption(key, size, centre, colors);
        return true;
      }
    }
    return false;
  }

  /** Adds the caption at `centre`, whatever lies there. */
  addCaption(key: string, size: CaptionSize, centre: Point, colors: CaptionColors): void {
    const box = createCentredBox(centre, size.width, size.height);
    this.grid.addBox(box);

    const boxPaths = this.boxPathsByColor.get(colors.background) ?? [];
    boxPaths.push(formatRoundedBox(box, 5));
    this.boxPathsByColor.set(colors.background, boxPaths);

    size.lines.forEach((text, lineIndex) =>
      this.texts.push({
        kind: 'text',
        key: `${key}-${lineIndex}`,
        text,
        x: centre.x,
        y: box.minY + CAPTION_PADDING_Y + lineIndex * CAPTION_LINE_HEIGHT + BASELINE_OFFSET,
        fontSize: CAPTION_FONT_SIZE,
        fill: colors.text,
      }),
    );
  }

  listShapes(): Shape[] {
    const boxes = [...this.boxPathsByColor].flatMap(([fill, paths]) =>
      mergePaths(`captions-${fill}`, paths, {
        fill,
        fillOpacity: 0.94,
        stroke: this.outlineColor,
        strokeOpacity: 0.3,
        strokeWidth: 0.75,
      }),
    );
    return [...boxes, ...this.texts];
  }

  private isOnScreen({ minX, minY, maxX, maxY }: Bounds): boolean {
    const screen = this.screenBounds;
    return minX >= screen.minX && maxX <= screen.maxX && minY >= screen.minY && maxY <= screen.maxY;
  }
}
