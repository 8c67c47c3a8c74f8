import type { PhotoResult, PhotoSource, PickResult } from '../../src/core/services/services';
import { FakePicker } from './FakePicker';

export class FakePhotoSource extends FakePicker implements PhotoSource {
  cameraStatus: 'granted' | 'denied' | 'unavailable' = 'granted';
  settingsOpenCount = 0;

  async takePhoto(): Promise<PhotoResult> {
    return this.cameraStatus === 'granted' ? this.pickNext() : { status: this.cameraStatus };
  }

  pickImage(): Promise<PickResult> {
    return this.pickNext();
  }

  async openPermissionSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
