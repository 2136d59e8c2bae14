import type { TestResult } from '@gaugelark/core/records/testResult';
import { RESULT_KIND, type ResultSummary } from '@gaugelark/core/storage/resultKind';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryKeys } from '@/features/queryKeys';
import {
  deleteResult,
  listResults,
  readLatestResult,
  readResult,
  saveResult,
  type ResultList,
} from '@/repositories/results';

export function useResultList(): UseQueryResult<ResultList> {
  return useQuery({
    queryKey: queryKeys.resultList,
    queryFn: listResults,
    // Comparing thousands of rows with the last list costs more than drawing the visible ones.
    structuralSharing: false,
  });
}

export function useLatestResult(): UseQueryResult<ResultSummary | null> {
  return useQuery({ queryKey: queryKeys.latestResult, queryFn: readLatestResult });
}

/** Null when the result was deleted, or was found damaged and set aside. */
export function useResult(id: string): UseQueryResult<TestResult | null> {
  const client = useQueryClient();
  return useQuery({
    queryKey: queryKeys.result(id),
    queryFn: async () => {
      const result = await readResult(id);
      if (result === null) void client.invalidateQueries({ queryKey: queryKeys.resultSummaries });
      return result;
    },
  });
}

/** Edits the cached list in place of reading it again, which costs more the longer it is. */
async function editList(
  client: QueryClient,
  edit: (results: ResultSummary[]) => ResultSummary[],
): Promise<void> {
  const queryKey = queryKeys.resultList;
  const state = client.getQueryState<ResultList>(queryKey);
  if (state?.data && state.fetchStatus === 'idle' && !state.isInvalidated) {
    client.setQueryData(queryKey, { ...state.data, results: edit(state.data.results) });
  } else {
    // A read that is under way may have started before the change.
    await client.cancelQueries({ queryKey });
    void client.invalidateQueries({ queryKey });
  }
  await client.invalidateQueries({ queryKey: queryKeys.latestResult, refetchType: 'all' });
}

/** Rejects if the write fails; saving the same result again is safe. */
export function useSaveResult(): UseMutationResult<void, Error, TestResult> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: saveResult,
    onSuccess: (_, result) => {
      const summary = RESULT_KIND.summarise(result);
      client.setQueryData(queryKeys.result(result.id), result);
      return editList(client, (results) =>
        results.some(({ id }) => id === summary.id)
          ? results.map((other) => (other.id === summary.id ? summary : other))
          : [summary, ...results],
      );
    },
  });
}

export function useDeleteResult(): UseMutationResult<void, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: deleteResult,
    onSuccess: async (_, id) => {
      await editList(client, (results) => results.filter((other) => other.id !== id));
      client.setQueryData(queryKeys.result(id), null);
    },
  });
}
