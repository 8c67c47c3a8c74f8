import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import type { PlanDocument } from '../../core/model/planDocument';
import { Icon } from '../../core/ui/Icon';
import { MapIcon } from '../../core/ui/icons';
import { createThemedStyles } from '../../core/ui/theme';
import { radii } from '../../core/ui/tokens';

const BORDER_WIDTH_DP = 1;

interface ThumbnailProps {
  planDocument: PlanDocument;
  targetHeightM: number;
  width: number;
  height: number;
}

/** Drawing is a later feature than this one, so the page passes its thumbnail component in. */
export type ThumbnailComponent = (props: ThumbnailProps) => ReactNode;

interface ThumbnailFrameProps {
  Thumbnail: ThumbnailComponent;
  planDocument: PlanDocument | undefined;
  targetHeightM: number;
  size: number;
  isLoading?: boolean;
}

export function ThumbnailFrame({
  Thumbnail,
  planDocument,
  targetHeightM,
  size,
  isLoading,
}: ThumbnailFrameProps) {
  const styles = useStyles();
  const innerSize = size - 2 * BORDER_WIDTH_DP;
  const fallbackIcon = <Icon icon={MapIcon} size={26} color="borderStrong" />;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {planDocument ? (
        // A plan that cannot be drawn must not take the list of the others with it.
        <ErrorBoundary fallback={fallbackIcon} resetKeys={[planDocument]}>
          <Thumbnail
            planDocument={planDocument}
            targetHeightM={targetHeightM}
            width={innerSize}
            height={innerSize}
          />
        </ErrorBoundary>
      ) : (
        !isLoading && fallbackIcon
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: BORDER_WIDTH_DP,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
