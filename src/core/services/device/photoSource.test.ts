import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { disk } from '../../../../test/device/nativeFileSystem';
import { setPlatform } from '../../../../test/device/platform';
import { DeviceFileStore } from './DeviceFileStore';
import { createPhotoSource } from './photoSource';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../../test/device/nativeFileSystem'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  request: jest.fn(),
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
}));

const photoSource = createPhotoSource(new DeviceFileStore());

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
});

it('returns a photo as a temporary file', async () => {
  disk.files.set('/app/tmp/a.jpg', Buffer.from('photo'));
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///app/tmp/a.jpg', fileName: 'a.jpg' }] });

  expect(await photoSource.takePhoto()).toEqual({
    status: 'picked',
    file: { name: 'a.jpg', sizeBytes: 5, path: expect.stringMatching(/^temporary\//) },
  });
});

it.each([
  ['blocked', 'denied'],
  ['denied', 'denied'],
  ['unavailable', 'unavailable'],
])(
  'reports the iOS permission status %s as %s without opening the camera',
  async (reply, status) => {
    request.mockResolvedValue(reply);

    expect(await photoSource.takePhoto()).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

it('requests no permission on Android', async () => {
  setPlatform('android');
  launchCamera.mockResolvedValue({ didCancel: true });

  await photoSource.takePhoto();

  expect(request).not.toHaveBeenCalled();
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'permission' }, 'denied'],
])('reports the camera reply %j as %s', async (reply, status) => {
  launchCamera.mockResolvedValue(reply);

  expect(await photoSource.takePhoto()).toEqual({ status });
});

it.each([{ errorCode: 'others', errorMessage: 'Activity error' }, { assets: [] }])(
  'rejects for the library reply %j',
  async (reply) => {
    launchImageLibrary.mockResolvedValue(reply);

    await expect(photoSource.pickImage()).rejects.toThrow('Image picker');
  },
);
