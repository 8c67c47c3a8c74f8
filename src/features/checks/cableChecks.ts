import type { PlanDocument } from '../../core/model/planDocument';
import type { Formatter } from '../../core/units/formatter';
import { sortNaturally } from '../../core/units/naturalOrder';
import { formatLengthLimit, formatRunLength } from '../cabling/cableText';
import type { CableRun, Cabling } from '../cabling/cableTotals';
import { createEntityTarget, type Check } from './check';

function getRunSubject({ name, route }: CableRun): string {
  return route.sourceHeadEndId ? name : `${name} cable`;
}

export function checkCalibration({ plan }: PlanDocument): Check[] {
  if (plan.pxPerMetre) return [];
  return [
    {
      kind: 'planNotCalibrated',
      subject: plan.name,
      text: `${plan.name} is not calibrated, so it has no cones or cable lengths`,
      target: { type: 'calibration', planId: plan.id },
    },
  ];
}

export function checkRunLength(run: CableRun, formatter: Formatter): Check[] {
  if (run.lengthStatus === 'ok') return [];
  const lengthText = `${getRunSubject(run)} is ${formatRunLength(run, formatter)}`;
  const limitText = formatLengthLimit('warning', formatter);
  const isTooLong = run.lengthStatus === 'warning';
  return [
    {
      kind: isTooLong ? 'runTooLong' : 'runNearLimit',
      subject: run.name,
      text: `${lengthText}, ${isTooLong ? 'over' : 'close to'} the ${limitText} limit`,
      target: createEntityTarget(run.route),
    },
  ];
}

export function checkRunDestination(run: CableRun): Check[] {
  if (run.destinationLabel !== undefined) return [];
  return [
    {
      kind: 'cableWithoutHeadEnd',
      subject: run.name,
      text: `${getRunSubject(run)} has no head-end`,
      target: createEntityTarget(run.route),
    },
  ];
}

export function checkCameraCables({ cameras }: PlanDocument, cabling: Cabling): Check[] {
  const uncabledCameras = cameras.filter(({ id }) => !cabling.totalsByCameraId.has(id));
  return sortNaturally(uncabledCameras, ({ label }) => label).map((camera) => ({
    kind: 'cameraWithoutCable',
    subject: camera.label,
    text: `${camera.label} has no cable`,
    target: createEntityTarget(camera),
  }));
}
