import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
  /** Also the accessible name of the control. */
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap="xs" style={style}>
      {!isLabelHidden && (
        <Text variant="caption" weight="medium" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="caption" weight="medium" color="danger" role="alert">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}
