import { StyleSheet } from 'react-native';
import { Card } from '../../../core/ui/Card';
import { Icon } from '../../../core/ui/Icon';
import { LockIcon } from '../../../core/ui/icons';
import { Text } from '../../../core/ui/Text';

export function NotesCard({ notes, onEdit }: { notes: string; onEdit: () => void }) {
  const hasNotes = notes.trim() !== '';
  return (
    <Card
      title="Private notes"
      action={<Icon icon={LockIcon} size={16} color="textMuted" />}
      onPress={onEdit}
      style={styles.card}
    >
      <Text color={hasNotes ? 'text' : 'textMuted'} numberOfLines={6}>
        {hasNotes ? notes : 'Site contacts, access, reminders. Never printed in the report.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 } });
