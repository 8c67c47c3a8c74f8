import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useDatabaseQuery } from '../../../core/database/useDatabaseQuery';
import { useRepositories } from '../../../core/database/useRepositories';
import { Button } from '../../../core/ui/Button';
import { ListCard } from '../../../core/ui/Card';
import { FileSpreadsheetIcon } from '../../../core/ui/icons';
import { ListRow } from '../../../core/ui/ListRow';
import { spacing } from '../../../core/ui/tokens';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatCameraCount } from './cameraCountText';
import { deleteImport, listImportSummaries, type ImportSummary } from './templateImports';

/** The supplier lists that were imported. Renders nothing when there are none. */
export function ImportList() {
  const repositories = useRepositories();
  const dialogs = useDialogs();
  const formatter = useFormatter();
  const loadImports = useCallback(() => listImportSummaries(repositories), [repositories]);
  const imports = useDatabaseQuery(loadImports, ['template_imports', 'camera_templates']).data;
  if (!imports?.length) return null;

  async function removeImport({ id, fileName, templateCount }: ImportSummary) {
    const isConfirmed = await dialogs.askConfirmation({
      title: `Remove ${fileName}?`,
      message: `This removes ${formatCameraCount(templateCount, formatter)} from My cameras, with any edits you made to them. Cameras on your plans stay.`,
      confirmLabel: 'Remove list',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await dialogs.runWithProgress({ title: 'Removing the list', isCancellable: false }, () =>
        deleteImport(repositories, id),
      );
    } catch (error) {
      void dialogs.showError('List not removed', error);
    }
  }

  return (
    <ListCard style={styles.card}>
      {imports.map((entry) => (
        <ListRow
          key={entry.id}
          icon={FileSpreadsheetIcon}
          title={entry.fileName}
          subtitle={`${formatCameraCount(entry.templateCount, formatter)} · ${formatter.formatDate(entry.importedAt)}`}
          trailing={
            <Button
              label="Remove"
              accessibilityLabel={`Remove ${entry.fileName}`}
              variant="plain"
              size="compact"
              onPress={() => removeImport(entry)}
            />
          }
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
