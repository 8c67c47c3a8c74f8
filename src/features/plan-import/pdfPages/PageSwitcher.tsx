import { View } from 'react-native';
import { Button } from '../../../core/ui/Button';
import { IconButton } from '../../../core/ui/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../../../core/ui/icons';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { useToast } from '../../../core/ui/useToast';

interface PageSwitcherProps {
  readonly pageIndexes: readonly number[];
  readonly pageIndex: number;
  readonly disabled: boolean;
  /** Whether every page already has the shown page's framing. */
  readonly isSameForAll: boolean;
  readonly onShowPage: (pageIndex: number) => void;
  readonly onUseForAll: () => void;
}

/** Steps through the pages that are cropped together. */
export function PageSwitcher({
  pageIndexes,
  pageIndex,
  disabled,
  isSameForAll,
  onShowPage,
  onUseForAll,
}: PageSwitcherProps) {
  const showToast = useToast();
  const position = pageIndexes.indexOf(pageIndex);

  const getStepProps = (step: number) => {
    const target = pageIndexes[position + step];
    return {
      variant: 'filled' as const,
      disabled: disabled || target === undefined,
      onPress: () => onShowPage(target ?? pageIndex),
    };
  };

  const copyFraming = () => {
    onUseForAll();
    showToast({ message: `Applied to all ${pageIndexes.length} pages` });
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
      <Button
        variant="plain"
        size="compact"
        label="Use for all"
        disabled={disabled || isSameForAll}
        onPress={copyFraming}
      />
    </Stack>
  );
}
