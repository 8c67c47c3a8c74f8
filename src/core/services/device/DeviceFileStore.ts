import * as fileSystem from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { DiskFullError, TEMPORARY_DIRECTORY, type ByteRange, type FileStore } from '../fileStore';

const FULL_DISK_MESSAGE = /ENOSPC|no space left|enough space/i;
/** iOS reports a full disk as a missing file, so a write that fails below this counts as one. */
const FULL_DISK_FREE_BYTES = 50_000_000;

/** Holds the images and, on iOS, the database. Its location changes with each iOS app update. */
export function getDataDirectory(): string {
  return Platform.OS === 'ios'
    ? `${fileSystem.LibraryDirectoryPath}/Sightcone`
    : fileSystem.DocumentDirectoryPath;
}

export function createDataDirectory(): Promise<void> {
  return fileSystem.mkdir(getDataDirectory(), { NSURLIsExcludedFromBackupKey: true });
}

/** The file system library does not decode a `file:` URI. Android's `content:` URIs pass as is. */
function convertToSystemPath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

async function isFullDiskError(error: unknown): Promise<boolean> {
  if (FULL_DISK_MESSAGE.test(String(error))) return true;
  return (await fileSystem.getFSInfo()).freeSpace < FULL_DISK_FREE_BYTES;
}

export class DeviceFileStore implements FileStore {
  getAbsolutePath(path: string): string {
    const isTemporary = path.startsWith(TEMPORARY_DIRECTORY);
    return `${isTemporary ? fileSystem.CachesDirectoryPath : getDataDirectory()}/${path}`;
  }

  getUri(path: string): string {
    return `file://${this.getAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`;
  }

  async getSizeBytes(path: string): Promise<number | null> {
    const absolutePath = this.getAbsolutePath(path);
    if (!(await fileSystem.exists(absolutePath))) return null;
    return (await fileSystem.stat(absolutePath)).size;
  }

  readBase64(path: string, range?: ByteRange): Promise<string> {
    const absolutePath = this.getAbsolutePath(path);
    return range
      ? fileSystem.read(absolutePath, range.length, range.offset, 'base64')
      : fileSystem.readFile(absolutePath, 'base64');
  }

  writeBase64(path: string, base64: string): Promise<void> {
    return this.write(path, (target) => fileSystem.writeFile(target, base64, 'base64'));
  }

  appendBase64(path: string, base64: string): Promise<void> {
    return this.write(path, (target) => fileSystem.appendFile(target, base64, 'base64'));
  }

  copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    return this.copyExternalFile(this.getAbsolutePath(sourcePath), destinationPath);
  }

  moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    return this.moveExternalFile(this.getAbsolutePath(sourcePath), destinationPath);
  }

  /** `source` is a URI or an absolute path, as another library returns it. */
  copyExternalFile(source: string, path: string): Promise<void> {
    return this.write(path, (target) => fileSystem.copyFile(convertToSystemPath(source), target));
  }

  moveExternalFile(source: string, path: string): Promise<void> {
    return this.write(path, (target) => fileSystem.moveFile(convertToSystemPath(source), target));
  }

  async deletePath(path: string): Promise<void> {
    const absolutePath = this.getAbsolutePath(path);
    if (await fileSystem.exists(absolutePath)) await fileSystem.unlink(absolutePath);
  }

  async listFiles(directory: string): Promise<string[]> {
    const absolutePath = this.getAbsolutePath(directory);
    if (!(await fileSystem.exists(absolutePath))) return [];
    const entries = await fileSystem.readDir(absolutePath);
    return entries.filter((entry) => entry.isFile()).map(({ name }) => `${directory}/${name}`);
  }

  private async write(path: string, writeTo: (target: string) => Promise<void>): Promise<void> {
    const target = this.getAbsolutePath(path);
    try {
      await fileSystem.mkdir(target.slice(0, target.lastIndexOf('/')));
      await writeTo(target);
    } catch (error) {
      throw (await isFullDiskError(error)) ? new DiskFullError(path) : error;
    }
  }
}
