import { weakMapMemoize } from 'reselect';
import type { PageSize } from '../../../core/services/services';
import {
  createBox,
  createLines,
  createRow,
  EMPTY_BLOCK,
  measureStyledText,
  stackBlocks,
  sumHeights,
  type Block,
} from './blocks';
import { createHeading, FIGURE_TABLE_SPACE_PT, SECTION_SPACE_PT } from './elements';
import type { PageFlow } from './pageFlow';
import type { TextStyleName } from './textStyles';

const CELL_PADDING_X_PT = 4.5;
const CELL_PADDING_Y_PT = 4.5;
const RULE_PT = 0.75;
/** A table up to this share of a page moves to the next page whole. */
const MAX_UNBROKEN_FRACTION = 0.5;
const MIN_SHARED_FIGURE_HEIGHT_PT = 340;
const MIN_TEXT_COLUMN_WIDTH_PT = 56;
/** A taller row is split into parts, so that no cell can outgrow a page. */
const MAX_ROW_LINE_COUNT = 24;

const CELL_CLASS_NAMES = { text: '', number: 'right', checkbox: 'right checkbox' };

export interface TableColumn {
  readonly title: string;
  /** Text wraps when the table is too wide. The others keep their width and are right-aligned. */
  readonly kind: 'text' | 'number' | 'checkbox';
}

interface RichCell {
  readonly text: string;
  readonly styleName?: TextStyleName;
  /** A muted second line. */
  readonly detail?: string;
}

export type Cell = string | RichCell;

/** A full-width row. A group is kept with the row after it, and a total with the row before. */
interface BandRow {
  readonly kind: 'group' | 'total';
  readonly text: string;
  readonly aside?: string;
}

export type TableRow = { readonly kind: 'data'; readonly cells: readonly Cell[] } | BandRow;

export interface Table {
  readonly title: string;
  readonly headingLevel: 'title' | 'heading';
  readonly aside?: string;
  readonly columns: readonly TableColumn[];
  readonly rows: readonly TableRow[];
}

function resolveCell(cell: Cell, defaultStyleName: TextStyleName) {
  if (typeof cell === 'string') return { text: cell, styleName: defaultStyleName, detail: '' };
  return {
    text: cell.text,
    styleName: cell.styleName ?? defaultStyleName,
    detail: cell.detail ?? '',
  };
}

function measureColumns({ columns, rows }: Table): number[] {
  return columns.map(({ title }, columnIndex) => {
    let widthPt = measureStyledText(title, 'columnTitle');
    for (const row of rows) {
      if (row.kind !== 'data') continue;
      const { text, detail } = resolveCell(row.cells[columnIndex] ?? '', 'cell');
      widthPt = Math.max(
        widthPt,
        measureStyledText(text, 'cell'),
        measureStyledText(detail, 'detail'),
      );
    }
    return widthPt + 2 * CELL_PADDING_X_PT;
  });
}

/** The limit that, applied to each of `widthsPt`, makes them sum to `availablePt`. */
function computeWidthLimit(widthsPt: readonly number[], availablePt: number): number {
  const ascending = [...widthsPt].sort((first, second) => first - second);
  let remainingPt = availablePt;
  for (const [index, widthPt] of ascending.entries()) {
    const sharePt = remainingPt / (ascending.length - index);
    if (widthPt > sharePt) return sharePt;
    remainingPt -= widthPt;
  }
  return Infinity;
}

function computeColumnWidths(table: Table, tableWidthPt: number): number[] {
  const naturalWidthsPt = measureColumns(table);
  const sumWidths = (widthsPt: number[]) => widthsPt.reduce((sum, widthPt) => sum + widthPt, 0);
  const isText = (_: unknown, index: number) => table.columns[index]?.kind === 'text';

  const sparePt = tableWidthPt - sumWidths(naturalWidthsPt);
  if (sparePt >= 0)
    return naturalWidthsPt.map((widthPt) => widthPt + sparePt / table.columns.length);

  const textWidthsPt = naturalWidthsPt.filter(isText);
  const textLimitPt = computeWidthLimit(textWidthsPt, sumWidths(textWidthsPt) + sparePt);
  if (textLimitPt >= MIN_TEXT_COLUMN_WIDTH_PT) {
    return naturalWidthsPt.map((widthPt, index) =>
      isText(widthPt, index) ? Math.min(widthPt, textLimitPt) : widthPt,
    );
  }
  const limitPt = computeWidthLimit(naturalWidthsPt, tableWidthPt);
  return naturalWidthsPt.map((widthPt) => Math.min(widthPt, limitPt));
}

interface ColumnLayout {
  readonly kind: TableColumn['kind'];
  readonly widthPt: number;
}

function createRowParts(
  cells: readonly Cell[],
  layouts: readonly ColumnLayout[],
  defaultStyleName: TextStyleName,
  className: string,
): Block[] {
  const cellLines = layouts.map(({ widthPt }, index) => {
    const { text, styleName, detail } = resolveCell(cells[index] ?? '', defaultStyleName);
    const textWidthPt = widthPt - 2 * CELL_PADDING_X_PT;
    const lines = createLines(text, styleName, textWidthPt);
    return detail ? lines.concat(createLines(detail, 'detail', textWidthPt)) : lines;
  });

  const partCount = Math.ceil(
    Math.max(...cellLines.map(({ length }) => length)) / MAX_ROW_LINE_COUNT,
  );
  return Array.from({ length: partCount }, (_, partIndex) => {
    const firstLine = partIndex * MAX_ROW_LINE_COUNT;
    const columns = layouts.map(({ kind, widthPt }, index) => {
      const lines = cellLines[index]?.slice(firstLine, firstLine + MAX_ROW_LINE_COUNT) ?? [];
      return {
        block: createBox(
          stackBlocks(lines),
          CELL_CLASS_NAMES[kind],
          CELL_PADDING_Y_PT,
          CELL_PADDING_X_PT,
        ),
        widthPt,
      };
    });
    const isLastPart = partIndex === partCount - 1;
    const row = createRow(columns, `tableRow ${isLastPart ? className : 'tableContinued'}`);
    return { html: row.html, heightPt: row.heightPt + RULE_PT };
  });
}

function createBand({ kind, text, aside = '' }: BandRow, widthPt: number): Block {
  const styleName: TextStyleName = kind === 'total' ? 'cellStrong' : 'cell';
  const asideWidthPt = Math.min(
    widthPt / 2,
    measureStyledText(aside, styleName) + 2 * CELL_PADDING_X_PT,
  );
  const layouts = [
    { kind: 'text', widthPt: widthPt - asideWidthPt },
    { kind: 'number', widthPt: asideWidthPt },
  ] as const;
  const className = kind === 'total' ? 'tableTotal' : 'tableGroup';
  return stackBlocks(
    createRowParts([text, { text: aside, styleName }], layouts, 'cellStrong', className),
  );
}

/** Rows that stay together, and what precedes them when they start a page. */
interface TableSegment {
  readonly block: Block;
  readonly continuation?: Block;
}

/** The first segment holds the heading. None ends with a group row or starts with a total. */
function computeSegments(table: Table, widthPt: number): TableSegment[] {
  const widthsPt = computeColumnWidths(table, widthPt);
  const layouts = table.columns.map(({ kind }, index) => ({
    kind,
    widthPt: Math.floor((widthsPt[index] ?? 0) * 100) / 100,
  }));
  const titles = table.columns.map(({ title }) => title);
  const header = stackBlocks(createRowParts(titles, layouts, 'columnTitle', 'tableHeader'));
  const createTop = (level: Table['headingLevel'], title: string) =>
    stackBlocks([createHeading(level, title, table.aside ?? '', widthPt), header]);
  const repeatedTop = createTop('heading', `${table.title}, continued`);

  const segments: TableSegment[] = [];
  let leadingBlocks = [createTop(table.headingLevel, table.title)];
  let groupContinuation = repeatedTop;
  for (const row of table.rows) {
    if (row.kind === 'group') {
      leadingBlocks.push(createBand(row, widthPt));
      const repeatedBand = createBand({ ...row, text: `${row.text}, continued` }, widthPt);
      groupContinuation = stackBlocks([repeatedTop, repeatedBand]);
    } else if (row.kind === 'data') {
      for (const part of createRowParts(row.cells, layouts, 'cell', '')) {
        const continuation = leadingBlocks.length > 0 ? repeatedTop : groupContinuation;
        segments.push({
          block: stackBlocks([...leadingBlocks, part]),
          continuation: segments.length > 0 ? continuation : undefined,
        });
        leadingBlocks = [];
      }
    } else {
      const previous = segments.pop();
      const block = stackBlocks([previous?.block ?? EMPTY_BLOCK, createBand(row, widthPt)]);
      segments.push({ ...previous, block });
    }
  }
  return segments;
}

/** A table is measured to size the figure above it, and then printed. */
const getSegments = weakMapMemoize(computeSegments);

function sumSegmentHeights(segments: readonly TableSegment[]): number {
  return sumHeights(segments.map(({ block }) => block));
}

/** What `table` leaves of `fullSize` for a figure above it; all of it when that would be too little. */
export function computeFigureSizeAbove(table: Table | undefined, fullSize: PageSize): PageSize {
  if (!table) return fullSize;
  const { widthPt } = fullSize;
  const tableHeightPt = FIGURE_TABLE_SPACE_PT + sumSegmentHeights(getSegments(table, widthPt));
  const heightPt = fullSize.heightPt - tableHeightPt;
  return heightPt >= MIN_SHARED_FIGURE_HEIGHT_PT ? { widthPt, heightPt } : fullSize;
}

/** Adds `table` row by row, repeating its header on each page. A table without rows adds nothing. */
export function addTable(flow: PageFlow, table: Table, spaceBeforePt = SECTION_SPACE_PT): void {
  const segments = getSegments(table, flow.widthPt);
  if (segments.length === 0) return;
  const isShort = sumSegmentHeights(segments) <= flow.pageHeightPt * MAX_UNBROKEN_FRACTION;
  flow.ensureSpace(spaceBeforePt + sumSegmentHeights(isShort ? segments : segments.slice(0, 3)));
  segments.forEach(({ block, continuation }, index) =>
    flow.addBlock(block, { continuation, spaceBeforePt: index === 0 ? spaceBeforePt : 0 }),
  );
}
