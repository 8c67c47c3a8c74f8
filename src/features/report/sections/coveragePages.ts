import type { PlanDocument } from '../../../core/model/planDocument';
import { lightColors as colors } from '../../../core/ui/tokens';
import type { Formatter } from '../../../core/units/formatter';
import {
  convertToCoveredPct,
  DEFAULT_MIN_COVERAGE_FRACTION,
  isAreaMet,
} from '../../coverage/areaCoverage';
import {
  computeFractionAtLevel,
  computeMapPercentages,
  type CoverageMap,
} from '../../coverage/coverageMap';
import { getAreaResults, getCoverageMap, type AreaResult } from '../../coverage/planCoverage';
import { sortNaturally } from '../../../core/units/naturalOrder';
import { computeMapColors } from '../../drawing/coverageMapLayer';
import { LIGHT_PALETTE } from '../../drawing/palette';
import { computeDrawnExtent, computeSheetExtent } from '../../drawing/planExtent';
import { DORI_LEVELS, DORI_LEVELS_NEAR_TO_FAR } from '../../optics/doriLevels';
import { fitSnugFrame } from '../figures/figureFrame';
import { createPlanFigure } from '../figures/planFigure';
import { fitLargeCaptionFrame, isCrowded } from '../figures/planSheets';
import { createRow, createSpace, createText, stackBlocks, type Block } from '../html/blocks';
import { createHeading, createLegend, FIGURE_TABLE_SPACE_PT } from '../html/elements';
import { addTable, computeFigureSizeAbove, type Table } from '../html/table';
import type { ReportContext } from '../reportContext';
import { describeTargetHeight, ignoresObstacles, NO_WALLS_NOTICE } from './reportText';

const BAR_HEIGHT_PT = 7.5;
const BASIS_NAMES = {
  areas: 'the marked areas',
  walls: 'the space inside the walls',
  plan: 'the plan',
};

function createAreaTable(results: readonly AreaResult[], formatter: Formatter): Table {
  return {
    title: 'Areas',
    headingLevel: 'heading',
    aside: `An area is met when ${convertToCoveredPct(DEFAULT_MIN_COVERAGE_FRACTION)}% of it reaches its level`,
    columns: [
      { title: 'Area', kind: 'text' },
      { title: 'Required level', kind: 'text' },
      { title: 'Size', kind: 'number' },
      { title: 'At that level', kind: 'number' },
      { title: 'Result', kind: 'number' },
    ],
    rows: sortNaturally(results, ({ area }) => area.name).map((result) => ({
      kind: 'data',
      cells: [
        { text: result.area.name, styleName: 'cellStrong' },
        DORI_LEVELS[result.area.requiredLevel].name,
        formatter.formatArea(result.areaM2),
        `${convertToCoveredPct(result.coveredFraction)}%`,
        isAreaMet(result) ? 'Met' : { text: 'Below level', styleName: 'warning' },
      ],
    })),
  };
}

/** The headline share, a bar of all shares, and the legend that names them. */
function createShares(planDocument: PlanDocument, map: CoverageMap, widthPt: number): Block {
  const { coneLevel } = planDocument.plan;
  const mapColors = computeMapColors(planDocument.plan, LIGHT_PALETTE);
  const percentages = computeMapPercentages(map);
  const shares = [
    ...DORI_LEVELS_NEAR_TO_FAR.map((level) => ({
      name: DORI_LEVELS[level].name,
      pct: percentages[level],
      color: mapColors[level],
    })),
    { name: 'Blind (hatched)', pct: percentages.blind, color: colors.danger },
  ];
  const bar = createRow(
    shares.map(({ pct, color }) => ({
      block: {
        html: `<div style="height:${BAR_HEIGHT_PT}pt;background:${color}"></div>`,
        heightPt: BAR_HEIGHT_PT,
      },
      widthPt: (widthPt * pct) / 100,
    })),
    'bar',
  );
  const legendEntries = shares.map(({ name, pct, color }) => ({
    text: `${name} ${pct}%`,
    swatchStyle: `background:${color}`,
  }));
  const coveredPct = convertToCoveredPct(computeFractionAtLevel(map, coneLevel));
  const headline = `${coveredPct}% of ${BASIS_NAMES[map.basis]} at ${DORI_LEVELS[coneLevel].name} or better`;
  return stackBlocks([
    createSpace(12),
    createText(headline, 'bodyStrong', widthPt),
    createSpace(4.5),
    bar,
    createSpace(6),
    createLegend(legendEntries, widthPt),
    ...(ignoresObstacles(planDocument) ? [createText(NO_WALLS_NOTICE, 'note', widthPt)] : []),
  ]);
}

/** Adds nothing for an uncalibrated plan, which a warning reports. */
export function addCoveragePage(context: ReportContext, planDocument: PlanDocument): void {
  const { flow, formatter } = context;
  const { widthPt } = flow;
  const { targetHeightM } = context.document.project;
  const coverageMap = getCoverageMap(planDocument, targetHeightM);
  if (!coverageMap) return;

  const results = getAreaResults(planDocument, targetHeightM);
  const table = createAreaTable(results, formatter);
  const aside = `Best level ${describeTargetHeight(context)}`;
  const heading = createHeading('title', `Coverage: ${planDocument.plan.name}`, aside, widthPt);
  const shares = createShares(planDocument, coverageMap, widthPt);

  flow.startPage();
  const fullHeightPt = flow.remainingHeightPt - heading.heightPt - shares.heightPt;
  const maxSize = computeFigureSizeAbove(table, { widthPt, heightPt: fullHeightPt });
  const extent =
    coverageMap.basis === 'plan'
      ? computeSheetExtent(planDocument)
      : computeDrawnExtent(planDocument, targetHeightM);
  const frame =
    fitLargeCaptionFrame(planDocument, extent, maxSize, targetHeightM) ??
    fitSnugFrame(extent, maxSize);
  const figure = createPlanFigure(context, planDocument, frame, {
    coverageMap,
    detail: isCrowded(planDocument, extent, frame.scale) ? 'overview' : 'full',
    hiddenLayers: ['cables', 'labels'],
    areaCaptions: new Map(
      results.map(({ area, coveredFraction }) => [
        area.id,
        `${convertToCoveredPct(coveredFraction)}%`,
      ]),
    ),
  });
  flow.addBlock(stackBlocks([heading, figure, shares]));
  addTable(flow, table, FIGURE_TABLE_SPACE_PT);
}
