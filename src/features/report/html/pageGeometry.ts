import type { Settings } from '../../../core/model/settings';
import type { PageSize } from '../../../core/services/services';

export const PAGE_SIZES: Readonly<Record<Settings['paperSize'], PageSize>> = {
  a4: { widthPt: 595.28, heightPt: 841.89 },
  letter: { widthPt: 612, heightPt: 792 },
};

export const PAGE_MARGIN_PT = 44;
/** From the bottom edge of the paper to the bottom of the content. It holds the footer. */
const FOOTER_ZONE_PT = 58;
/** Print engines round differently; a page element this much shorter never spills onto a second sheet. */
export const PAGE_SLACK_PT = 6;

export function computeContentSize({ widthPt, heightPt }: PageSize): PageSize {
  return {
    widthPt: Math.floor(widthPt - 2 * PAGE_MARGIN_PT),
    heightPt: Math.floor(heightPt - PAGE_MARGIN_PT - FOOTER_ZONE_PT - PAGE_SLACK_PT),
  };
}
