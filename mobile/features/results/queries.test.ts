import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { saveResult } from '@/repositories/results';
import { createWrapper } from '@/testing/render';
import {
  useDeleteResult,
  useLatestResult,
  useResult,
  useResultList,
  useSaveResult,
} from './queries';

function useEverything() {
  const list = useResultList().data;
  return {
    shown: {
      ids: list?.results.map(({ id }) => id),
      damagedCount: list?.damagedCount,
      latest: useLatestResult().data?.id,
    },
    first: useResult('first').data,
    save: useSaveResult().mutateAsync,
    remove: useDeleteResult().mutateAsync,
  };
}

function mount() {
  const { result } = renderHook(useEverything, { wrapper: createWrapper() });
  const shows = (ids: string[], damagedCount = 0) =>
    waitFor(() => expect(result.current.shown).toEqual({ ids, damagedCount, latest: ids[0] }));
  return { result, shows };
}

beforeEach(() => saveResult(sampleResult({ id: 'first' })));

it('shows a save and a deletion in the list, the latest result and the detail', async () => {
  const { result, shows } = mount();
  await shows(['first']);
  await act(() => result.current.save(sampleResult({ id: 'second' })));
  await shows(['second', 'first']);
  await act(() => result.current.remove('first'));
  await shows(['second']);
  await waitFor(() => expect(result.current.first).toBeNull());
});

it('lists a result once when its failed save is repeated', async () => {
  const { result, shows } = mount();
  const save = () => result.current.save(sampleResult({ id: 'second' }));
  await shows(['first']);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await act(() => expect(save()).rejects.toThrow('disk full'));
  await shows(['first']);
  await act(save);
  await act(save);
  await shows(['second', 'first']);
});

it('takes a result out of the list, and reports it, when opening finds it damaged', async () => {
  await saveResult(sampleResult({ id: 'second' }));
  await AsyncStorage.setItem('records/results/item/first', '{"version":1,');
  await mount().shows(['second'], 1);
});
