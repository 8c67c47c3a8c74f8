import type { Plan } from '../../../core/model/plan';
import type { RasterImage } from '../../../core/services/services';
import type { Framing } from '../preparation/framing';

/** A finished plan image that is still in the temporary directory. */
export interface PreparedImage
  extends RasterImage, Pick<Plan, 'source' | 'pdfPage' | 'paperWidthM' | 'isStraightened'> {
  /** The suggested plan name, where the file has a meaningful one. */
  readonly name?: string;
}

/** An image or PDF page that the user can still turn, crop and straighten. */
export interface PlanDraft {
  /** Upright, for display only: it may be the original, with its metadata. */
  readonly preview: RasterImage;
  readonly name?: string;
  /** 0 for an image. */
  readonly pageIndex: number;
  readonly isPhoto: boolean;
  /** Works from the original, so that a crop loses no detail. */
  applyFraming(framing: Framing): Promise<PreparedImage>;
}
