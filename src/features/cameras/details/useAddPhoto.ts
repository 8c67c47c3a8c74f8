import { useState } from 'react';
import { storePickedImage } from '../../../core/images/storePickedImage';
import type { PhotoResult } from '../../../core/services/services';
import { useServices } from '../../../core/services/useServices';
import { useDialogs } from '../../../core/ui/useDialogs';

const PHOTO_SIDE_PX = 1600;

type PhotoOrigin = 'camera' | 'library';

/** Takes or picks a photo, stores it without metadata, and hands its path to `onStored`. */
export function useAddPhoto(onStored: (path: string) => Promise<void>) {
  const services = useServices();
  const dialogs = useDialogs();
  const [busyOrigin, setBusyOrigin] = useState<PhotoOrigin>();
  const { photoSource } = services;

  async function takePhoto(): Promise<PhotoResult> {
    const result = await photoSource.takePhoto();
    if (result.status !== 'denied' && result.status !== 'unavailable') return result;
    const isDenied = result.status === 'denied';
    const choice = await dialogs.askChoice({
      title: isDenied ? 'Camera access is off' : 'No camera available',
      message: isDenied
        ? 'Sightcone needs the camera to photograph the site. Allow it in Settings, or choose a photo you already have.'
        : 'Choose a photo you already have instead.',
      options: [
        { value: 'library', label: 'Choose photo' },
        ...(isDenied ? [{ value: 'settings', label: 'Open Settings' }] : []),
      ],
    });
    if (choice === 'settings') await photoSource.openPermissionSettings();
    return choice === 'library' ? photoSource.pickImage() : result;
  }

  async function addPhoto(origin: PhotoOrigin) {
    setBusyOrigin(origin);
    try {
      const result = await (origin === 'camera' ? takePhoto() : photoSource.pickImage());
      if (result.status !== 'picked') return;
      const { path } = await storePickedImage(services, result.file, {
        longestSidePx: PHOTO_SIDE_PX,
        format: 'jpeg',
      });
      await onStored(path);
    } catch (error) {
      void dialogs.showError('Photo not added', error);
    } finally {
      setBusyOrigin(undefined);
    }
  }

  return { addPhoto, busyOrigin };
}
