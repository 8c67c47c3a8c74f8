import { useServices } from '../../../core/services/useServices';
import { ListCard } from '../../../core/ui/Card';
import { FileSpreadsheetIcon } from '../../../core/ui/icons';
import { ListRow } from '../../../core/ui/ListRow';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { useDialogs } from '../../../core/ui/useDialogs';
import { shareCsv } from '../shareExports';
import { useExportInput } from '../useExportInput';
import type { CsvKind } from './csvTables';

const CSV_KINDS: readonly CsvKind[] = ['cameras', 'cables', 'materials'];

export function CsvExports() {
  const services = useServices();
  const dialogs = useDialogs();
  const getExportInput = useExportInput();
  const exportCsv = (kind: CsvKind) =>
    shareCsv(services, kind, getExportInput()).catch((error: unknown) =>
      dialogs.showError('The spreadsheet could not be shared', error),
    );

  return (
    <>
      <SectionHeader title="Spreadsheets" description="CSV files in your region's number format" />
      <ListCard>
        {CSV_KINDS.map((kind) => (
          <ListRow
            key={kind}
            tone="accent"
            icon={FileSpreadsheetIcon}
            title={`Export ${kind}`}
            onPress={() => void exportCsv(kind)}
          />
        ))}
      </ListCard>
    </>
  );
}
