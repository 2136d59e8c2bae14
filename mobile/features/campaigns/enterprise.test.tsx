import { DEFAULT_SEQUENCE } from '@gaugelark/core/drive/presets';
import type { WorkOrder } from '@gaugelark/core/records/workOrder';
import { EnterpriseStandIn } from '@gaugelark/core/testing/enterpriseStandIn';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { fetch } from 'expo/fetch';
import { ScreenStack } from '@/components/ui/ScreenStack';
import { AccountSection } from '@/features/settings/AccountSection';
import { EnterpriseLayout } from '@/features/signIn/EnterpriseLayout';
import { SignInScreen } from '@/features/signIn/SignInScreen';
import { WorkOrderScreen } from '@/features/workOrders/WorkOrderScreen';
import { AppEffects } from '@/providers/AppEffects';
import { callApi } from '@/repositories/api';
import { beginSession, listSessions } from '@/repositories/sessions';
import { readStatusMoves } from '@/repositories/statusMoves';
import { fetchPlan, readPlan } from '@/repositories/workPlan';
import { setNetwork } from '@/testing/fakeNetwork';
import { secrets } from '@/testing/fakeSecureStore';
import { signInAs } from '@/testing/identity';
import { createWrapper } from '@/testing/render';
import { endSession } from '@/testing/sessions';
import { CampaignsScreen } from './CampaignsScreen';
import { NewCampaignScreen } from './NewCampaignScreen';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const ENGINEER = {
  userId: 'engineer',
  orgId: 'org',
  role: 'engineer',
  email: 'engineer@org.example',
} as const;
const CAMPAIGN = {
  id: 'c',
  orgId: 'org',
  name: 'Survey',
  description: '',
  startDate: '2030-01-01',
  endDate: '2030-02-01',
  sequenceId: DEFAULT_SEQUENCE.id,
  createdBy: 'manager',
  sequence: DEFAULT_SEQUENCE,
};

let server: EnterpriseStandIn;
let order: WorkOrder;

beforeEach(() => {
  order = {
    id: 'o',
    campaignId: 'c',
    title: 'Mall',
    siteName: 'Level 2',
    type: 'drive',
    assigneeId: ENGINEER.userId,
    assigneeEmail: ENGINEER.email,
    status: 'open',
    floorPlanUri: null,
    dueDate: '2030-01-15',
  };
  server = Object.assign(new EnterpriseStandIn(), { campaigns: [CAMPAIGN], orders: [order] });
  server.admit(ENGINEER, 'test-token');
  jest.mocked(fetch).mockImplementation(server.fetch as never);
});

function open(initialUrl: string) {
  const routes = {
    _layout: () => (
      <>
        <ScreenStack />
        <AppEffects />
      </>
    ),
    '(consumer)/index': () => null,
    '(consumer)/settings': AccountSection,
    '(consumer)/sign-in': SignInScreen,
    '(field)/drive': () => null,
    '(field)/in-building': () => null,
    '(enterprise)/_layout': EnterpriseLayout,
    '(enterprise)/campaigns/index': CampaignsScreen,
    '(enterprise)/campaigns/[id]': () => null,
    '(enterprise)/campaigns/new': NewCampaignScreen,
    '(enterprise)/work-orders/[id]': WorkOrderScreen,
  };
  return renderRouter(routes, { initialUrl, wrapper: createWrapper() });
}

async function press(name: string | RegExp) {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(control));
}
const confirm = () => act(async () => fireEvent.press(screen.getByTestId('dialog-confirm')));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function setOnline(online: boolean) {
  server.trouble = online ? null : 'networkError';
  await act(async () => setNetwork(online ? 'WIFI' : 'NONE'));
}

it('takes an order offline to its test, and sends the moves in order after a restart', async () => {
  await fetchPlan(await signInAs());
  await setOnline(false);
  const first = open('/campaigns');
  expect(await screen.findByTestId('last-copy')).toHaveTextContent(/No connection/);
  await press(/^Mall/);
  await press('Accept');
  await press('Start');
  await waitFor(() => expect(first.getPathnameWithParams()).toBe('/drive?workOrderId=o'));
  first.unmount();

  open('/campaigns');
  await screen.findByRole('button', { name: /In progress, Pending$/ });
  await setOnline(true);
  await screen.findByRole('button', { name: /In progress$/ });
  expect(server.sentTo('moveWorkOrder')).toEqual([
    { status: 'accepted' },
    { status: 'in_progress' },
  ]);
});

it('opens the in-building test when such an order starts', async () => {
  order.type = 'inbuilding';
  await signInAs();
  const app = open('/work-orders/o');
  await press('Accept');
  await press('Start');
  await waitFor(() => expect(app.getPathnameWithParams()).toBe('/in-building?workOrderId=o'));
});

it('reports a waiting move that is refused, and keeps the measurements', async () => {
  await fetchPlan(await signInAs());
  await endSession(await beginSession({ kind: 'drive', workOrderId: 'o' }));
  await setOnline(false);
  open('/work-orders/o');
  await press('Accept');
  await screen.findByText('Pending');
  order.status = 'cancelled';
  await setOnline(true);

  expect(await screen.findByTestId('refused-moves')).toHaveTextContent(/is cancelled/);
  await screen.findByText('Cancelled');
  expect((await act(listSessions)).sessions).toHaveLength(1);
});

it("shows a 409's message and queues nothing", async () => {
  const owner = await signInAs();
  open('/work-orders/o');
  await screen.findByText('Open');
  order.status = 'cancelled';
  await press('Accept');
  expect(await screen.findByTestId('call-failure')).toHaveTextContent(/cannot become accepted/);
  expect(await readStatusMoves(owner)).toMatchObject({ waiting: [], refused: [] });
});

it('holds sign-in back until a test is left, then returns to the order', async () => {
  await signInAs();
  const app = open('/work-orders/o');
  await press('Accept');
  await press('Start');
  await waitFor(() => expect(app.getPathname()).toBe('/drive'));
  server.tokens.clear();
  await act(() => callApi('whoAmI', {}).catch(() => undefined));
  expect(app.getPathname()).toBe('/drive');

  act(() => router.back());
  await press('Send code');
  await type('Code', '000000');
  await press('Sign in');
  await screen.findByText(/That code is wrong/);
  await type('Code', '123 456');
  await press('Sign in');
  await waitFor(() => expect(app.getPathname()).toBe('/work-orders/o'));
});

it('names each fault in a campaign, and creates what was meant once', async () => {
  await signInAs({ role: 'manager' });
  server.admit({ ...ENGINEER, role: 'manager' });
  server.campaigns = [];
  const app = open('/campaigns/new');
  await type('Start date', '2 Feb 2030');
  await type('End date', '1 Feb 2030');
  await type('Host', 'bad host!');
  await press('Create campaign');
  await screen.findByText('Name must not be empty.');
  await screen.findByText('Host must be a host name or IP address.');

  await type('Name', ' Tunnels ');
  await type('Host', 'HTTPS://Example.org/page');
  await press('Create campaign');
  await screen.findByText('End date must not be before the start date.');

  await type('End date', '28.2.2030');
  server.trouble = 'lostReply';
  await press('Create campaign');
  await screen.findByTestId('call-failure');
  server.trouble = null;
  await press('Create campaign');
  await waitFor(() => expect(app.getPathname()).toBe(`/campaigns/${server.campaigns[0]?.id}`));
  expect(server.sentTo('createCampaign')).toHaveLength(2);
  expect(server.campaigns).toMatchObject([
    {
      name: 'Tunnels',
      endDate: '2030-02-28',
      sequence: { steps: [{ target: 'example.org' }, { target: null }] },
    },
  ]);
});

it('warns of unsent work, and signs out offline leaving nothing to see', async () => {
  const owner = await signInAs();
  await fetchPlan(owner);
  await endSession(await beginSession({ kind: 'drive', workOrderId: 'o' }));
  await setOnline(false);
  open('/settings');
  await press('Sign out');
  await screen.findByText(/1 item has not been sent/);
  await confirm();

  await screen.findByText(/The server could not be told/);
  expect(secrets.size).toBe(0);
  expect(await readPlan(owner)).toBeNull();
  expect((await act(listSessions)).sessions).toEqual([]);
});
