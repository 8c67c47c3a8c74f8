import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SearchIcon, XIcon } from './icons';
import { InputBox } from './InputBox';
import { spacing } from './tokens';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ value, onChangeText, placeholder, style }: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      onSubmitEditing={() => Keyboard.dismiss()}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon icon={SearchIcon} size={18} color="textMuted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={XIcon}
            accessibilityLabel="Clear search"
            color="textMuted"
            onPress={() => onChangeText('')}
            style={styles.clear}
          />
        )
      }
      style={[styles.box, style]}
    />
  );
}

const styles = StyleSheet.create({ box: { gap: 10 }, clear: { marginRight: -spacing.md } });
