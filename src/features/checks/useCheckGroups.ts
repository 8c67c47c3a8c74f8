import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { ProjectDocument } from '../../core/model/projectDocument';
import { isAbortError } from '../../core/services/timeSlicing';
import { useFormatter } from '../../core/units/useFormatter';
import { useSettings } from '../settings/useSettings';
import { groupChecks, type Check, type CheckGroup } from './check';
import { selectInstallationChecks } from './computeChecks';
import { computeCoverageChecks } from './coverageChecks';

/** The coverage checks follow the others, and keep their last result while they are recomputed. */
export function useCheckGroups(document: Pick<ProjectDocument, 'project' | 'plans'>): CheckGroup[] {
  const installationChecks = selectInstallationChecks(document, useSettings(), useFormatter());
  const [coverageChecks, setCoverageChecks] = useState<readonly Check[]>([]);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const controller = new AbortController();
    computeCoverageChecks(document, { signal: controller.signal }).then(
      setCoverageChecks,
      (error: unknown) => {
        if (!isAbortError(error)) showBoundary(error);
      },
    );
    return () => controller.abort();
  }, [document, showBoundary]);

  return useMemo(
    () => groupChecks([...installationChecks, ...coverageChecks]),
    [installationChecks, coverageChecks],
  );
}
