import type { ImageRegistry } from './html/imageRegistry';
import type { PageFlow } from './html/pageFlow';
import type { ReportInput } from './reportInput';

/** The input and the output of one build, as every section receives them. */
export interface ReportContext extends ReportInput {
  readonly flow: PageFlow;
  readonly imageRegistry: ImageRegistry;
  /** Returns a prefix for SVG ids that no other figure has. */
  createFigureId(): string;
}
