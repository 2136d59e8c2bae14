import type { CallReply } from '@gaugelark/core/api/calls';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryKeys } from '@/features/queryKeys';
import { countUnsent, requestCode, signIn, signOut } from '@/repositories/account';

export function useRequestCode(
  serverUrl: string,
): UseMutationResult<CallReply<'requestCode'>, Error, string> {
  return useMutation({ mutationFn: (email) => requestCode(serverUrl, email) });
}

export function useSignIn(
  serverUrl: string,
  email: string,
): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (code) => signIn(serverUrl, { email, code }) });
}

export function useSignOut(): UseMutationResult<{ revoked: boolean }, Error, void> {
  return useMutation({ mutationFn: signOut });
}

export function useUnsentCount(): UseQueryResult<number> {
  return useQuery({ queryKey: queryKeys.unsentWork, queryFn: countUnsent });
}
