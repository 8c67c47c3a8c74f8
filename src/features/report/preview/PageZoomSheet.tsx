import { Canvas } from '../../../core/canvas/Canvas';
import { CanvasImage } from '../../../core/canvas/CanvasImage';
import { ErrorState } from '../../../core/ui/ErrorState';
import { IconButton } from '../../../core/ui/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../../../core/ui/icons';
import { LoadingState } from '../../../core/ui/LoadingState';
import { Sheet } from '../../../core/ui/Sheet';
import type { PdfPages } from './pdfPages';
import { usePageImage } from './usePdfPages';

const ZOOM_IMAGE_SIDE_PX = 3000;

interface PageZoomSheetProps {
  readonly pages: PdfPages;
  readonly pageIndex: number;
  readonly onPageChange: (pageIndex: number) => void;
  readonly onClose: () => void;
}

export function PageZoomSheet({ pages, pageIndex, onPageChange, onClose }: PageZoomSheetProps) {
  const image = usePageImage(pages, pageIndex, ZOOM_IMAGE_SIDE_PX);
  const title = `Page ${pageIndex + 1} of ${pages.pageCount}`;
  return (
    <Sheet
      title={title}
      subtitle="Pinch to zoom"
      isFullHeight
      isMaximized
      isScrollable={false}
      onClose={onClose}
      actions={
        <>
          <IconButton
            icon={ChevronLeftIcon}
            accessibilityLabel="Previous page"
            disabled={pageIndex === 0}
            onPress={() => onPageChange(pageIndex - 1)}
          />
          <IconButton
            icon={ChevronRightIcon}
            accessibilityLabel="Next page"
            disabled={pageIndex === pages.pageCount - 1}
            onPress={() => onPageChange(pageIndex + 1)}
          />
        </>
      }
    >
      {image.status === 'loading' && <LoadingState />}
      {image.status === 'error' && (
        <ErrorState
          title="This page could not be shown"
          message="Share the PDF to open it in another app."
        />
      )}
      {image.status === 'ready' && (
        <Canvas
          accessibilityLabel={title}
          contentSize={{ width: image.value.widthPx, height: image.value.heightPx }}
        >
          <CanvasImage image={image.value} />
        </Canvas>
      )}
    </Sheet>
  );
}
