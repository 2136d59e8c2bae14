import { beginRun } from '@gaugelark/core/ipTools/runRecord';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { diagnosticRuns, listRuns, readRun } from '@/repositories/diagnosticRuns';
import { keepToken } from '@/services/token';
import { changeIdentity } from '@/stores/identity';
import { changePreferences } from '@/stores/preferences';
import { renderScreens } from '@/testing/render';
import { IpToolsScreen } from './IpToolsScreen';

const mockFetch = jest.fn();
jest.mock('expo/fetch', () => ({ fetch: (url: string, init: never) => mockFetch(url, init) }));
jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    setItemAsync: async (key: string, value: string) => void kept.set(key, value),
    getItemAsync: async (key: string) => kept.get(key) ?? null,
  };
});

const LINE = { type: 'line', text: 'first reply' };
const END = { type: 'end', failure: null, latencyMs: 1, lossPct: 0 };

/** The body stays open after a line, as that of a tool that is still running. */
function reply(status: number, ...events: object[]) {
  const chunks = events.map((event) => new TextEncoder().encode(`${JSON.stringify(event)}\n`));
  const read = async () => {
    if (chunks.length > 0) return { done: false, value: chunks.shift() };
    return events.at(-1) === LINE ? new Promise(() => {}) : { done: true };
  };
  const type = status === 200 ? 'application/x-ndjson' : 'application/json';
  const body = { getReader: () => ({ read }) };
  mockFetch.mockResolvedValueOnce({ status, headers: { get: () => type }, body });
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const statuses = async () => (await listRuns()).runs.map(({ status }) => status);
async function press(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}
async function run(host: string, ports?: string) {
  renderScreens({ index: IpToolsScreen });
  await settle();
  fireEvent.changeText(screen.getByTestId('ip-host'), host);
  if (ports) {
    await press('Port scan', 'tab');
    fireEvent.changeText(screen.getByTestId('ip-ports'), ports);
  }
  await press('Run');
}

beforeEach(async () => {
  mockFetch.mockReset();
  await changePreferences({ serverUrl: 'https://settings.example' });
});

it.each([
  ['bad host!', undefined, /not a valid host/],
  ['a.test', '1-500', /the limit is 100 ports/],
])('refuses %s %s inline and makes no run', async (host, ports, message) => {
  await run(host, ports);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(mockFetch).not.toHaveBeenCalled();
  expect(await statuses()).toEqual([]);
});

it('shows lines as they come, and saves a cancelled run', async () => {
  reply(200, LINE);
  await run('a.test');
  expect(screen.getByText('first reply')).toBeOnTheScreen();
  expect(await statuses()).toEqual(['running']);
  await press('Cancel');
  expect(mockFetch.mock.calls[0][1].signal.aborted).toBe(true);
  expect(await statuses()).toEqual(['cancelled']);
});

it('makes a run of a public scan only once it is confirmed', async () => {
  reply(428, { message: 'Confirm' });
  reply(200, LINE, END);
  await run('a.test', '80');
  expect(screen.getByText(/only systems you are allowed to test/)).toBeOnTheScreen();
  expect(await statuses()).toEqual([]);
  await press('Scan');
  expect(new TextDecoder().decode(mockFetch.mock.calls[1][1].body)).toContain('"confirmed":true');
  expect(await statuses()).toEqual(['done']);
});

it('offers sign-in when the server asks for it', async () => {
  reply(401, { message: 'Members only' });
  await run('a.test');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await statuses()).toEqual(['failed']);
});

it("sends a member's token to their own server, and stamps the run as theirs", async () => {
  const owner = { memberId: 'm', serverUrl: 'https://org.example' };
  const member = { userId: 'm', orgId: 'o', role: 'engineer', email: 'm@org.example' } as const;
  const { serverUrl } = owner;
  await changeIdentity(() => ({ member, orgName: 'Org', serverUrl, expired: false }));
  await keepToken(owner, 'token');
  reply(200, LINE, END);
  await run('a.test');
  const [url, { headers }] = mockFetch.mock.calls[0];
  expect([url, headers.authorization]).toEqual([`${serverUrl}/ip-tools/run`, 'Bearer token']);
  expect((await diagnosticRuns.list(owner)).entries).toMatchObject([{ owner, unsynced: true }]);
});

it('closes a run that a crash left running', async () => {
  const request = { tool: 'ping', host: 'a.test', count: 1 } as const;
  await diagnosticRuns.save(beginRun('left', request, new Date().toISOString()), null);
  expect(await statuses()).toEqual(['failed']);
  expect((await readRun('left'))?.output).toBe('The app closed before this run ended');
});
