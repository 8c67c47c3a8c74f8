import { discardFiles } from '../../../core/database/fileCleanup';
import type { Plan } from '../../../core/model/plan';
import {
  createImagePath,
  getFileExtension,
  type FileStore,
} from '../../../core/services/fileStore';
import type { PreparedImage } from './planDraft';

export type StoredImage = Omit<PreparedImage, 'path'> & Required<Pick<Plan, 'imageUri'>>;

/**
 * Copies `images` to the image directory and calls `commit` to reference them. If either step
 * fails, the copies are deleted, and the originals remain for another attempt.
 */
export async function storePreparedImages<Result>(
  fileStore: FileStore,
  images: readonly PreparedImage[],
  commit: (storedImages: StoredImage[]) => Promise<Result>,
): Promise<Result> {
  const storedImages: StoredImage[] = [];
  try {
    for (const { path, ...fields } of images) {
      const imageUri = createImagePath(getFileExtension(path));
      storedImages.push({ ...fields, imageUri });
      await fileStore.copyFile(path, imageUri);
    }
    return await commit(storedImages);
  } catch (error) {
    await discardFiles(
      fileStore,
      storedImages.map(({ imageUri }) => imageUri),
    );
    throw error;
  }
}
