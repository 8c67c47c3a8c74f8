import { useProjectSession } from '../../core/database/useProjectSession';
import type { Plan } from '../../core/model/plan';
import { updatePlanDocument } from '../../core/model/projectDocument';
import { useServices } from '../../core/services/useServices';
import { useDialogs } from '../../core/ui/useDialogs';
import { applyAxisScales, setDrawingScale, setPlanScale } from './applyCalibration';
import { computePxPerMetre, type AxisScales, type KnownLength } from './knownLength';

/** Each action calls `onSaved` once the scale is stored. A failure is shown and changes nothing. */
export function useCalibrationActions(plan: Plan, onSaved: () => void) {
  const services = useServices();
  const session = useProjectSession();
  const dialogs = useDialogs();

  const saveScale = (write: () => Promise<void>) =>
    dialogs
      .runWithProgress({ title: 'Setting scale', isCancellable: false }, write)
      .then(onSaved, (error) => dialogs.showError('Could not set the scale', error));

  return {
    saveLength: (length: KnownLength) =>
      saveScale(() =>
        session.commit((document) =>
          updatePlanDocument(document, plan.id, (current) =>
            setPlanScale(current, computePxPerMetre(length)),
          ),
        ),
      ),

    saveDrawingScale: (denominator: number, otherPlanIds: readonly string[]) =>
      saveScale(() =>
        session.commit((document) =>
          setDrawingScale(document, [plan.id, ...otherPlanIds], denominator),
        ),
      ),

    saveAxisScales: (scales: AxisScales) =>
      saveScale(() => applyAxisScales(services, session, plan, scales)),
  };
}
