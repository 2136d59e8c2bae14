import { fetch } from 'expo/fetch';
import { keepToken } from '@/services/token';
import { currentOwner, loadIdentity } from '@/stores/identity';
import { setNetwork } from '@/testing/fakeNetwork';
import { signInAs } from '@/testing/identity';
import { callApi } from './api';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
const fetchMock = jest.mocked(fetch);

const reply = (status: number, body: unknown) =>
  ({
    status,
    headers: new Map(),
    text: async () => (typeof body === 'string' ? body : JSON.stringify(body)),
  }) as never;

function neverAnswer() {
  fetchMock.mockImplementation(
    (_url, init) =>
      new Promise((_resolve, reject) => {
        if (init?.signal?.aborted) reject(new Error('Aborted'));
        init?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
  );
}

beforeEach(() => void fetchMock.mockReset());
afterEach(() => void jest.useRealTimers());

it('sends the token to the server that issued it, and follows no redirect', async () => {
  await signInAs();
  fetchMock.mockResolvedValue(reply(200, {}));
  await callApi('signOut', {});

  const [url, init] = fetchMock.mock.calls[0]!;
  expect(url).toBe('https://org.example/auth/sign-out');
  expect(init).toMatchObject({ method: 'POST', redirect: 'manual', credentials: 'omit' });
  expect(init?.headers).toMatchObject({ Authorization: 'Bearer test-token' });
  expect(init?.headers).not.toHaveProperty('Content-Type');
});

it("makes no call for another owner, or with another server's token", async () => {
  const owner = await signInAs();
  await expect(
    callApi('listMembers', {}, { owner: { ...owner, memberId: 'other' } }),
  ).rejects.toMatchObject({ problem: 'signedOut' });

  await keepToken({ ...owner, serverUrl: 'https://other.example' }, 'foreign-token');
  await expect(callApi('listMembers', {})).rejects.toMatchObject({ problem: 'signedOut' });
  expect(fetchMock).not.toHaveBeenCalled();
});

it.each([
  [409, { message: 'Too late' }, { problem: 'refused', status: 409, message: 'Too late' }],
  [403, { message: 'Not yours' }, { problem: 'refused', status: 403, message: 'Not yours' }],
  [502, '<html>Bad gateway</html>', { problem: 'unreachable' }],
  [307, '', { problem: 'foreign' }],
  [200, '<html>Hotel Wi-Fi</html>', { problem: 'foreign' }],
  [200, [{ userId: 1 }], { problem: 'foreign' }],
])('names the failure of a %i with %j, and stays signed in', async (status, body, failure) => {
  await signInAs();
  fetchMock.mockResolvedValue(reply(status, body));
  await expect(callApi('listMembers', {})).rejects.toMatchObject(failure);
  expect(await loadIdentity()).toMatchObject({ expired: false });
});

it('tells no connection from a server that is down', async () => {
  await signInAs();
  fetchMock.mockRejectedValue(new Error('Network request failed'));
  await expect(callApi('listMembers', {})).rejects.toMatchObject({ problem: 'unreachable' });
  setNetwork('NONE');
  await expect(callApi('listMembers', {})).rejects.toMatchObject({ problem: 'offline' });
});

it('gives up after 15 s', async () => {
  await signInAs();
  neverAnswer();
  jest.useFakeTimers();
  const failed = jest.fn();
  callApi('listMembers', {}).catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ problem: 'unreachable' }));
});

describe('a floor plan of 800 kB, which gets 115 s', () => {
  const plan = { jpegBase64: '/9j/'.repeat(200_000) };
  const params = { id: 'site' };
  const after = <T>(ms: number, signal: AbortSignal | null | undefined, value: T) =>
    new Promise<T>((resolve, reject) => {
      setTimeout(() => resolve(value), ms);
      signal?.addEventListener('abort', () => reject(new Error('Aborted')));
    });

  async function outcomeOf(call: () => Promise<unknown>) {
    await signInAs();
    jest.useFakeTimers();
    const outcome = call().catch(({ problem }) => problem);
    await jest.advanceTimersByTimeAsync(200_000);
    return outcome;
  }

  it.each([
    [114_000, {}],
    [116_000, 'unreachable'],
  ])('goes up in %i ms as %j', async (ms, outcome) => {
    fetchMock.mockImplementation((_url, init) => after(ms, init?.signal, reply(200, {})));
    const upload = () => callApi('uploadFloorPlan', { params, body: plan });
    expect(await outcomeOf(upload)).toEqual(outcome);
  });

  it.each([
    [114_000, 800_000],
    [116_000, 'unreachable'],
  ])('comes down in %i ms as %j', async (ms, outcome) => {
    fetchMock.mockImplementation(async (_url, init) => {
      const headers = new Map([['content-length', '800000']]);
      const text = () => after(ms, init?.signal, JSON.stringify(plan));
      return { status: 200, headers, text } as never;
    });
    const download = async () => (await callApi('readFloorPlan', { params })).jpegBase64.length;
    expect(await outcomeOf(download)).toEqual(outcome);
  });
});

it('stops when its caller does', async () => {
  await signInAs();
  neverAnswer();
  const caller = new AbortController();
  const call = callApi('listMembers', {}, { signal: caller.signal });
  caller.abort();
  await expect(call).rejects.toMatchObject({ problem: 'cancelled' });
});

it('keeps the identity after a 401, and sends that token no more', async () => {
  const owner = await signInAs();
  fetchMock.mockResolvedValue(reply(401, { message: 'Sign in' }));
  await expect(callApi('listMembers', {})).rejects.toMatchObject({ problem: 'signedOut' });
  await expect(callApi('listMembers', {})).rejects.toMatchObject({ problem: 'signedOut' });

  expect(fetchMock).toHaveBeenCalledTimes(1);
  expect(await loadIdentity()).toMatchObject({ expired: true });
  expect(await currentOwner()).toEqual(owner);
});

it('ignores a late 401 for a token that has been replaced', async () => {
  await signInAs();
  fetchMock.mockImplementation(async () => {
    await signInAs({}, { token: 'new-token' });
    return reply(401, { message: 'Sign in' });
  });
  await expect(callApi('listMembers', {})).rejects.toMatchObject({ problem: 'signedOut' });
  expect(await loadIdentity()).toMatchObject({ expired: false });
});
