import type { PageSize } from '../../../core/services/services';
import { lightColors as colors } from '../../../core/ui/tokens';
import interSubset from './interSubset.json';
import { computeContentSize, PAGE_MARGIN_PT, PAGE_SLACK_PT } from './pageGeometry';
import { TEXT_STYLES } from './textStyles';

/** iOS prints as soon as the page has loaded. `swap` keeps text visible if the font is not decoded yet. */
function createFontFace(weight: number, base64: string): string {
  return `@font-face{font-family:ReportInter;font-weight:${weight};font-display:swap;src:url(data:font/woff2;base64,${base64}) format("woff2")}`;
}

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([name, { sizePt, lineHeightPt, weight, color }]) =>
    `.${name}{font-size:${sizePt}pt;line-height:${lineHeightPt}pt;min-height:${lineHeightPt}pt;font-weight:${weight};color:${color}}`,
);

/**
 * iOS lays a page out at 1.25 px per point, not CSS's 1.33, and then shrinks wider content to fit.
 * `.page` has the paper's full width, so that this shrinking restores the true size.
 */
export function createStylesheet(pageSize: PageSize): string {
  const content = computeContentSize(pageSize);
  return `
${createFontFace(400, interSubset.regular)}
${createFontFace(600, interSubset.semibold)}
@page{size:${pageSize.widthPt}pt ${pageSize.heightPt}pt;margin:0}
*{box-sizing:border-box;margin:0}
html{-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:none}
body{font-family:ReportInter,system-ui,sans-serif;background:#fff;text-rendering:geometricPrecision}
p{white-space:pre;unicode-bidi:plaintext;text-align:left}
p[dir]{unicode-bidi:isolate;text-align:start}
svg,img{display:block}
${TEXT_RULES.join('\n')}
.display{letter-spacing:-.03em}
.title{letter-spacing:-.02em}
.heading{letter-spacing:-.01em}
.definitions{position:absolute;width:0;height:0}
.page{position:relative;overflow:hidden;width:${Math.floor(pageSize.widthPt)}pt;height:${Math.floor(pageSize.heightPt - PAGE_SLACK_PT)}pt;padding:${PAGE_MARGIN_PT}pt ${PAGE_MARGIN_PT}pt 0;page-break-inside:avoid}
.page+.page{page-break-before:always}
main{width:${content.widthPt}pt;height:${content.heightPt}pt}
footer{position:absolute;left:${PAGE_MARGIN_PT}pt;bottom:18pt;width:${content.widthPt}pt;padding-top:6pt;border-top:.75pt solid ${colors.border}}
footer .detail{font-size:7pt}
footer .footerTitle{flex:1;overflow:hidden;text-overflow:ellipsis;margin-right:24pt}
.row{display:flex}
.row>*{flex:none}
.centred{align-items:center}
.bottom{align-items:flex-end}
.right p{text-align:right}
.tableRow .right{font-feature-settings:"tnum"}
.tableRow{border-bottom:.75pt solid ${colors.border}}
.tableHeader{border-bottom-color:${colors.text};align-items:flex-end}
.tableGroup{background:${colors.background}}
.tableTotal{background:${colors.accentMuted}}
.tableContinued{border-bottom-color:transparent}
.checkbox p:empty::after{content:"";display:block;width:9pt;height:9pt;position:relative;top:1.5pt;margin-left:auto;box-sizing:border-box;border:.75pt solid ${colors.textMuted};border-radius:2pt}
.panel{border-radius:8pt;background:${colors.background}}
.warningPanel{border-radius:6pt;background:${colors.warningMuted}}
.statistic{border-left:1.5pt solid ${colors.accent};padding-left:9pt}
.figure{position:relative;border-radius:9pt;overflow:hidden}
.figure::after{content:"";position:absolute;top:0;right:0;bottom:0;left:0;border:.75pt solid ${colors.border};border-radius:9pt}
.swatch{width:13.5pt;height:7.5pt;border-radius:2pt;margin-right:4.5pt}
.badge{width:18pt;height:18pt;border-radius:5pt;font-size:10pt;line-height:18pt;font-weight:600;text-align:center}
.bar{border-radius:4pt;overflow:hidden}
.photo{border-radius:6pt}
`;
}
