import { RESULT_KIND } from '@gaugelark/core/storage/resultKind';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '@/features/queryKeys';
import { startSync, watchNewWork } from '@/repositories/sync';
import { useIdentity } from '@/stores/identity';
import { useSyncStatus } from '@/stores/syncStatus';
import { watchWorkChanges } from '@/stores/workChanges';

/** Reading a long session again is costly, so a round that sent nothing is not reported. */
function watchUploads(listener: () => void): () => void {
  let reported = useSyncStatus.getState().answerCount;
  return useSyncStatus.subscribe(({ sending, answerCount }) => {
    if (sending || answerCount === reported) return;
    reported = answerCount;
    listener();
  });
}

/** Runs sync while a member is signed in, and keeps the screens up to date with it. */
export function useSyncWorker(): void {
  const client = useQueryClient();
  const isMember = useIdentity() !== null;
  useEffect(() => {
    if (!isMember) return;
    const refresh = (queryKey: QueryKey): void => void client.invalidateQueries({ queryKey });
    const stops = [
      watchUploads(() => [queryKeys.unsentWork, queryKeys.sessions].forEach(refresh)),
      watchWorkChanges(() => refresh(queryKeys.unsentWork)),
      watchNewWork((kindName) => {
        refresh(queryKeys.unsentWork);
        if (kindName === RESULT_KIND.name) refresh(queryKeys.resultSummaries);
      }),
      startSync(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client, isMember]);
}
