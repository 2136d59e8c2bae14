import type { Owner } from '@gaugelark/core/storage/layout';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { queryKeys } from '@/features/queryKeys';
import { useMembership } from '@/features/signIn/membership';

/** Runs a repository's change as the member. It succeeds once the lists on screen show it. */
export function useWorkChange<Input, Output>(
  change: (owner: Owner, input: Input) => Promise<Output>,
): UseMutationResult<Output, Error, Input> {
  const client = useQueryClient();
  const { owner } = useMembership();
  return useMutation({
    mutationFn: (input) => change(owner, input),
    onSuccess: () => client.invalidateQueries({ queryKey: queryKeys.localWork(owner) }),
  });
}
