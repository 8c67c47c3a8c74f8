import { SaveFailureBanner } from '../core/database/SaveFailureBanner';
import { useProjectDocument } from '../core/database/useProjectSession';
import { Screen } from '../core/ui/Screen';
import { CsvExports } from '../features/report/csv/CsvExports';
import { GenerateButton } from '../features/report/GenerateButton';
import { ReportOptionsForm } from '../features/report/options/ReportOptionsForm';
import type { PageProps } from './routes';

export function ReportPage({ navigation }: PageProps<'Report'>) {
  const projectName = useProjectDocument(({ project }) => project.name);
  const openPreview = (pdfPath: string) =>
    navigation.navigate('ReportPreview', { pdfPath, projectName });
  return (
    <Screen
      title="Report"
      subtitle={projectName}
      onBack={navigation.goBack}
      banner={<SaveFailureBanner />}
      footer={<GenerateButton onGenerated={openPreview} />}
    >
      <ReportOptionsForm onOpenSettings={() => navigation.navigate('Settings')} />
      <CsvExports />
    </Screen>
  );
}
