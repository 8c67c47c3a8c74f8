import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { CheckIcon, ChevronRightIcon, type IconComponent } from './icons';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface ListRowContentProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  tone?: 'default' | 'accent' | 'danger';
}

interface ListRowProps extends ListRowContentProps {
  /** Rendered outside the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** When defined, the row is one option of a single choice and shows a check mark if true. */
  isSelected?: boolean;
  hasChevron?: boolean;
  disabled?: boolean;
  role?: TouchableProps['role'];
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  trailing,
  onPress,
  onLongPress,
  isSelected,
  hasChevron,
  disabled,
  role = isSelected === undefined ? 'button' : 'radio',
  accessibilityLabel,
  style,
  ...contentProps
}: ListRowProps) {
  const { title, subtitle, value, tone = 'default' } = contentProps;
  const leadsElsewhere = !!onPress && !trailing && role === 'button' && tone === 'default';
  const bodyStyle = [listRowStyles.body, !!trailing && listRowStyles.bodyBeforeTrailing];
  const content = (
    <>
      <ListRowContent {...contentProps} />
      {isSelected && <Icon icon={CheckIcon} color="accent" />}
      {(hasChevron ?? leadsElsewhere) && (
        <Icon icon={ChevronRightIcon} size={18} color="textMuted" />
      )}
    </>
  );

  return (
    <View style={[listRowStyles.row, style]}>
      {onPress ? (
        <Touchable
          role={role}
          aria-label={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
          aria-checked={isSelected}
          disabled={disabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {!!trailing && <View style={listRowStyles.trailing}>{trailing}</View>}
    </View>
  );
}

export function ListRowContent({
  title,
  subtitle,
  value,
  icon,
  leading,
  tone = 'default',
}: ListRowContentProps) {
  const isToned = tone !== 'default';
  const isLargeText = useIsLargeText();
  return (
    <>
      {leading}
      {icon && <Icon icon={icon} color={isToned ? tone : 'textMuted'} />}
      <View style={listRowStyles.texts}>
        <Text
          weight={isToned || subtitle ? 'semibold' : 'medium'}
          color={isToned ? tone : 'text'}
          numberOfLines={isLargeText ? 4 : 2}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {!!value && isLargeText && <Text color="textMuted">{value}</Text>}
      </View>
      {!!value && !isLargeText && (
        <Text color="textMuted" align="right" numberOfLines={2} style={listRowStyles.value}>
          {value}
        </Text>
      )}
    </>
  );
}

export const listRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  bodyBeforeTrailing: { paddingRight: spacing.xs },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '50%' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
});
