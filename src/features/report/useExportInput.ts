import { useProjectSession } from '../../core/database/useProjectSession';
import { useFormatter } from '../../core/units/useFormatter';
import { useSettings } from '../settings/useSettings';
import type { ExportInput } from './reportInput';

/** Returns a function that reads the open project when an export starts. */
export function useExportInput(): () => ExportInput {
  const session = useProjectSession();
  const settings = useSettings();
  const formatter = useFormatter();
  return () => ({ document: session.getDocument(), settings, formatter });
}
