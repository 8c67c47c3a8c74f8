import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { ChevronDownIcon, ChevronUpIcon } from './icons';
import { ListRowContent, listRowStyles } from './ListRow';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface DisclosureProps {
  title: string;
  /** The current values, in one line. */
  summary?: string;
  /** Opens it and keeps it open, such as while a field inside has an error. */
  isForcedOpen?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Disclosure({ title, summary, isForcedOpen, style, children }: DisclosureProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (isForcedOpen && !isOpen) setIsOpen(true);

  return (
    <ListCard style={style}>
      <View style={listRowStyles.row}>
        <Touchable
          aria-label={title}
          aria-expanded={isOpen}
          accessibilityHint={summary}
          onPress={() => setIsOpen(!isOpen)}
          style={listRowStyles.body}
        >
          <ListRowContent title={title} subtitle={summary} />
          <Icon icon={isOpen ? ChevronUpIcon : ChevronDownIcon} size={18} color="textMuted" />
        </Touchable>
      </View>
      {isOpen && <Stack style={styles.content}>{children}</Stack>}
    </ListCard>
  );
}

const styles = StyleSheet.create({ content: { padding: 14 } });
