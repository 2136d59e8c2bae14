import { hasEnded, type StepSpeeds } from '@gaugelark/core/sessions/sessionRecords';
import type { SessionList, StoredSession } from '@gaugelark/core/storage/sessionStore';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { queryKeys } from '@/features/queryKeys';
import type { DriveRefusal } from '@/repositories/drives';
import { readDriveResults } from '@/repositories/driveRig';
import { recoverSessions } from '@/repositories/recovery';
import { listSessions, readSession, readSessionOverview } from '@/repositories/sessions';

function useRefetchOnReturn<Data>(query: UseQueryResult<Data>): UseQueryResult<Data> {
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}

export function useSessionList(): UseQueryResult<SessionList> {
  return useRefetchOnReturn(useQuery({ queryKey: queryKeys.sessionList, queryFn: listSessions }));
}

/** Settles the sessions that a kill left open. Its data says why a drive could not be reopened. */
export function useRecovery(): UseQueryResult<DriveRefusal | null> {
  return useQuery({ queryKey: queryKeys.driveRecovery, queryFn: recoverSessions });
}

export type StoredDrive = StoredSession & { results: StepSpeeds[] };

async function readDrive(id: string, shown?: StoredDrive | null): Promise<StoredDrive | null> {
  // Every round of sync asks again, and an ended session's records no longer change.
  if (shown && hasEnded(shown.session)) {
    const overview = await readSessionOverview(id);
    return overview && { ...shown, ...overview };
  }
  const stored = await readSession(id);
  return stored && { ...stored, results: await readDriveResults(stored) };
}

export function useStoredDrive(id: string): UseQueryResult<StoredDrive | null> {
  return useQuery({
    queryKey: queryKeys.session(id),
    queryFn: ({ client, queryKey }) => readDrive(id, client.getQueryData(queryKey)),
    // Comparing or keeping 14,400 samples costs more than reading them again.
    structuralSharing: false,
    gcTime: 0,
  });
}
