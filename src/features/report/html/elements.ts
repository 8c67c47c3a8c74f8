import {
  createBox,
  createFittedText,
  createGap,
  createRow,
  createSpace,
  createText,
  measureStyledText,
  stackBlocks,
  wrapColumns,
  type Block,
} from './blocks';

export const SECTION_SPACE_PT = 30;
export const FIGURE_TABLE_SPACE_PT = 16.5;
const ASIDE_GAP_PT = 18;
const MAX_ASIDE_FRACTION = 0.56;

/** A heading with a muted remark at the right margin, and the space below both. */
export function createHeading(
  level: 'title' | 'heading',
  text: string,
  aside: string,
  widthPt: number,
): Block {
  const asideWidthPt = Math.min(measureStyledText(aside, 'note'), widthPt * MAX_ASIDE_FRACTION);
  const textWidthPt = widthPt - asideWidthPt - ASIDE_GAP_PT;
  const textBlock = createFittedText(text, [level, 'heading', 'bodyStrong'], textWidthPt, 2);
  const row = createRow(
    [
      { block: textBlock, widthPt: textWidthPt },
      createGap(ASIDE_GAP_PT),
      { block: createText(aside, 'note', asideWidthPt), widthPt: asideWidthPt, className: 'right' },
    ],
    'bottom',
  );
  return stackBlocks([row, createSpace(level === 'title' ? 10.5 : 6)]);
}

export function createWarning(text: string, widthPt: number): Block {
  return createBox(createText(text, 'warning', widthPt - 21), 'warningPanel', 7.5, 10.5);
}

export interface Statistic {
  readonly value: string;
  readonly caption: string;
}

/** Up to `columnCount` large figures side by side. */
export function createStatistics(
  statistics: readonly Statistic[],
  widthPt: number,
  columnCount = statistics.length,
): Block {
  const columnWidthPt = widthPt / columnCount;
  const textWidthPt = columnWidthPt - 15;
  // All values take the largest style in which each of them fits one line.
  const styleName = statistics.every(
    ({ value }) => measureStyledText(value, 'title') <= textWidthPt,
  )
    ? 'title'
    : 'heading';
  return createRow(
    statistics.map(({ value, caption }) => ({
      block: stackBlocks([
        createText(value, styleName, textWidthPt),
        createText(caption, 'note', textWidthPt),
      ]),
      widthPt: columnWidthPt,
      className: 'statistic',
    })),
  );
}

export interface LegendEntry {
  readonly text: string;
  /** CSS declarations for the swatch. */
  readonly swatchStyle: string;
}

export function createLegend(entries: readonly LegendEntry[], widthPt: number): Block {
  const columns = entries.map(({ text, swatchStyle }) => {
    const textWidthPt = measureStyledText(text, 'note');
    const { html, heightPt } = createText(text, 'note', textWidthPt);
    const swatch = `<div class="swatch" style="${swatchStyle}"></div>`;
    return {
      block: { html: `<div class="row centred">${swatch}${html}</div>`, heightPt },
      widthPt: textWidthPt + 18,
    };
  });
  return stackBlocks(wrapColumns(columns, widthPt, 12));
}
