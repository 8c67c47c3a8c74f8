import type { Camera } from '../../core/model/camera';

interface LabelledDocument {
  readonly plans: readonly { readonly cameras: readonly Pick<Camera, 'label'>[] }[];
}

/** Also matches a label that the user extended, such as "C07 Gate". */
const AUTOMATIC_LABEL_PATTERN = /^C(\d{1,6})(?!\d)/i;

/** The number in an automatic label; 0 for any other label. */
export function parseLabelNumber(label: string): number {
  return Number(AUTOMATIC_LABEL_PATTERN.exec(label)?.[1] ?? 0);
}

function findHighestLabelNumber({ plans }: LabelledDocument): number {
  return plans
    .flatMap(({ cameras }) => cameras)
    .reduce((highest, { label }) => Math.max(highest, parseLabelNumber(label)), 0);
}

function formatLabel(labelNumber: number): string {
  return `C${String(labelNumber).padStart(2, '0')}`;
}

export function getNextCameraLabel(document: LabelledDocument): string {
  return formatLabel(findHighestLabelNumber(document) + 1);
}

export function createCameraLabels(document: LabelledDocument, count: number): string[] {
  const firstNumber = findHighestLabelNumber(document) + 1;
  return Array.from({ length: count }, (_, index) => formatLabel(firstNumber + index));
}
