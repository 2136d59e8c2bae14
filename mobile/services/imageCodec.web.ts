import { PLAN_JPEG_QUALITY, shrunkTo } from '@gaugelark/core/inBuilding/planImage';
import { colors } from '@/theme/tokens';
import type * as Phone from './imageCodec';

export const discardImage: typeof Phone.discardImage = (uri) => URL.revokeObjectURL(uri);

function load(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = document.createElement('img');
    image.onload = () => resolve(image);
    image.onerror = reject;
    image.src = uri;
  });
}

// In a browser, expo-image-manipulator resizes in JavaScript and holds three full-size canvases.
export const imageCodec: typeof Phone.imageCodec = {
  measure: load,
  async redraw(uri, longestSidePx) {
    const image = await load(uri);
    const { width, height } = shrunkTo(image, longestSidePx);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const pen = canvas.getContext('2d')!;
    // JPEG has no transparency, and black lines would be lost on its default of black.
    pen.fillStyle = colors.surface;
    pen.fillRect(0, 0, width, height);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(image, 0, 0, width, height);
    const [, jpegBase64 = ''] = canvas.toDataURL('image/jpeg', PLAN_JPEG_QUALITY).split(',');
    return { width, height, jpegBase64 };
  },
};
