import { useProjectDocument, useProjectSession } from '../../../core/database/useProjectSession';
import type { ReportOptions } from '../../../core/model/reportOptions';

/** The open project's report options. Each change is saved at once. */
export function useReportOptions() {
  const session = useProjectSession();
  const options = useProjectDocument(({ reportOptions }) => reportOptions);
  const updateOptions = (patch: Partial<ReportOptions>) =>
    session.update((document) => ({
      ...document,
      reportOptions: { ...document.reportOptions, ...patch },
    }));
  return { options, updateOptions };
}
