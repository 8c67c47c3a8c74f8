import type { Dialogs } from '../../core/ui/useDialogs';
import { formatCount } from '../../core/units/formatCount';

export interface RoutesQuestion {
  readonly cameraLabels: readonly string[];
  readonly routeCount: number;
}

/** Asks what becomes of the routes of deleted cameras. Resolves to undefined on cancel. */
export function askAboutRoutes(dialogs: Dialogs, { cameraLabels, routeCount }: RoutesQuestion) {
  const isSingleCamera = cameraLabels.length === 1;
  const subject = isSingleCamera ? cameraLabels[0] : formatCount(cameraLabels.length, 'camera');
  const cables = routeCount === 1 ? 'cable' : 'cables';
  return dialogs.askChoice({
    title: `Delete ${subject}?`,
    message: `${isSingleCamera ? 'It has' : 'They have'} ${formatCount(routeCount, 'cable')}. A cable that you keep stays in the totals, unassigned.`,
    options: [
      { value: 'delete', label: `Delete ${cables} too`, isDestructive: true },
      { value: 'keep', label: `Keep ${cables}` },
    ],
  });
}
