/** Widths, dashes and coordinates share one unit: that of the list that holds the shape. */
export interface PathShape {
  readonly kind: 'path';
  readonly key: string;
  readonly pathData: string;
  readonly fill?: string;
  readonly fillOpacity?: number;
  /** The default, nonzero, fills overlapping rings of equal winding as their union. */
  readonly fillRule?: 'evenodd';
  readonly stroke?: string;
  readonly strokeOpacity?: number;
  readonly strokeWidth?: number;
  readonly dashLengths?: readonly number[];
  /** Rings, under the even-odd rule, outside which nothing is painted. */
  readonly clipPathData?: string;
}

/** One line of semibold text, centred on `x`, with its baseline at `y`. */
export interface TextShape {
  readonly kind: 'text';
  readonly key: string;
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly fontSize: number;
  readonly fill: string;
}

export type Shape = PathShape | TextShape;

/** Shapes in paint order: all of `planShapes`, then all of `screenShapes`. */
export interface Drawing {
  /** In plan pixels. */
  readonly planShapes: readonly PathShape[];
  /** In screen units, with the origin at the plan's origin. They keep their size at any zoom. */
  readonly screenShapes: readonly Shape[];
  /** Visible cameras, head-ends and labels whose caption did not fit. */
  readonly omittedCaptionCount: number;
}

export type PathStyle = Omit<PathShape, 'kind' | 'key' | 'pathData'>;

/** Merges `pathDataParts` into one shape, or into none when they are all empty. */
export function mergePaths(
  key: string,
  pathDataParts: readonly string[],
  style: PathStyle,
): PathShape[] {
  const pathData = pathDataParts.join('');
  return pathData === '' ? [] : [{ kind: 'path', key, pathData, ...style }];
}
