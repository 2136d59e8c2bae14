import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Image } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { changePreferences } from '@/stores/preferences';
import { renderPart } from '@/testing/render';
import type { MapContent } from './content';
import { MapPanel } from './MapPanel';
import { trackShaper } from './streetShapes';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));

const mapbox = jest.requireMock('@rnmapbox/maps');
const PIN: MapContent = { kind: 'pin', position: { lat: 48.137, lon: 11.575 } };
const DRIVE = Array.from({ length: 1300 }, (_, i) => ({ lat: 48, lon: 11 + i / 1e4, value: -99 }));

function buildWith(mapboxToken?: string) {
  Constants.expoConfig!.extra = { mapboxToken };
}

async function show(content: MapContent) {
  renderPart(<MapPanel content={content} />);
  await act(async () => {});
  const layout = { width: 424, height: 424 };
  fireEvent(screen.getByTestId('map-canvas'), 'layout', { nativeEvent: { layout } });
}

beforeEach(async () => {
  jest.clearAllMocks();
  // The preset's stand-in for the native image loader has an outdated signature.
  jest.spyOn(Image, 'getSize').mockImplementation();
  buildWith(undefined);
  await changePreferences({});
});

test("a pin has its coordinates and a scale in the user's unit", async () => {
  await changePreferences({ distanceUnit: 'miles' });
  await show(PIN);
  expect(screen.getByText('48.13700, 11.57500')).toBeTruthy();
  expect(screen.getByLabelText('Scale: 200 ft')).toBeTruthy();
});

test('a track has a numeric legend, and zooms with the buttons', async () => {
  await show({ kind: 'track', points: DRIVE, scale: 'rsrp' });
  expect(screen.getByText('−105 to −115')).toBeTruthy();
  expect(screen.getByLabelText('Scale: 2 km')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(screen.getByLabelText('Scale: 1 km')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Show all'));
  expect(screen.getByLabelText('Scale: 2 km')).toBeTruthy();
});

test('a tap on a zoomed plan gives a fraction of the image', async () => {
  const onPick = jest.fn();
  const image = { uri: 'file:///plan.jpg', width: 2000, height: 1000 };
  await show({ kind: 'plan', image, points: [], scale: 'latency', onPick });
  const tap = async (x: number, y: number) => {
    await act(async () => {});
    fireGestureHandler(getByGestureTestId('map-tap'), [{ x, y }]);
  };
  await tap(212, 20);
  fireEvent.press(screen.getByLabelText('Zoom in'));
  await tap(12, 312);
  expect(onPick.mock.calls).toEqual([[{ x: 0.25, y: 0.75 }]]);
});

test('a plan that fails to load says so, and can be tried again', async () => {
  jest.mocked(Image.getSize).mockImplementationOnce((_uri, _loaded, failed) => failed?.('bad'));
  const image = { uri: 'file:///plan.jpg', width: 2000, height: 1000 };
  renderPart(<MapPanel content={{ kind: 'plan', image, points: [], scale: 'latency' }} />);
  expect(await screen.findByText('The floor plan could not be shown')).toBeTruthy();
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByLabelText('Floor plan with 0 points')).toBeTruthy();
});

test('without a token, even consent calls nothing of Mapbox', async () => {
  await changePreferences({ streetMaps: true });
  await show(PIN);
  expect(screen.queryByText(/street map/)).toBeNull();
  expect(mapbox.setAccessToken).not.toHaveBeenCalled();
});

test('Mapbox is called only after the user has read what it sees and agreed', async () => {
  buildWith('pk.test');
  await show(PIN);
  fireEvent.press(screen.getByText('Show street map'));
  expect(await screen.findByText(/It will see your IP address/)).toBeTruthy();
  expect(mapbox.setAccessToken).not.toHaveBeenCalled();
  expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();

  fireEvent.press(screen.getByTestId('dialog-confirm'));
  expect(await screen.findByTestId('street-map')).toBeTruthy();
  expect(mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);

  fireEvent.press(screen.getByText('Hide street map'));
  await screen.findByText('Show street map');
  expect(screen.queryByTestId('street-map')).toBeNull();
});

test('if Mapbox fails to load, the plain map stays and says so', async () => {
  buildWith('pk.test');
  mapbox.setAccessToken.mockRejectedValueOnce(new Error('not linked'));
  await changePreferences({ streetMaps: true });
  await show({ kind: 'areas', areas: [{ lat: 48, lon: 11, label: 'Centre', count: 12 }] });
  expect(await screen.findByText(/could not be loaded/)).toBeTruthy();
  expect(screen.getByText('Centre')).toBeTruthy();
});

test("a new sample changes only the street map's last source, and a gap draws no line", () => {
  const shapesOf = trackShaper('rsrp');
  const before = [...shapesOf(DRIVE)];
  const after = shapesOf([...DRIVE, { lat: 49, lon: 12, value: null, afterGap: true }]);
  expect(after.map((source, index) => source === before[index])).toEqual([true, true, false]);
  expect(after[2].features.at(-1)?.geometry).toEqual({ type: 'Point', coordinates: [12, 49] });
});
