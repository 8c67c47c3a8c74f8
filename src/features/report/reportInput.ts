import type { DoriLevel } from '../../core/model/fields';
import type { ProjectDocument } from '../../core/model/projectDocument';
import type { Settings } from '../../core/model/settings';
import type { Formatter } from '../../core/units/formatter';
import type { CheckGroup } from '../checks/check';

export interface EmbeddedImage {
  readonly dataUri: string;
  readonly widthPx: number;
  readonly heightPx: number;
}

/** What every export is derived from. */
export interface ExportInput {
  readonly document: ProjectDocument;
  readonly settings: Settings;
  readonly formatter: Formatter;
}

export interface ReportInput extends ExportInput {
  /** Formatted by the caller, because the builder does not use `Intl`. */
  readonly dateText: string;
  readonly checkGroups: readonly CheckGroup[];
  /** By file path. A path that is absent is a missing or unreadable file. */
  readonly images: ReadonlyMap<string, EmbeddedImage>;
  /** Data URIs of a face as a camera captures it at each level. */
  readonly faceSampleUris: Readonly<Partial<Record<DoriLevel, string>>>;
}
