import { FlipType, ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { scaleToLongSide } from '../domain/drawing/geometry';
import { AppError } from '../domain/errors/appError';
import type { ImageProcessor } from '../ports/photos';

const JPEG_QUALITY = 0.8;

export const imageProcessor: ImageProcessor = {
  async renderJpeg(sourceUri, maxSide, orientation) {
    const context = ImageManipulator.manipulate(sourceUri);
    let source: ImageRef | undefined;
    let result: ImageRef | undefined;
    try {
      // Loading applies the EXIF orientation, so only the loaded image has the upright size.
      source = await context.renderAsync();
      if (Math.max(source.width, source.height) > maxSide) {
        context.resize(scaleToLongSide(source, maxSide));
      }
      if (orientation?.isMirrored) context.flip(FlipType.Horizontal);
      if (orientation?.quarterTurns) context.rotate(90 * orientation.quarterTurns);
      result = await context.renderAsync();
      const { uri, width, height } = await result.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return { uri, width, height };
    } catch (error) {
      throw new AppError('imageUnreadable', `ImageManipulator failed: ${String(error)}`);
    } finally {
      // The bitmap of a 48-megapixel photo takes 190 MB until it is released.
      for (const nativeObject of [result, source, context]) nativeObject?.release();
    }
  },
};
