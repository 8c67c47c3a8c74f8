import type { AngleLabels, AngleToken, Axis } from './angleTokens';
import { isSingleValue, joinRanges, type ValueRange } from './cellText';

export interface LabelledAngle extends AngleToken {
  angleDeg: ValueRange;
}

type LabelName = keyof AngleLabels;

const NEXT_AXES: Record<Axis, Axis | undefined> = {
  horizontal: 'vertical',
  vertical: 'diagonal',
  diagonal: undefined,
};

function isAngle(token: AngleToken): token is LabelledAngle {
  return token.angleDeg !== undefined;
}

function copyLabel<Name extends LabelName>(name: Name, source: AngleLabels, target: AngleLabels) {
  target[name] = source[name];
}

/** `H: 103, V: 55`: a label applies to the angles that follow it. */
function bindPrefixes(tokens: readonly AngleToken[], name: LabelName): void {
  let label: AngleToken | undefined;
  for (const token of tokens) {
    if (!isAngle(token)) label = token;
    else if (label) copyLabel(name, label, token);
  }
}

/** A lens has one angle per axis, so its focal length applies only as far back as that holds. */
function listLastLensAngles(angles: readonly AngleToken[]): AngleToken[] {
  return angles.filter((angle, index) =>
    angles.slice(index + 1).every(({ axis }) => axis !== angle.axis),
  );
}

/** `103 H, 55 V`: a label applies to the angles before it. `103 x 55 (H x V)` pairs them in order. */
function bindSuffixes(tokens: readonly AngleToken[], name: LabelName): void {
  let angles: AngleToken[] = [];
  let labels: AngleToken[] = [];

  function bindRun() {
    const isPaired = labels.length === angles.length;
    const targets = name === 'focalLengthMm' && !isPaired ? listLastLensAngles(angles) : angles;
    targets.forEach((angle, index) => {
      const label = labels[isPaired ? index : 0];
      if (label) copyLabel(name, label, angle);
    });
    angles = [];
    labels = [];
  }

  for (const token of tokens) {
    if (isAngle(token) && labels.length > 0) bindRun();
    (isAngle(token) ? angles : labels).push(token);
  }
  bindRun();
}

/** Datasheets put each kind of label either before all their angles or after all of them. */
function bindLabels(allTokens: readonly AngleToken[], name: LabelName): void {
  const tokens = allTokens.filter((token) => isAngle(token) || token[name] !== undefined);
  const firstLabel = tokens.find((token) => !isAngle(token));
  if (!firstLabel) return;
  if (firstLabel === tokens[0] || firstLabel.isFollowedByColon) bindPrefixes(tokens, name);
  else bindSuffixes(tokens, name);
}

/** In `103 x 55`, the second angle is on the next axis. */
function inferAxes(angles: readonly LabelledAngle[], defaultAxis: Axis): void {
  let previousAxis: Axis | undefined;
  for (const angle of angles) {
    const isProduct = angle.separators.includes('x');
    angle.axis ??= (isProduct && previousAxis && NEXT_AXES[previousAxis]) || defaultAxis;
    previousAxis = angle.axis;
  }
}

function isOtherZoomEnd(first: LabelledAngle, second: LabelledAngle, isAdjacent: boolean): boolean {
  if (first.axis !== second.axis || first.channel !== second.channel) return false;
  if (!isSingleValue(first.angleDeg) || !isSingleValue(second.angleDeg)) return false;
  if (isAdjacent && second.separators.includes('-')) return true;
  return !!first.zoomEnd && !!second.zoomEnd && first.zoomEnd !== second.zoomEnd;
}

/** Joins `90 (wide) to 32 (tele)` and `Wide: 90 H, 50 V, Tele: 32 H, 18 V` into ranges. */
function joinZoomEnds(angles: readonly LabelledAngle[]): LabelledAngle[] {
  const joined: LabelledAngle[] = [];
  for (const angle of angles) {
    const otherEnd = [...joined]
      .reverse()
      .find((candidate, index) => isOtherZoomEnd(candidate, angle, index === 0));
    if (!otherEnd) {
      joined.push(angle);
      continue;
    }
    otherEnd.angleDeg = joinRanges(otherEnd.angleDeg, angle.angleDeg);
    if (angle.focalLengthMm) {
      otherEnd.focalLengthMm = joinRanges(
        otherEnd.focalLengthMm ?? angle.focalLengthMm,
        angle.focalLengthMm,
      );
    }
  }
  return joined;
}

/** Copies each label onto the angle tokens that it describes, and returns those in order. */
export function labelAngles(clauses: readonly AngleToken[][], defaultAxis: Axis): LabelledAngle[] {
  const tokens = clauses.flat();
  const angles = tokens.filter(isAngle);
  for (const clause of clauses) bindLabels(clause, 'axis');
  inferAxes(angles, defaultAxis);
  for (const name of ['zoomEnd', 'channel', 'focalLengthMm', 'aspectRatio'] as const) {
    bindLabels(tokens, name);
  }
  return joinZoomEnds(angles);
}
