import { Linking, Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { PhotoSource, PickResult } from '../services';
import type { DeviceFileStore } from './DeviceFileStore';
import { movePickedFile } from './pickedFile';

/** The image picker never reports a denial on iOS. Android's camera app needs no permission. */
async function requestCameraAccess(): Promise<'granted' | 'denied' | 'unavailable'> {
  if (Platform.OS !== 'ios') return 'granted';
  const status = await request(PERMISSIONS.IOS.CAMERA);
  return status === 'granted' || status === 'unavailable' ? status : 'denied';
}

export function createPhotoSource(fileStore: DeviceFileStore): PhotoSource {
  async function convertResponse(response: ImagePickerResponse): Promise<PickResult> {
    if (response.didCancel) return { status: 'cancelled' };
    const { uri, fileName = 'Photo' } = response.assets?.[0] ?? {};
    if (!uri) {
      throw new Error(`Image picker errorCode ${response.errorCode}: ${response.errorMessage}`);
    }
    return { status: 'picked', file: await movePickedFile(fileStore, uri, fileName) };
  }

  return {
    async takePhoto() {
      const access = await requestCameraAccess();
      if (access !== 'granted') return { status: access };
      const response = await launchCamera({ mediaType: 'photo' });
      if (response.errorCode === 'camera_unavailable') return { status: 'unavailable' };
      if (response.errorCode === 'permission') return { status: 'denied' };
      return convertResponse(response);
    },
    async pickImage() {
      // The compatible representation of a HEIC photo is a JPEG.
      return convertResponse(
        await launchImageLibrary({ mediaType: 'photo', assetRepresentationMode: 'compatible' }),
      );
    },
    openPermissionSettings: () => Linking.openSettings(),
  };
}
