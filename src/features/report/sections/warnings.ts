import { formatCount } from '../../../core/units/formatCount';
import { summarizeGroup } from '../../checks/check';
import type { ReportInput } from '../reportInput';
import { listImageRequests } from '../imageRequests';

/** The project's checks, and the images that could not be printed. */
export function listWarnings(input: ReportInput): string[] {
  const missingCount = listImageRequests(input).filter(
    ({ path }) => !input.images.has(path),
  ).length;
  const missingText = `${formatCount(missingCount, 'picture')} could not be read from the device and ${missingCount === 1 ? 'is' : 'are'} left out.`;
  return [...input.checkGroups.map(summarizeGroup), ...(missingCount > 0 ? [missingText] : [])];
}
