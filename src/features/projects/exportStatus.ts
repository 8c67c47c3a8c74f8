import type { Project } from '../../core/model/project';

type ExportTimes = Pick<Project, 'updatedAt' | 'lastExportedAt'>;
export type ExportStatus = 'never' | 'outdated' | 'current';

const STATUS_DESCRIPTIONS: Record<ExportStatus, string> = {
  never: 'It has never been exported.',
  outdated: 'It has changed since it was last exported.',
  current: 'It has not changed since it was last exported.',
};

export function getExportStatus({ updatedAt, lastExportedAt }: ExportTimes): ExportStatus {
  if (lastExportedAt === undefined) return 'never';
  return Date.parse(updatedAt) > Date.parse(lastExportedAt) ? 'outdated' : 'current';
}

export function describeExportStatus(project: ExportTimes): string {
  return STATUS_DESCRIPTIONS[getExportStatus(project)];
}
