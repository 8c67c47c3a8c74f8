import { StyleSheet } from 'react-native';
import { useProjectDocument } from '../../core/database/useProjectSession';
import { getUserMessage } from '../../core/model/userFacingError';
import { useServices } from '../../core/services/useServices';
import { Button } from '../../core/ui/Button';
import { FileTextIcon } from '../../core/ui/icons';
import { Stack } from '../../core/ui/Stack';
import { Text } from '../../core/ui/Text';
import { useDialogs } from '../../core/ui/useDialogs';
import { generateReport } from './generateReport';
import { countSections } from './options/reportSections';
import { useExportInput } from './useExportInput';

const FAILURE_MESSAGE =
  'Your options and notes are kept. If it fails again, switch off the camera sheets or free some storage.';

export function GenerateButton({
  onGenerated,
}: {
  readonly onGenerated: (pdfPath: string) => void;
}) {
  const services = useServices();
  const dialogs = useDialogs();
  const getExportInput = useExportInput();
  const hasSections = useProjectDocument(
    ({ reportOptions }) => countSections(reportOptions.sections) > 0,
  );

  async function generatePdf() {
    try {
      const pdfPath = await dialogs.runWithProgress({ title: 'Generating PDF' }, (options) =>
        generateReport(services, getExportInput(), options),
      );
      if (pdfPath !== undefined) onGenerated(pdfPath);
    } catch (error) {
      const shouldRetry = await dialogs.askConfirmation({
        title: 'The PDF could not be generated',
        message: getUserMessage(error, FAILURE_MESSAGE),
        confirmLabel: 'Try again',
      });
      if (shouldRetry) await generatePdf();
    }
  }

  return (
    <Stack gap="sm" style={styles.container}>
      {!hasSections && (
        <Text variant="caption" color="textMuted" align="center">
          Switch on at least one section.
        </Text>
      )}
      <Button
        label="Generate PDF"
        icon={FileTextIcon}
        disabled={!hasSections}
        onPress={() => void generatePdf()}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
