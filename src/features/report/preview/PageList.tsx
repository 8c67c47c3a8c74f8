import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../../core/services/useServices';
import { Text } from '../../../core/ui/Text';
import { Touchable } from '../../../core/ui/Touchable';
import { floatingShadow, lightColors, spacing } from '../../../core/ui/tokens';
import { useContentStyle } from '../../../core/ui/useContentStyle';
import { PageZoomSheet } from './PageZoomSheet';
import type { PdfPages } from './pdfPages';
import { usePageImage } from './usePdfPages';

const LIST_IMAGE_SIDE_PX = 1500;

interface PageTileProps {
  readonly pages: PdfPages;
  readonly pageIndex: number;
  readonly onPress: (pageIndex: number) => void;
}

function PageTile({ pages, pageIndex, onPress }: PageTileProps) {
  const { fileStore } = useServices();
  const image = usePageImage(pages, pageIndex, LIST_IMAGE_SIDE_PX);
  const { widthPt, heightPt } = pages.pageSize;
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={`Enlarge page ${pageIndex + 1} of ${pages.pageCount}`}
        onPress={() => onPress(pageIndex)}
        style={[styles.paper, { aspectRatio: widthPt / heightPt }]}
      >
        {image.status === 'ready' && (
          <Image
            testID="report-page"
            source={{ uri: fileStore.getUri(image.value.path) }}
            style={StyleSheet.absoluteFill}
          />
        )}
        {image.status === 'loading' && <ActivityIndicator aria-hidden color={lightColors.accent} />}
        {image.status === 'error' && (
          <Text variant="caption" align="center" style={styles.error}>
            This page could not be shown. Tap to try again.
          </Text>
        )}
      </Touchable>
    </View>
  );
}

export function PageList({ pages }: { readonly pages: PdfPages }) {
  const contentStyle = useContentStyle();
  const [zoomedPageIndex, setZoomedPageIndex] = useState<number>();
  const pageIndexes = useMemo(
    () => Array.from({ length: pages.pageCount }, (_, index) => index),
    [pages],
  );
  return (
    <>
      <FlashList
        data={pageIndexes}
        keyExtractor={String}
        contentContainerStyle={contentStyle}
        renderItem={({ item }) => (
          <PageTile pages={pages} pageIndex={item} onPress={setZoomedPageIndex} />
        )}
      />
      {zoomedPageIndex !== undefined && (
        <PageZoomSheet
          pages={pages}
          pageIndex={zoomedPageIndex}
          onPageChange={setZoomedPageIndex}
          onClose={() => setZoomedPageIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: spacing.sm },
  paper: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: spacing.xs,
    backgroundColor: lightColors.surface,
    boxShadow: floatingShadow,
  },
  error: { padding: spacing.xl, color: lightColors.textMuted },
});
