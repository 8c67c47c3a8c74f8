import { useState } from 'react';
import { Image, View } from 'react-native';
import { storePickedImage } from '../../core/images/storePickedImage';
import { useServices } from '../../core/services/useServices';
import { Button } from '../../core/ui/Button';
import { Icon } from '../../core/ui/Icon';
import { ImageIcon } from '../../core/ui/icons';
import { Stack } from '../../core/ui/Stack';
import { createThemedStyles } from '../../core/ui/theme';
import { lightColors, radii } from '../../core/ui/tokens';
import { useDialogs } from '../../core/ui/useDialogs';
import { useSaveSettings, useSettings } from './useSettings';

const LOGO_LONGEST_SIDE_PX = 800;

export function LogoPicker() {
  const styles = useStyles();
  const services = useServices();
  const dialogs = useDialogs();
  const { logoUri } = useSettings();
  const saveSettings = useSaveSettings();
  const [isBusy, setIsBusy] = useState(false);

  async function pickLogo() {
    setIsBusy(true);
    try {
      const result = await services.photoSource.pickImage();
      if (result.status === 'cancelled') return;
      const { path } = await storePickedImage(services, result.file, {
        longestSidePx: LOGO_LONGEST_SIDE_PX,
      });
      await saveSettings({ logoUri: path });
    } catch (error) {
      void dialogs.showError('Could not use this image', error);
    } finally {
      setIsBusy(false);
    }
  }

  async function removeLogo() {
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Remove the logo?',
      message: 'New reports will show only your company name.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveSettings({ logoUri: undefined }).catch((error) =>
      dialogs.showError('Could not remove the logo', error),
    );
  }

  return (
    <Stack direction="row" wrap>
      <View style={[styles.frame, logoUri !== undefined && styles.paper]}>
        {logoUri === undefined ? (
          <Icon icon={ImageIcon} size={24} color="borderStrong" />
        ) : (
          <Image
            accessible
            role="img"
            aria-label="Company logo"
            source={{ uri: services.fileStore.getUri(logoUri) }}
            resizeMode="contain"
            style={styles.logo}
          />
        )}
      </View>
      <Button
        label={logoUri === undefined ? 'Add logo' : 'Change logo'}
        variant="secondary"
        size="compact"
        isBusy={isBusy}
        onPress={() => void pickLogo()}
      />
      {logoUri !== undefined && (
        <Button
          label="Remove"
          accessibilityLabel="Remove logo"
          variant="plain"
          size="compact"
          onPress={() => void removeLogo()}
        />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  paper: { backgroundColor: lightColors.surface },
  logo: { width: '100%', height: '100%' },
}));
