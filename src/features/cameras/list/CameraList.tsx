import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import type { Camera } from '../../../core/model/camera';
import { formatCameraTitle } from '../../../core/model/cameraTitle';
import { EmptyState } from '../../../core/ui/EmptyState';
import { IconButton } from '../../../core/ui/IconButton';
import { PencilIcon, SearchIcon } from '../../../core/ui/icons';
import { ListCardRow } from '../../../core/ui/ListCardRow';
import { ListRow } from '../../../core/ui/ListRow';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { spacing } from '../../../core/ui/tokens';
import { useContentStyle } from '../../../core/ui/useContentStyle';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatCameraSummary } from '../../optics/cameraSummary';
import { CameraGlyph } from '../CameraGlyph';
import type { ListedCamera } from './cameraIndex';

interface CameraListProps {
  rows: readonly ListedCamera[];
  onShowOnPlan: (camera: Camera) => void;
  onEdit: (camera: Camera) => void;
}

export function CameraList({ rows, onShowOnPlan, onEdit }: CameraListProps) {
  const formatter = useFormatter();
  const contentStyle = useContentStyle();

  function renderRow({ item: { camera, planName }, index }: { item: ListedCamera; index: number }) {
    const isFirst = rows[index - 1]?.camera.planId !== camera.planId;
    const title = formatCameraTitle(camera);
    const subtitle = formatCameraSummary(camera, formatter);
    return (
      <>
        {isFirst && (
          <SectionHeader
            title={planName}
            style={[styles.header, index > 0 && styles.laterHeader]}
          />
        )}
        <ListCardRow isFirst={isFirst} isLast={rows[index + 1]?.camera.planId !== camera.planId}>
          <ListRow
            title={title}
            subtitle={subtitle}
            accessibilityLabel={`${title}, ${subtitle}, show on plan`}
            leading={<CameraGlyph camera={camera} />}
            trailing={
              <IconButton
                icon={PencilIcon}
                color="accent"
                accessibilityLabel={`Edit ${camera.label}`}
                onPress={() => onEdit(camera)}
              />
            }
            onPress={() => onShowOnPlan(camera)}
          />
        </ListCardRow>
      </>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ camera }) => camera.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      ListEmptyComponent={
        <EmptyState
          icon={SearchIcon}
          title="No camera matches"
          message="Try a label, a purpose, a plan, a model or a lens."
        />
      }
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  laterHeader: { marginTop: spacing.xl },
});
