import type { Bounds } from '../../core/geometry/bounds';
import type { Point } from '../../core/geometry/point';

export type Rings = readonly (readonly Point[])[];

export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatMove({ x, y }: Point): string {
  return `M${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

export function formatPolyline(points: readonly Point[]): string {
  const coordinates: number[] = [];
  for (const { x, y } of points) {
    coordinates.push(Math.round(x * 10) / 10, Math.round(y * 10) / 10);
  }
  return coordinates.length === 0 ? '' : `M${coordinates.join(' ')}`;
}

export function formatRings(rings: Rings): string {
  return rings.map((ring) => (ring.length === 0 ? '' : `${formatPolyline(ring)}Z`)).join('');
}

/** Path data relative to the current point, which is the centre. */
export function formatRelativeCircle(radius: number): string {
  const r = roundCoordinate(radius);
  return `m${-r} 0a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`;
}

export function formatCircle(centre: Point, radius: number): string {
  return formatMove(centre) + formatRelativeCircle(radius);
}

export function formatRoundedBox({ minX, minY, maxX, maxY }: Bounds, radius: number): string {
  const width = roundCoordinate(maxX - minX - 2 * radius);
  const height = roundCoordinate(maxY - minY - 2 * radius);
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    formatMove({ x: minX + radius, y: minY }) +
    `h${width}${arc} ${radius} ${radius}v${height}${arc} ${-radius} ${radius}` +
    `h${-width}${arc} ${-radius} ${-radius}v${-height}${arc} ${radius} ${-radius}z`
  );
}
