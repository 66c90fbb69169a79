import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { AppError } from '../../src/domain/errors/appError';
import { imageProcessor as phoneImageProcessor } from '../../src/infrastructure/imageProcessor';
import type { ImageProcessor } from '../../src/ports/photos';

async function isPng(uri: string): Promise<boolean> {
  const file = await (await fetch(uri)).blob();
  return (await file.slice(1, 4).text()) === 'PNG';
}

async function addWhiteBackground(uri: string): Promise<string> {
  try {
    const context = ImageManipulator.manipulate(uri);
    const { width, height } = await context.renderAsync();
    const image = await context.extent({ width, height, backgroundColor: 'white' }).renderAsync();
    return (await image.saveAsync({ format: SaveFormat.PNG })).uri;
  } catch (error) {
    throw new AppError('imageUnreadable', `ImageManipulator failed: ${String(error)}`);
  }
}

/** A browser encodes transparent pixels as black in a JPEG. */
export const imageProcessor: ImageProcessor = {
  ...phoneImageProcessor,
  async renderJpeg(uri, maxSide, orientation) {
    const opaqueUri = (await isPng(uri)) ? await addWhiteBackground(uri) : uri;
    return phoneImageProcessor.renderJpeg(opaqueUri, maxSide, orientation);
  },
};
