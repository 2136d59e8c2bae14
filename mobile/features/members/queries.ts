import type { Member } from '@gaugelark/core/records/member';
import type { Owner } from '@gaugelark/core/storage/layout';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryKeys } from '@/features/queryKeys';
import { useMembership } from '@/features/signIn/membership';
import { listMembers } from '@/repositories/members';

/** It is read again after a new sign-in, since the key changes with `expired`. */
export function useMembers(): UseQueryResult<Member[]> {
  const { owner, expired } = useMembership();
  return useQuery({
    queryKey: queryKeys.members(owner, expired),
    queryFn: () => listMembers(owner),
  });
}

export function useMemberChange<Input>(
  change: (owner: Owner, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const client = useQueryClient();
  const { owner, expired } = useMembership();
  return useMutation({
    mutationFn: (input) => change(owner, input),
    onSuccess: () => client.invalidateQueries({ queryKey: queryKeys.members(owner, expired) }),
  });
}
