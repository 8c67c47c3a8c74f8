import { escapeMarkup } from '../../drawing/escapeMarkup';
import { measureText, wrapText } from '../../drawing/textLayout';
import { TEXT_STYLES, type TextStyleName } from './textStyles';

/** Markup with a known height. Pagination works on these, and never inside one. */
export interface Block {
  readonly html: string;
  readonly heightPt: number;
}

export interface Column {
  readonly block: Block;
  readonly widthPt: number;
  readonly className?: string;
}

export const EMPTY_BLOCK: Block = { html: '', heightPt: 0 };

/** Latin, Greek, Cyrillic and East Asian letters, then Hebrew and Arabic ones, which are captured. */
const FIRST_LETTER = /[a-z\u00c0-\u024f\u0370-\u058f\u3040-\ud7a3]|([\u05d0-\u05ea\u0620-\u064a])/i;

export function measureStyledText(text: string, styleName: TextStyleName): number {
  return Math.ceil(measureText(text, TEXT_STYLES[styleName].sizePt)) + 1;
}

function createLine(text: string, styleName: TextStyleName, attributes = ''): Block {
  return {
    html: `<p class="${styleName}"${attributes}>${escapeMarkup(text)}</p>`,
    heightPt: TEXT_STYLES[styleName].lineHeightPt,
  };
}

/** One block per line. Lines are broken here, so that every print engine gives the same height. */
export function createLines(text: string, styleName: TextStyleName, widthPt: number): Block[] {
  const lines = wrapText(text.replace(/[\t\r\n]/g, ' '), TEXT_STYLES[styleName].sizePt, widthPt);
  return lines.map((line) => createLine(line, styleName));
}

/**
 * Like `createLines` for notes: keeps line breaks, and aligns each paragraph by its script. A run of
 * empty lines counts as one, so that it cannot fill a page.
 */
export function createProseLines(text: string, widthPt: number): Block[] {
  const paragraphs = text
    .trim()
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .filter((paragraph, index, all) => paragraph.trim() !== '' || all[index - 1]?.trim());
  return paragraphs.flatMap((paragraph) => {
    const direction = FIRST_LETTER.exec(paragraph)?.[1] ? 'rtl' : 'ltr';
    const lines = wrapText(paragraph.replace(/\t/g, '    '), TEXT_STYLES.body.sizePt, widthPt);
    return lines.map((line) => createLine(line, 'body', ` dir="${direction}"`));
  });
}

export function createText(text: string, styleName: TextStyleName, widthPt: number): Block {
  return stackBlocks(createLines(text, styleName, widthPt));
}

/** Sets `text` in the first of `styleNames` that needs at most `maxLineCount` lines, else the last. */
export function createFittedText(
  text: string,
  styleNames: readonly TextStyleName[],
  widthPt: number,
  maxLineCount: number,
): Block {
  let lines: Block[] = [];
  for (const styleName of styleNames) {
    lines = createLines(text, styleName, widthPt);
    if (lines.length <= maxLineCount) break;
  }
  return stackBlocks(lines);
}

export function createSpace(heightPt: number): Block {
  return { html: `<div style="height:${heightPt}pt"></div>`, heightPt };
}

export function sumHeights(blocks: readonly Block[]): number {
  return blocks.reduce((sum, { heightPt }) => sum + heightPt, 0);
}

export function stackBlocks(blocks: readonly Block[]): Block {
  return { html: blocks.map(({ html }) => html).join(''), heightPt: sumHeights(blocks) };
}

export function createRow(columns: readonly Column[], className = ''): Block {
  const cells = columns.map(
    ({ block, widthPt, className: cellClassName = '' }) =>
      `<div class="${cellClassName}" style="width:${widthPt}pt">${block.html}</div>`,
  );
  return {
    html: `<div class="row ${className}">${cells.join('')}</div>`,
    heightPt: Math.max(0, ...columns.map(({ block }) => block.heightPt)),
  };
}

export function createGap(widthPt: number): Column {
  return { block: EMPTY_BLOCK, widthPt };
}

/** `block` must be laid out for the box's width less twice `paddingXPt`. */
export function createBox(
  block: Block,
  className: string,
  paddingYPt: number,
  paddingXPt: number,
): Block {
  return {
    html: `<div class="${className}" style="padding:${paddingYPt}pt ${paddingXPt}pt">${block.html}</div>`,
    heightPt: block.heightPt + 2 * paddingYPt,
  };
}

/** Puts `columns` into as many rows of `widthPt` as they need, `gapPt` apart. */
export function wrapColumns(columns: readonly Column[], widthPt: number, gapPt: number): Block[] {
  const rows: Column[][] = [];
  let rowWidthPt = Infinity;
  for (const column of columns) {
    if (rowWidthPt + gapPt + column.widthPt > widthPt) {
      rows.push([column]);
      rowWidthPt = column.widthPt;
    } else {
      rows[rows.length - 1]?.push(createGap(gapPt), column);
      rowWidthPt += gapPt + column.widthPt;
    }
  }
  return rows.map((row) => createRow(row));
}
