import { getUserMessage } from '../core/model/userFacingError';
import { Banner } from '../core/ui/Banner';
import { Button } from '../core/ui/Button';
import { Card } from '../core/ui/Card';
import { EmptyState } from '../core/ui/EmptyState';
import { FileSpreadsheetIcon } from '../core/ui/icons';
import { ProgressBar } from '../core/ui/ProgressBar';
import { Screen } from '../core/ui/Screen';
import { describeMissingColumn } from '../features/cameras/list-import/columns';
import { ImportButton } from '../features/cameras/list-import/ImportButton';
import { MappingSection } from '../features/cameras/list-import/MappingSection';
import { PreviewSection } from '../features/cameras/list-import/PreviewSection';
import { SkippedSection } from '../features/cameras/list-import/SkippedSection';
import { useListImport } from '../features/cameras/list-import/useListImport';
import type { PageProps } from './routes';

export function CameraListImportPage({ navigation, route }: PageProps<'CameraListImport'>) {
  const { file } = route.params;
  const { source, plan, progress, error, changeMapping } = useListImport(file);
  const header = { title: 'Import camera list', subtitle: file.name, onBack: navigation.goBack };

  if (error) {
    return (
      <Screen {...header}>
        <EmptyState
          icon={FileSpreadsheetIcon}
          title="Can't read this list"
          message={getUserMessage(error, 'The file could not be opened. Choose it again.')}
        >
          <Button label="Back to My cameras" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const missingColumnText = source && describeMissingColumn(source.mapping);
  const progressLabel = source ? 'Reading cameras' : 'Reading the file';
  return (
    <Screen
      {...header}
      footer={
        <>
          {!plan && <Button variant="secondary" label="Cancel" onPress={navigation.goBack} />}
          <ImportButton
            fileName={file.name}
            drafts={plan?.drafts ?? []}
            onImported={navigation.goBack}
          />
        </>
      }
    >
      {missingColumnText && <Banner message={missingColumnText} />}
      {!plan && !missingColumnText && (
        <Card title={progressLabel}>
          <ProgressBar label={progressLabel} fraction={progress} />
        </Card>
      )}
      {source && plan && (
        <>
          <PreviewSection plan={plan} rowCount={source.table.rows.length} />
          <SkippedSection skippedRows={plan.skippedRows} mapping={source.mapping} />
        </>
      )}
      {source && <MappingSection {...source} onChange={changeMapping} />}
    </Screen>
  );
}
