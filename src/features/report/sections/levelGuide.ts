import type { DoriLevel } from '../../../core/model/fields';
import { lightColors as colors } from '../../../core/ui/tokens';
import { DORI_LEVELS, DORI_LEVELS_NEAR_TO_FAR, DORI_STANDARD_NAME } from '../../optics/doriLevels';
import {
  createRow,
  createSpace,
  createText,
  stackBlocks,
  wrapColumns,
  type Block,
  type Column,
} from '../html/blocks';
import { createHeading, SECTION_SPACE_PT } from '../html/elements';
import type { ReportContext } from '../reportContext';
import { formatLevelDensity } from './reportText';

const COLUMN_GAP_PT = 15;
const BADGE_SIDE_PT = 18;
const FACE_SIDE_PT = 72;

export function createLevelBadge(level: DoriLevel): Column {
  const style = `background:${colors.level[level]};color:${colors.onLevel[level]}`;
  return {
    block: { html: `<div class="badge" style="${style}">${level}</div>`, heightPt: BADGE_SIDE_PT },
    widthPt: BADGE_SIDE_PT + 6,
  };
}

function createLevelColumn(level: DoriLevel, widthPt: number, context: ReportContext): Column {
  const { name, meaning } = DORI_LEVELS[level];
  const faceUri = context.faceSampleUris[level];
  const face: Block[] = faceUri
    ? [
        {
          html: `<img class="photo" alt="" style="width:${FACE_SIDE_PT}pt;height:${FACE_SIDE_PT}pt" src="${faceUri}">`,
          heightPt: FACE_SIDE_PT,
        },
        createSpace(7.5),
      ]
    : [];
  const badge = createLevelBadge(level);
  const nameWidthPt = widthPt - badge.widthPt;
  const block = stackBlocks([
    ...face,
    createRow(
      [badge, { block: createText(name, 'bodyStrong', nameWidthPt), widthPt: nameWidthPt }],
      'centred',
    ),
    createSpace(4.5),
    createText(formatLevelDensity(level, context.formatter), 'note', widthPt),
    createText(meaning, 'cell', widthPt),
  ]);
  return { block, widthPt };
}

/** The four levels in plain words, each with a face at its pixel density. */
export function addLevelGuide(context: ReportContext): void {
  const { flow } = context;
  const columnWidthPt = Math.floor((flow.widthPt - 3 * COLUMN_GAP_PT) / 4);
  const columns = DORI_LEVELS_NEAR_TO_FAR.map((level) =>
    createLevelColumn(level, columnWidthPt, context),
  );
  const introduction =
    'The further a person is from a camera, the fewer pixels show their face. The levels name what you can still tell.';
  flow.addBlock(
    stackBlocks([
      createHeading('title', 'What the levels mean', DORI_STANDARD_NAME, flow.widthPt),
      createText(introduction, 'cell', flow.widthPt),
      createSpace(10.5),
      ...wrapColumns(columns, flow.widthPt, COLUMN_GAP_PT),
    ]),
    { spaceBeforePt: SECTION_SPACE_PT },
  );
}
