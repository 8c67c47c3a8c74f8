import { createId } from '../../core/model/createId';
import type { HeadEnd } from '../../core/model/headEnd';
import type { ProjectDocument } from '../../core/model/projectDocument';

export const HEAD_END_KIND_NAMES: Record<HeadEnd['kind'], string> = {
  recorder: 'Recorder',
  switch: 'Switch',
  riser: 'Riser',
};

const LABEL_PREFIXES: Record<HeadEnd['kind'], string> = {
  recorder: 'NVR',
  switch: 'SW',
  riser: 'R',
};

/** Returns 2 for `SW2` as a switch, and undefined for a label that is not automatic. */
function parseLabelNumber(label: string, kind: HeadEnd['kind']): number | undefined {
  const digits = new RegExp(`^${LABEL_PREFIXES[kind]}(\\d{1,6})$`).exec(label)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

export function hasAutomaticLabel({ label, kind }: Pick<HeadEnd, 'label' | 'kind'>): boolean {
  return parseLabelNumber(label, kind) !== undefined;
}

export function getNextHeadEndLabel(
  document: Pick<ProjectDocument, 'plans'>,
  kind: HeadEnd['kind'],
): string {
  const lastNumber = document.plans
    .flatMap(({ headEnds }) => headEnds)
    .reduce((max, { label }) => Math.max(max, parseLabelNumber(label, kind) ?? 0), 0);
  return `${LABEL_PREFIXES[kind]}${lastNumber + 1}`;
}

export function createHeadEnd(
  document: Pick<ProjectDocument, 'plans'>,
  { planId, kind, x, y }: Pick<HeadEnd, 'planId' | 'kind' | 'x' | 'y'>,
): HeadEnd {
  return { id: createId(), planId, kind, label: getNextHeadEndLabel(document, kind), x, y };
}
