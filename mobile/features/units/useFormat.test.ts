import { act, renderHook } from '@testing-library/react-native';
import { changePreferences } from '@/stores/preferences';
import { useFormat } from './useFormat';

async function mount() {
  const { result } = renderHook(useFormat);
  await act(async () => {});
  return result;
}

afterEach(() => jest.useRealTimers());

it('follows the chosen units at once', async () => {
  const format = await mount();
  expect(format.current.speed(100).text).toBe('100 Mbps');
  await act(() => changePreferences({ speedUnit: 'MB/s', distanceUnit: 'miles' }));
  expect(format.current.speed(100).text).toBe('12.5 MB/s');
  expect(format.current.distance(3218.7).text).toBe('2.00 mi');
});

it.each([
  [new Date(2027, 2, 10, 0, 0), 'Today, 00:00'],
  [new Date(2027, 2, 9, 23, 59), 'Yesterday, 23:59'],
  [new Date(2027, 2, 8, 9, 41), '8 Mar, 09:41'],
  [new Date(2026, 2, 10, 9, 41), '10 Mar 2026, 09:41'],
])('writes %s by the local day', async (instant, text) => {
  const format = await mount();
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 0, 5) });
  expect(format.current.time(instant.toISOString())).toBe(text);
});
