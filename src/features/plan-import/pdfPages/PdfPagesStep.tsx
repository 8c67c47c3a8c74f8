import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner } from '../../../core/ui/Banner';
import { Button } from '../../../core/ui/Button';
import { Screen } from '../../../core/ui/Screen';
import { spacing } from '../../../core/ui/tokens';
import { usePageMargin } from '../../../core/ui/useContentStyle';
import { formatCount } from '../../../core/units/formatCount';
import { joinParts } from '../../../core/units/joinParts';
import type { PlanPdf } from '../files/pdfDraft';
import { PdfPageTile, TILE_MARGIN_DP } from './PdfPageTile';
import { createThumbnailLoader } from './thumbnailLoader';

const MIN_TILE_WIDTH_DP = 180;

interface PdfPagesStepProps {
  readonly pdf: PlanPdf;
  readonly maxPageCount: number;
  readonly initialSelection: readonly number[];
  /** Opens the pages for cropping. */
  readonly onPrepare: (pageIndexes: number[]) => void;
  /** Adds several pages whole. */
  readonly onAdd: (pageIndexes: number[]) => void;
  readonly onBack: () => void;
}

export function PdfPagesStep({
  pdf,
  maxPageCount,
  initialSelection,
  onPrepare,
  onAdd,
  onBack,
}: PdfPagesStepProps) {
  const pageMargin = usePageMargin();
  const listWidth = useWindowDimensions().width - 2 * pageMargin;
  const { pageCount } = pdf.document;
  const pageIndexes = useMemo(
    () => Array.from({ length: pageCount }, (_, index) => index),
    [pageCount],
  );
  const loadThumbnail = useMemo(() => createThumbnailLoader(pdf), [pdf]);
  const [selection, setSelection] = useState(initialSelection);
  const isSingleChoice = maxPageCount === 1;
  const isAllSelected = selection.length === pageCount;
  const isOverLimit = selection.length > maxPageCount;
  const sortedSelection = [...selection].sort((first, second) => first - second);

  const togglePage = (pageIndex: number) =>
    setSelection((indexes) => {
      if (indexes.includes(pageIndex)) return indexes.filter((index) => index !== pageIndex);
      return isSingleChoice ? [pageIndex] : [...indexes, pageIndex];
    });

  return (
    <Screen
      title={isSingleChoice ? 'Choose a page' : 'Choose pages'}
      subtitle={joinParts(formatCount(pageCount, 'page'), pdf.name)}
      onBack={onBack}
      isScrollable={false}
      actions={
        !isSingleChoice && (
          <Button
            variant="plain"
            size="compact"
            label={isAllSelected ? 'Clear' : 'Select all'}
            onPress={() => setSelection(isAllSelected ? [] : pageIndexes)}
          />
        )
      }
      pinned={
        isOverLimit && (
          <Banner
            message={`This project has room for ${formatCount(maxPageCount, 'more plan')}. Select fewer pages.`}
          />
        )
      }
      footer={
        selection.length > 1 ? (
          <>
            <Button
              variant="secondary"
              label="Crop first"
              disabled={isOverLimit}
              onPress={() => onPrepare(sortedSelection)}
            />
            <Button
              grow
              label={`Add ${selection.length} plans`}
              disabled={isOverLimit}
              onPress={() => onAdd(sortedSelection)}
            />
          </>
        ) : (
          <Button
            grow
            label="Continue"
            disabled={selection.length === 0}
            onPress={() => onPrepare(sortedSelection)}
          />
        )
      }
    >
      <FlashList
        data={pageIndexes}
        extraData={selection}
        numColumns={Math.max(2, Math.floor(listWidth / MIN_TILE_WIDTH_DP))}
        keyExtractor={String}
        contentContainerStyle={{
          paddingHorizontal: pageMargin - TILE_MARGIN_DP,
          paddingBottom: spacing.md,
        }}
        renderItem={({ item: pageIndex }) => (
          <PdfPageTile
            pageIndex={pageIndex}
            isSelected={selection.includes(pageIndex)}
            loadThumbnail={loadThumbnail}
            onToggle={togglePage}
          />
        )}
      />
    </Screen>
  );
}
