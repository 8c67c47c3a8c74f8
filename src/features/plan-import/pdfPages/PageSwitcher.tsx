import { View } from 'react-native';
import { Button } from '../../../core/ui/Button';
import { IconButton } from '../../../core/ui/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../../../core/ui/icons';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';

interface PageSwitcherProps {
  readonly pageIndexes: readonly number[];
  readonly pageIndex: number;
  readonly disabled: boolean;
  readonly onShowPage: (pageIndex: number) => void;
  /** Omit while every page has the shown page's framing. */
  readonly onUseForAll?: () => void;
}

/** Steps through the pages that are cropped together. */
export function PageSwitcher({
  pageIndexes,
  pageIndex,
  disabled,
  onShowPage,
  onUseForAll,
}: PageSwitcherProps) {
  const position = pageIndexes.indexOf(pageIndex);

  const getStepProps = (step: number) => {
    const target = pageIndexes[position + step];
    return {
      variant: 'filled' as const,
      disabled: disabled || target === undefined,
      onPress: () => onShowPage(target ?? pageIndex),
    };
  };

  return (
    <Stack direction="row" gap="sm" wrap>
      <IconButton icon={ChevronLeftIcon} accessibilityLabel="Previous page" {...getStepProps(-1)} />
      <IconButton icon={ChevronRightIcon} accessibilityLabel="Next page" {...getStepProps(1)} />
      <View style={{ flexGrow: 1 }}>
        <Text variant="label" aria-live="polite">{`Page ${pageIndex + 1}`}</Text>
        <Text
          variant="caption"
          color="textMuted"
        >{`${position + 1} of ${pageIndexes.length} chosen`}</Text>
      </View>
      {onUseForAll && (
        <Button
          variant="secondary"
          size="compact"
          label="Use for all"
          disabled={disabled}
          onPress={onUseForAll}
        />
      )}
    </Stack>
  );
}
