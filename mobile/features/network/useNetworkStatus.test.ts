import { act, renderHook, waitFor } from '@testing-library/react-native';
import { setNetwork } from '@/testing/fakeNetwork';
import { createWrapper } from '@/testing/render';
import { useNetworkStatus } from './useNetworkStatus';

it('follows the connection down and up again', async () => {
  const { result } = renderHook(useNetworkStatus, { wrapper: createWrapper() });
  const wifi = { connected: true, networkType: 'WIFI', carrier: null };
  await waitFor(() => expect(result.current).toEqual(wifi));
  act(() => setNetwork('NONE'));
  await waitFor(() => expect(result.current.connected).toBe(false));
  act(() => setNetwork('WIFI'));
  await waitFor(() => expect(result.current).toEqual(wifi));
});

it('does not miss a change during its first reading', async () => {
  const { result } = renderHook(useNetworkStatus, { wrapper: createWrapper() });
  act(() => setNetwork('NONE'));
  await waitFor(() => expect(result.current.networkType).toBe('NONE'));
});
