import { escapeMarkup } from './escapeMarkup';
import { roundCoordinate } from './pathData';
import type { PathShape, Shape, TextShape } from './shapes';

function formatAttributes(attributes: Record<string, string | number | undefined>): string {
  return Object.entries(attributes)
    .map(([name, value]) => (value === undefined ? '' : ` ${name}="${value}"`))
    .join('');
}

function renderPath(shape: PathShape, idPrefix: string): string {
  const path = `<path${formatAttributes({
    d: shape.pathData,
    fill: shape.fill ?? 'none',
    'fill-opacity': shape.fillOpacity,
    'fill-rule': shape.fillRule,
    stroke: shape.stroke,
    'stroke-opacity': shape.strokeOpacity,
    'stroke-width': shape.strokeWidth,
    'stroke-dasharray': shape.dashLengths?.join(' '),
  })}/>`;
  if (shape.clipPathData === undefined) return path;

  const clipId = `${idPrefix}-${shape.key}`;
  return (
    `<clipPath id="${clipId}"><path d="${shape.clipPathData}" clip-rule="evenodd"/></clipPath>` +
    `<g clip-path="url(#${clipId})">${path}</g>`
  );
}

function renderText({ x, y, fill, fontSize, text }: TextShape): string {
  const position = { x: roundCoordinate(x), y: roundCoordinate(y) };
  return `<text${formatAttributes({ ...position, fill, 'font-size': fontSize })}>${escapeMarkup(text)}</text>`;
}

/** Renders `shapes` as an SVG group. `idPrefix` must be unique in the document that holds it. */
export function renderShapes(shapes: readonly Shape[], idPrefix: string): string {
  const elements = shapes.map((shape) =>
    shape.kind === 'path' ? renderPath(shape, idPrefix) : renderText(shape),
  );
  return `<g stroke-linecap="round" stroke-linejoin="round" text-anchor="middle" font-weight="600">${elements.join('')}</g>`;
}
