import { useEffect, useState } from 'react';
import { ActivityIndicator, Image, View } from 'react-native';
import { useServices } from '../../../core/services/useServices';
import { Icon } from '../../../core/ui/Icon';
import { CheckIcon, ImageOffIcon } from '../../../core/ui/icons';
import { Text } from '../../../core/ui/Text';
import { createThemedStyles, useTheme } from '../../../core/ui/theme';
import { radii, spacing } from '../../../core/ui/tokens';
import { Touchable } from '../../../core/ui/Touchable';
import type { Thumbnail, ThumbnailLoader } from './thumbnailLoader';

export const TILE_MARGIN_DP = 6;

interface PdfPageTileProps {
  readonly pageIndex: number;
  readonly isSelected: boolean;
  readonly loadThumbnail: ThumbnailLoader;
  readonly onToggle: (pageIndex: number) => void;
}

export function PdfPageTile({ pageIndex, isSelected, loadThumbnail, onToggle }: PdfPageTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fileStore } = useServices();
  const [loaded, setLoaded] = useState<{ pageIndex: number; thumbnail: Thumbnail }>();
  // The list recycles tiles, so the state may belong to another page.
  const thumbnail = loaded?.pageIndex === pageIndex ? loaded.thumbnail : undefined;
  const label = `Page ${pageIndex + 1}`;

  useEffect(() => {
    const controller = new AbortController();
    void loadThumbnail(pageIndex, controller.signal).then((result) => {
      if (result && !controller.signal.aborted) setLoaded({ pageIndex, thumbnail: result });
    });
    return () => controller.abort();
  }, [loadThumbnail, pageIndex]);

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onToggle(pageIndex)}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View style={styles.preview}>
        {thumbnail === undefined && <ActivityIndicator color={colors.textMuted} />}
        {thumbnail === 'failed' && <Icon icon={ImageOffIcon} color="textMuted" />}
        {typeof thumbnail === 'object' && (
          <Image
            source={{ uri: fileStore.getUri(thumbnail.path) }}
            resizeMode="contain"
            style={styles.page}
          />
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
          {isSelected && <Icon icon={CheckIcon} size={14} color="onAccent" />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    margin: TILE_MARGIN_DP,
    padding: 6,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent },
  preview: {
    aspectRatio: 1.25,
    padding: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceMuted,
  },
  page: { flex: 1, alignSelf: 'stretch' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingTop: spacing.sm,
  },
  label: { flex: 1 },
  checkbox: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
