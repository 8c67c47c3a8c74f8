import { useState } from 'react';
import { Image } from 'react-native';
import { useServices } from '../../../core/services/useServices';
import { Button } from '../../../core/ui/Button';
import { FieldRow } from '../../../core/ui/FieldRow';
import { CameraIcon, ImagesIcon, TrashIcon } from '../../../core/ui/icons';
import { Sheet } from '../../../core/ui/Sheet';
import { Stack } from '../../../core/ui/Stack';
import { createThemedStyles } from '../../../core/ui/theme';
import { radii, spacing } from '../../../core/ui/tokens';
import { Touchable } from '../../../core/ui/Touchable';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useAddPhoto } from './useAddPhoto';

const THUMBNAIL_SIZE_DP = 92;

interface SitePhotosProps {
  photoUris: readonly string[];
  onChange: (photoUris: string[]) => Promise<void>;
}

export function SitePhotos({ photoUris, onChange }: SitePhotosProps) {
  const styles = useStyles();
  const { fileStore } = useServices();
  const dialogs = useDialogs();
  const [openPath, setOpenPath] = useState<string>();
  const { addPhoto, busyOrigin } = useAddPhoto((path) => onChange([...photoUris, path]));
  const buttonProps = { variant: 'secondary', size: 'compact', disabled: !!busyOrigin } as const;

  async function deletePhoto(path: string) {
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Delete this photo?',
      message: 'It is removed from the camera, its report sheet and later backups.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await onChange(photoUris.filter((other) => other !== path));
      setOpenPath(undefined);
    } catch (error) {
      await dialogs.showError('Photo not deleted', error);
    }
  }

  return (
    <>
      {photoUris.length > 0 && (
        <Stack direction="row" gap="sm" wrap>
          {photoUris.map((path, index) => (
            <Touchable
              key={path}
              aria-label={`Site photo ${index + 1}`}
              onPress={() => setOpenPath(path)}
            >
              <Image source={{ uri: fileStore.getUri(path) }} style={styles.thumbnail} />
            </Touchable>
          ))}
        </Stack>
      )}
      <FieldRow>
        <Button
          {...buttonProps}
          label="Take photo"
          icon={CameraIcon}
          isBusy={busyOrigin === 'camera'}
          onPress={() => addPhoto('camera')}
        />
        <Button
          {...buttonProps}
          label="Add photo"
          icon={ImagesIcon}
          isBusy={busyOrigin === 'library'}
          onPress={() => addPhoto('library')}
        />
      </FieldRow>
      {openPath && (
        <Sheet
          title={`Site photo ${photoUris.indexOf(openPath) + 1}`}
          isScrollable={false}
          isFullHeight
          isMaximized
          onClose={() => setOpenPath(undefined)}
          footer={
            <Button
              label="Delete photo"
              icon={TrashIcon}
              variant="secondary"
              grow
              onPress={() => deletePhoto(openPath)}
            />
          }
        >
          <Image
            source={{ uri: fileStore.getUri(openPath) }}
            resizeMode="contain"
            style={styles.photo}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE_DP,
    height: THUMBNAIL_SIZE_DP,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceMuted,
  },
  photo: { flex: 1, margin: spacing.lg },
}));
