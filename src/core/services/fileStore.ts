import { createId } from '../model/createId';
import { UserFacingError } from '../model/userFacingError';

/** Holds the files that the database references. */
export const IMAGE_DIRECTORY = 'images';
/** Maps to the platform's cache directory and is emptied at launch. Only its files can be shared. */
export const TEMPORARY_DIRECTORY = 'temporary';

export interface ByteRange {
  readonly offset: number;
  readonly length: number;
}

/**
 * The app's own files. Every path is relative and starts with one of the two directories above.
 * Writes create parent directories, and reject with `DiskFullError` when space runs out.
 */
export interface FileStore {
  /** A URI that `<Image>` can display. */
  getUri(path: string): string;
  /** Resolves to null when the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  /** `range` must be non-empty and lie inside the file. */
  readBase64(path: string, range?: ByteRange): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  appendBase64(path: string, base64: string): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** The paths of the files directly in `directory`; empty when it does not exist. */
  listFiles(directory: string): Promise<string[]>;
}

export class DiskFullError extends UserFacingError {
  constructor(path: string) {
    super(
      `No free space to write path ${path}`,
      'This phone is out of storage. Free some space and try again.',
    );
  }
}

/** Paths are unique and never reused, so a failed write cannot replace a good file. */
export function createImagePath(extension: string): string {
  return `${IMAGE_DIRECTORY}/${createId()}.${extension}`;
}

/** A path in a new directory, so that a shared file can keep a readable `fileName`. */
export function createTemporaryPath(fileName: string): string {
  return `${TEMPORARY_DIRECTORY}/${createId()}/${fileName}`;
}

export function getFileExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}
