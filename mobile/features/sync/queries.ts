import type { Refusal } from '@gaugelark/core/sync/kinds';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/features/queryKeys';
import { readUploadState, type UploadState } from '@/repositories/syncOutbox';

export function useUploadState(): UseQueryResult<UploadState> {
  return useQuery({ queryKey: queryKeys.uploadState, queryFn: readUploadState });
}

/** What the server lacks of this session for good, if anything. */
export function useSessionRefusal(id: string): Refusal | undefined {
  return useUploadState().data?.refusals.find(({ sessionId }) => sessionId === id);
}
