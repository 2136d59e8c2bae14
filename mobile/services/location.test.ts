import * as Location from 'expo-location';
import { beginLocating } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const position = jest.mocked(Location.getCurrentPositionAsync);

async function fixAfter(status: string, answer: () => Promise<unknown>) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status } as never);
  position.mockReset().mockImplementation(answer as never);
  const currentFix = beginLocating();
  await new Promise((resolve) => setTimeout(resolve));
  return currentFix();
}

const aged = (ageMs: number) => async () => ({
  coords: { latitude: 0, longitude: -0.12 },
  timestamp: Date.now() - ageMs,
});

describe('beginLocating', () => {
  it('gives a fresh fix', async () => {
    expect(await fixAfter('granted', aged(1000))).toEqual({ lat: 0, lon: -0.12 });
  });

  it.each([
    ['is old', aged(600_000)],
    ['has not arrived', () => new Promise(() => {})],
    ['fails', () => Promise.reject(new Error('Location is switched off'))],
  ])('gives nothing when the fix %s', async (_, answer) => {
    expect(await fixAfter('granted', answer)).toBeNull();
  });

  it.each(['undetermined', 'denied'])('does not look while permission is %s', async (status) => {
    expect(await fixAfter(status, aged(0))).toBeNull();
    expect(position).not.toHaveBeenCalled();
  });
});
