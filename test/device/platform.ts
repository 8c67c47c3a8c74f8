import { Platform } from 'react-native';

beforeEach(() => setPlatform('ios'));

export function setPlatform(platform: 'ios' | 'android'): void {
  Platform.OS = platform;
}
