import { useProjectSession } from '../../../core/database/useProjectSession';
import type { PlanDocument } from '../../../core/model/planDocument';
import {
  ArrowDownIcon,
  ArrowUpIcon,
  ImageIcon,
  PencilIcon,
  RulerIcon,
  ScalingIcon,
  TrashIcon,
} from '../../../core/ui/icons';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useToast } from '../../../core/ui/useToast';
import { formatCount } from '../../../core/units/formatCount';
import { promptRename } from '../promptRename';
import { deletePlan, movePlan, renamePlan } from './planEdits';

export interface PlanMenuHandlers {
  onCalibrate: (planId: string) => void;
  onReplaceImage: (planId: string) => void;
  onResizeGrid: (planId: string) => void;
}

function describeLoss({ cameras, routes }: PlanDocument): string {
  const counts = `${formatCount(cameras.length, 'camera')}, ${formatCount(routes.length, 'cable')}`;
  const contents =
    cameras.length + routes.length > 0
      ? `Its ${counts} and everything else on it`
      : 'Everything on it';
  return `${contents} will be deleted. This cannot be undone.`;
}

/** Returns the function that opens a plan's menu. */
export function usePlanMenu({ onCalibrate, onReplaceImage, onResizeGrid }: PlanMenuHandlers) {
  const session = useProjectSession();
  const dialogs = useDialogs();
  const showToast = useToast();

  async function confirmDeletion(planDocument: PlanDocument) {
    const { id, name } = planDocument.plan;
    const isConfirmed = await dialogs.askConfirmation({
      title: `Delete “${name}”?`,
      message: describeLoss(planDocument),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await session.commit((document) => deletePlan(document, id));
      showToast({ message: 'Plan deleted' });
    } catch (error) {
      await dialogs.showError('Could not delete the plan', error);
    }
  }

  return function openPlanMenu(planDocument: PlanDocument) {
    const { id, name, source, imageUri, pxPerMetre } = planDocument.plan;
    const { plans } = session.getDocument();
    const isCalibrated = pxPerMetre !== undefined;

    dialogs.showMenu({
      title: name,
      items: [
        {
          label: 'Rename',
          icon: PencilIcon,
          onPress: () =>
            void promptRename(dialogs, { title: 'Rename plan', name }, (nextName) =>
              session.commit((document) => renamePlan(document, id, nextName)),
            ),
        },
        plans[0]?.plan.id !== id && {
          label: 'Move up',
          icon: ArrowUpIcon,
          onPress: () => session.update((document) => movePlan(document, id, -1)),
        },
        plans.at(-1)?.plan.id !== id && {
          label: 'Move down',
          icon: ArrowDownIcon,
          onPress: () => session.update((document) => movePlan(document, id, 1)),
        },
        {
          label: isCalibrated ? 'Recalibrate' : 'Calibrate scale',
          icon: RulerIcon,
          onPress: () => onCalibrate(id),
        },
        source === 'grid' &&
          isCalibrated && {
            label: 'Resize grid',
            icon: ScalingIcon,
            onPress: () => onResizeGrid(id),
          },
        {
          label: imageUri === undefined ? 'Add image' : 'Replace image',
          icon: ImageIcon,
          onPress: () => onReplaceImage(id),
        },
        {
          label: 'Delete',
          icon: TrashIcon,
          isDestructive: true,
          onPress: () => void confirmDeletion(planDocument),
        },
      ],
    });
  };
}
