import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Image, PermissionsAndroid, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { installFakeProbe } from '@/modules/device-probe/testing/fakeProbe';
import { readFloorPlan, removeAllFloorPlans } from '@/repositories/floorPlans';
import { listSessions, readSession } from '@/repositories/sessions';
import { setNetwork } from '@/testing/fakeNetwork';
import { renderScreens } from '@/testing/render';
import { InBuildingScreen } from './InBuildingScreen';
import { WalkSummaryScreen } from './WalkSummaryScreen';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const onAndroid = Platform.OS === 'android';
const JPEG = '/9j/4AAQ';

function cached(name: string) {
  const file = new File(Paths.cache, name);
  file.write('pixels');
  return file;
}

/** The manipulator's context for a photo that is 6000 × 3000 once upright. */
function fakeContext(saved: File) {
  let size = { width: 6000, height: 3000 };
  const context = {
    release() {},
    resize: (next: typeof size) => ((size = next), context),
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async () => ({ ...size, uri: saved.uri, base64: JPEG }),
    }),
  };
  return context;
}

const open = (url = '/in-building') =>
  renderScreens(
    { 'in-building/index': InBuildingScreen, 'in-building/[id]': WalkSummaryScreen },
    url,
  );

async function press(name: string) {
  const control = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

async function tap(x: number, y: number) {
  const layout = { width: 424, height: 424 };
  fireEvent(await screen.findByTestId('map-canvas'), 'layout', { nativeEvent: { layout } });
  await act(async () => {});
  await act(async () => fireGestureHandler(getByGestureTestId('map-tap'), [{ x, y }]));
}

it('copies a plan, measures on it without a connection, and goes on after a restart', async () => {
  const probe = installFakeProbe();
  const [picked, saved] = [cached('picked.jpg'), cached('saved.jpg')];
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({} as never);
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 3000, height: 6000 } as never);
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: picked.uri }] } as never);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(fakeContext(saved) as never);
  setNetwork('NONE');
  const first = open();
  await press('Choose a file');
  await tap(112, 262);
  await screen.findByText('1 point');
  expect(screen.getByText(onAndroid ? /^Last: −98 dBm/ : /^Last: No connection/)).toBeTruthy();
  expect(screen.getByText(onAndroid ? 'RSRP, dBm' : 'Latency, ms')).toBeTruthy();
  expect([picked.exists, saved.exists]).toEqual([false, false]);
  expect(probe.excludedFolders).toHaveLength(onAndroid ? 0 : 1);
  first.unmount();

  const app = open();
  await press('Finish');
  await act(async () => fireEvent.press(screen.getByTestId('dialog-confirm')));
  const { id } = (await listSessions()).sessions[0]!.session;
  await waitFor(() => expect(app.getPathname()).toBe(`/in-building/${id}`));
  await screen.findByLabelText('Floor plan with 1 point');
  const place = { floorX: 0.25, floorY: 0.75 };
  expect(await readSession(id)).toMatchObject({
    session: { state: 'stopped', floorPlan: { width: 3072, height: 1536 } },
    samples: [{ ...place, rat: 'NONE', rsrp: onAndroid ? -98 : null }],
    steps: [{ ...place, outcome: 'failed', lossPct: 100 }],
  });
  expect(await readFloorPlan(id)).toBe(JPEG);
  app.unmount();

  await removeAllFloorPlans();
  open(`/in-building/${id}`);
  await screen.findByText(/floor plan is no longer on this device/);
});

it('says what to do when the camera is refused, or the work order is unknown', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  const app = open();
  await press('Photograph the plan');
  await screen.findByText('No access to a camera');
  app.unmount();

  open('/in-building?workOrderId=gone');
  await screen.findByText('This work order is not on this device');
  expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
});
