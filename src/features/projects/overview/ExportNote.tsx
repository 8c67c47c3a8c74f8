import { StyleSheet, View } from 'react-native';
import type { Project } from '../../../core/model/project';
import { Icon } from '../../../core/ui/Icon';
import { InfoIcon, ShieldCheckIcon } from '../../../core/ui/icons';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { useFormatter } from '../../../core/units/useFormatter';
import { getExportStatus } from '../exportStatus';
import { formatRelativeDate } from '../relativeDate';

export function ExportNote({ project }: { project: Project }) {
  const { locale } = useFormatter();
  const status = getExportStatus(project);
  const title =
    project.lastExportedAt === undefined
      ? 'Not exported yet'
      : `Last exported: ${formatRelativeDate(project.lastExportedAt, locale.languageTag)}`;

  return (
    <Stack direction="row" align="flex-start" gap="sm" style={styles.note}>
      <Icon
        icon={status === 'current' ? ShieldCheckIcon : InfoIcon}
        size={18}
        color={status === 'current' ? 'success' : 'textMuted'}
      />
      <View style={styles.texts}>
        <Text variant="caption" weight="semibold">
          {status === 'outdated' ? `${title}, changed since` : title}
        </Text>
        <Text variant="caption" color="textMuted">
          This project is stored only on this phone. An export is its only backup.
        </Text>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4, paddingTop: 4 },
  texts: { flex: 1 },
});
