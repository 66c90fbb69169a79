import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.9;

/** Returns the image's central square, `side` pixels wide, as a JPEG in Base64. */
export async function cropImage(uri: string, side: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The rendered size is upright, whereas the size that a camera reports can ignore rotation.
  const original = await context.renderAsync();
  const length = Math.min(original.width, original.height);
  const square = await context
    .crop({
      originX: Math.floor((original.width - length) / 2),
      originY: Math.floor((original.height - length) / 2),
      width: length,
      height: length,
    })
    .resize({ width: side, height: side })
    .renderAsync();
  const { base64 = '' } = await square.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  for (const nativeObject of [square, original, context]) nativeObject.release();
  return base64;
}
