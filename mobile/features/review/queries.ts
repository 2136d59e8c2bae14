import type { UploadedSession } from '@gaugelark/core/api/review';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { queryKeys } from '@/features/queryKeys';
import { useMembership } from '@/features/signIn/membership';
import {
  listUploadedSessions,
  readUploadedSession,
  type ReviewedSession,
  type SampleProgress,
} from '@/repositories/review';

export type SessionsQuery = UseInfiniteQueryResult<UploadedSession[]>;

/** Those of one work order, or all. */
export function useUploadedSessions(workOrderId?: string): SessionsQuery {
  const { owner, expired } = useMembership();
  return useInfiniteQuery({
    queryKey: [...queryKeys.review(owner, expired), 'list', workOrderId],
    queryFn: ({ pageParam: after, signal }) =>
      listUploadedSessions({ workOrderId, after }, { owner, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    // It is read again on the way back from a test or a session.
    enabled: useIsFocused(),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

export function useReviewedSession(
  id: string,
  onProgress: (progress: SampleProgress) => void,
): UseQueryResult<ReviewedSession> {
  const { owner, expired } = useMembership();
  return useQuery({
    queryKey: [...queryKeys.review(owner, expired), 'whole', id],
    queryFn: ({ signal }) => readUploadedSession(id, { owner, signal }, onProgress),
    // A long drive is megabytes: too much to compare, to keep, or to fetch again unasked.
    structuralSharing: false,
    gcTime: 0,
    staleTime: Infinity,
  });
}
