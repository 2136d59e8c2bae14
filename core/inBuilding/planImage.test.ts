import { expect, it, vi } from 'vitest';
import { MAX_FLOOR_PLAN_BYTES } from '../api/review';
import type { Size } from '../geo/plane';
import { copyPlan, shrunkTo } from './planImage';

const PHOTO = { uri: 'photo', bytes: 60e6 };

function codecOf(size: Size, base64At: (side: number) => string = () => '/9j/AAAA') {
  return {
    measure: vi.fn(async () => size),
    redraw: vi.fn(async (_uri: string, side: number) => ({
      ...shrunkTo(size, side),
      jpegBase64: base64At(side),
    })),
  };
}

it.each([
  [16_320, 12_240, 3072, 2304],
  [600, 800, 600, 800],
  [20_000, 2, 3072, 1],
])('copies %i × %i at %i × %i', async (width, height, copyWidth, copyHeight) => {
  const copy = await copyPlan(PHOTO, codecOf({ width, height }));
  expect(copy).toMatchObject({ width: copyWidth, height: copyHeight });
});

it('makes a smaller copy when the first is more than the server takes', async () => {
  const grainy = `/9j/${'A'.repeat((MAX_FLOOR_PLAN_BYTES / 3) * 4)}`;
  const codec = codecOf({ width: 4000, height: 4000 }, (side) => (side > 2048 ? grainy : '/9j/AA'));
  expect(await copyPlan(PHOTO, codec)).toEqual({ width: 2048, height: 2048, jpegBase64: '/9j/AA' });
});

it('refuses past its limits without decoding', async () => {
  const codec = codecOf({ width: 20_000, height: 20_000 });
  expect(await copyPlan({ uri: 'scan', bytes: 100e6 + 1 }, codec)).toBe('tooManyBytes');
  expect(codec.measure).not.toHaveBeenCalled();
  expect(await copyPlan({ uri: 'scan', bytes: null }, codec)).toBe('tooManyPixels');
  expect(codec.redraw).not.toHaveBeenCalled();
});

it('tells a file that is no image from one that cannot be drawn', async () => {
  const fail = () => Promise.reject(new Error('decoder'));
  const codec = codecOf({ width: 10, height: 10 });
  expect(await copyPlan(PHOTO, { ...codec, measure: fail })).toBe('notImage');
  expect(await copyPlan(PHOTO, codecOf({ width: 0, height: 0 }))).toBe('notImage');
  expect(await copyPlan(PHOTO, { ...codec, redraw: fail })).toBe('undrawable');
});
