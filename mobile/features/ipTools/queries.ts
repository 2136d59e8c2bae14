import type { DiagnosticRun } from '@gaugelark/core/records/diagnosticRun';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/features/queryKeys';
import { listRuns, readRun, type RunList } from '@/repositories/diagnosticRuns';
import { useOwner } from '@/stores/identity';

// The owner is in each key, so that the next user never sees a cached run of the last.

export function useRunList(): UseQueryResult<RunList> {
  const owner = useOwner();
  return useQuery({ queryKey: [...queryKeys.diagnosticRuns, owner], queryFn: listRuns });
}

export function useSavedRun(id: string): UseQueryResult<DiagnosticRun | null> {
  const owner = useOwner();
  return useQuery({
    queryKey: [...queryKeys.diagnosticRuns, owner, id],
    queryFn: () => readRun(id),
  });
}
