import { LIMITS } from '../model/limits';
import { UserFacingError } from '../model/userFacingError';

export class UnsupportedImageError extends UserFacingError {
  constructor(path: string) {
    super(
      `The file at path ${path} is missing or has no supported image header`,
      'This file isn’t a picture that Sightcone can open. Choose a JPEG, PNG, WebP or HEIC image.',
    );
  }
}

export class DamagedImageError extends UserFacingError {
  constructor(reason: string) {
    super(
      `The image cannot be decoded: ${reason}`,
      'This image is damaged or didn’t finish downloading. Get a new copy, or choose another file.',
    );
  }
}

export class OversizedImageError extends UserFacingError {
  constructor(pixelCount: number) {
    super(
      `pixelCount ${pixelCount} exceeds the limit of ${LIMITS.imagePixelCount}`,
      `This image has ${Math.ceil(pixelCount / 1e6)} megapixels, and the limit is ` +
        `${LIMITS.imagePixelCount / 1e6}. Save it at a smaller size and try again.`,
    );
  }
}

export class ImageConversionError extends UserFacingError {
  constructor(path: string, cause: unknown) {
    super(
      `imageConverter failed for path ${path}: ${String(cause)}`,
      'This phone could not read the image. Save it as a JPEG or PNG and try again.',
    );
  }
}
