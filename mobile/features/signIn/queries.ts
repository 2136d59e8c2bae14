import type { CallReply } from '@gaugelark/core/api/calls';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { requestCode, signIn } from '@/repositories/account';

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
