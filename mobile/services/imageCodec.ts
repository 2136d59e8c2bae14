import { PLAN_JPEG_QUALITY, shrunkTo, type ImageCodec } from '@gaugelark/core/inBuilding/planImage';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';

/** Removes what a picker or the camera left in the cache, with its EXIF data. Never an original. */
export function discardImage(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const imageCodec: ImageCodec = {
  measure: (uri) => Image.getSize(uri),
  async redraw(uri, longestSidePx) {
    const context = ImageManipulator.manipulate(uri);
    // Bitmaps are far larger than the collector knows, so they are freed by hand.
    const held: { release(): void }[] = [context];
    try {
      // Both systems apply the EXIF rotation as they load an image.
      const upright = await context.renderAsync();
      held.push(upright);
      const sized = await context.resize(shrunkTo(upright, longestSidePx)).renderAsync();
      held.push(sized);
      const options = { format: SaveFormat.JPEG, compress: PLAN_JPEG_QUALITY, base64: true };
      const saved = await sized.saveAsync(options);
      discardImage(saved.uri);
      return { width: saved.width, height: saved.height, jpegBase64: saved.base64 ?? '' };
    } finally {
      held.forEach((object) => object.release());
    }
  },
};
