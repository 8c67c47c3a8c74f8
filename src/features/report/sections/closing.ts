import { createLines, createProseLines, stackBlocks, type Block } from '../html/blocks';
import { createHeading, createWarning, SECTION_SPACE_PT } from '../html/elements';
import type { PageFlow } from '../html/pageFlow';
import type { ReportContext } from '../reportContext';
import { ignoresObstacles, NO_WALLS_NOTICE } from './reportText';

/** Keeps the heading with the first three of `blocks`, and repeats it on each further page. */
function addUnderHeading(flow: PageFlow, title: string, blocks: readonly Block[], gapPt: number) {
  const [firstBlock, ...otherBlocks] = blocks;
  if (!firstBlock) return;
  const heading = createHeading('title', title, '', flow.widthPt);
  const continuation = createHeading('heading', `${title}, continued`, '', flow.widthPt);
  flow.ensureSpace(SECTION_SPACE_PT + stackBlocks([heading, ...blocks.slice(0, 3)]).heightPt);
  flow.addBlock(stackBlocks([heading, firstBlock]), { spaceBeforePt: SECTION_SPACE_PT });
  for (const block of otherBlocks) flow.addBlock(block, { spaceBeforePt: gapPt, continuation });
}

export function addNotes({ flow, document }: ReportContext): void {
  addUnderHeading(flow, 'Notes', createProseLines(document.reportOptions.notes, flow.widthPt), 0);
}

export function addWarnings({ flow }: ReportContext, warnings: readonly string[]): void {
  const blocks = warnings.map((warning) => createWarning(warning, flow.widthPt));
  addUnderHeading(flow, 'Points to check', blocks, 4.5);
}

/** Plan and coverage pages say this under each figure; without them it is said once. */
export function addObstacleNotice({ flow, document }: ReportContext): void {
  const { sections } = document.reportOptions;
  const planNames = document.plans.filter(ignoresObstacles).map(({ plan }) => plan.name);
  if (sections.plan || sections.coverage || planNames.length === 0) return;
  createLines(`${planNames.join(', ')}: ${NO_WALLS_NOTICE}`, 'note', flow.widthPt).forEach(
    (line, index) => flow.addBlock(line, { spaceBeforePt: index === 0 ? 15 : 0 }),
  );
}
