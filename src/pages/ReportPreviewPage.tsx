import { useServices } from '../core/services/useServices';
import { Button } from '../core/ui/Button';
import { ErrorState } from '../core/ui/ErrorState';
import { ShareIcon } from '../core/ui/icons';
import { LoadingState } from '../core/ui/LoadingState';
import { Screen } from '../core/ui/Screen';
import { useDialogs } from '../core/ui/useDialogs';
import { formatCount } from '../core/units/formatCount';
import { PageList } from '../features/report/preview/PageList';
import { usePdfPages } from '../features/report/preview/usePdfPages';
import { shareReport } from '../features/report/shareExports';
import type { PageProps } from './routes';

export function ReportPreviewPage({ navigation, route }: PageProps<'ReportPreview'>) {
  const { pdfPath, projectName } = route.params;
  const services = useServices();
  const dialogs = useDialogs();
  const pages = usePdfPages(pdfPath);
  const sharePdf = () =>
    shareReport(services, pdfPath, projectName).catch((error: unknown) =>
      dialogs.showError('The PDF could not be shared', error),
    );

  return (
    <Screen
      title={projectName}
      subtitle={
        pages.status === 'ready' ? `PDF · ${formatCount(pages.value.pageCount, 'page')}` : 'PDF'
      }
      onBack={navigation.goBack}
      isScrollable={false}
      footer={<Button label="Share" icon={ShareIcon} grow onPress={() => void sharePdf()} />}
    >
      {pages.status === 'loading' && <LoadingState />}
      {pages.status === 'error' && (
        <ErrorState
          title="No preview"
          message="The pages could not be shown here. Share the PDF to open it in another app."
        />
      )}
      {pages.status === 'ready' && <PageList pages={pages.value} />}
    </Screen>
  );
}
