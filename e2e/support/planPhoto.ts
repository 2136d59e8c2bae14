import type { Locator, Page } from '@playwright/test';

export const CAMERA_NAME = 'Test camera 9000';

/** Spots painted on the plan, at fractions of the upright picture. */
export const MARKS = [
  { rgb: [255, 0, 0], x: 0.2, y: 0.15 },
  { rgb: [0, 255, 0], x: 0.62, y: 0.42 },
  { rgb: [255, 0, 255], x: 0.8, y: 0.9 },
];

/** An APP1 segment with the camera's name, and orientation 6: "turn a quarter clockwise". */
function exifSegment() {
  const name = Buffer.from(`${CAMERA_NAME}\0`);
  const hex = (value: number, digits: number) => value.toString(16).padStart(digits, '0');
  const tiff = [
    '4d4d002a00000008',
    '0002',
    `01100002${hex(name.length, 8)}00000026`,
    '011200030000000100060000',
    '00000000',
  ];
  const body = Buffer.concat([Buffer.from('Exif\0\0'), Buffer.from(tiff.join(''), 'hex'), name]);
  return Buffer.concat([Buffer.from(`ffe1${hex(body.length + 2, 4)}`, 'hex'), body]);
}

/** A 12-megapixel photo as a phone held upright stores it: on its side, with a tag that says so. */
export async function sidewaysPhoto(page: Page) {
  const dataUrl = await page.evaluate((marks) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const pen = canvas.getContext('2d')!;
    pen.translate(0, 3000);
    pen.rotate(-Math.PI / 2);
    Object.assign(pen, { fillStyle: 'white', lineWidth: 30 });
    pen.fillRect(0, 0, 3000, 4000);
    for (const top of [100, 1400, 2700]) {
      pen.strokeRect(100, top, 1100, 1200);
      pen.strokeRect(1600, top, 1300, 1200);
    }
    for (const { rgb, x, y } of marks) {
      pen.fillStyle = `rgb(${rgb})`;
      pen.fillRect(x * 3000 - 40, y * 4000 - 40, 80, 80);
    }
    return canvas.toDataURL('image/jpeg');
  }, MARKS);
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exifSegment(), jpeg.subarray(2)]);
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
}

/** Finds a colour in a picture of the element, as an eye would, with none of the app's geometry. */
export async function findColour(element: Locator, rgb: number[]) {
  const png = [...(await element.screenshot({ scale: 'css' }))];
  return element.page().evaluate(
    async ([bytes, wanted]) => {
      const picture = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const { width, height } = picture;
      const pen = new OffscreenCanvas(width, height).getContext('2d')!;
      pen.drawImage(picture, 0, 0);
      const { data } = pen.getImageData(0, 0, width, height);
      const found = { x: 0, y: 0, count: 0 };
      for (let pixel = 0; pixel < width * height; pixel++) {
        if (wanted.some((part, at) => Math.abs(data[pixel * 4 + at]! - part) > 40)) continue;
        found.x += (pixel % width) + 0.5;
        found.y += Math.floor(pixel / width) + 0.5;
        found.count++;
      }
      return found.count > 0 ? { x: found.x / found.count, y: found.y / found.count } : null;
    },
    [png, rgb] as const,
  );
}
