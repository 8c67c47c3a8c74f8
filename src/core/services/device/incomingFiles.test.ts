import { Linking } from 'react-native';
import { disk } from '../../../../test/device/nativeFileSystem';
import { setPlatform } from '../../../../test/device/platform';
import { yieldToEventLoop } from '../timeSlicing';
import { DeviceFileStore } from './DeviceFileStore';
import { createIncomingFiles } from './incomingFiles';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../../test/device/nativeFileSystem'));

const onFile = jest.fn();
const onError = jest.fn();

async function launchWithUri(uri: string | null) {
  Linking.getInitialURL.mockResolvedValue(uri);
  const incomingFiles = createIncomingFiles(new DeviceFileStore());
  incomingFiles.subscribe(onFile, onError);
  await yieldToEventLoop();
  return incomingFiles;
}

beforeEach(() => jest.clearAllMocks());

it('delivers the file that launched the app', async () => {
  setPlatform('android');
  disk.files.set('content://mail/42', Buffer.from('plan'));

  await launchWithUri('content://mail/42');

  expect(onFile.mock.calls).toMatchObject([[{ name: 'Document', sizeBytes: 4 }]]);
});

it('delivers the file that starts a second Android activity in the same process', async () => {
  setPlatform('android');
  disk.files.set('content://mail/42', Buffer.from('plan'));
  const incomingFiles = await launchWithUri(null);
  Linking.getInitialURL.mockResolvedValue('content://mail/42');

  incomingFiles.subscribe(onFile, onError);
  await yieldToEventLoop();

  expect(onFile).toHaveBeenCalledTimes(1);
});

it('delivers a file that arrives while the app runs', async () => {
  disk.files.set('/app/Inbox/Ground floor.pdf', Buffer.from('plan'));
  await launchWithUri(null);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  await emitUrl({ url: 'file:///app/Inbox/Ground%20floor.pdf' });

  expect(onFile.mock.calls).toMatchObject([[{ name: 'Ground floor.pdf' }]]);
});

it('ignores a file URI on Android', async () => {
  setPlatform('android');
  disk.files.set('/app/sightcone.db', Buffer.from('data'));

  await launchWithUri('file:///app/sightcone.db');

  expect(onFile).not.toHaveBeenCalled();
});

it('reports a file that cannot be read', async () => {
  await launchWithUri('file:///app/Inbox/missing.pdf');

  expect(onError).toHaveBeenCalledTimes(1);
});
