import type { DocumentPicker, PickResult } from '../../src/core/services/services';
import { FakePicker } from './FakePicker';

export class FakeDocumentPicker extends FakePicker implements DocumentPicker {
  pickDocument(): Promise<PickResult> {
    return this.pickNext();
  }
}
