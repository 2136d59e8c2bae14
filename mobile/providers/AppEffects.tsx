import type { Owner } from '@gaugelark/core/storage/layout';
import { useQueryClient } from '@tanstack/react-query';
import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useBatteryWatch } from '@/features/device/useBatteryWatch';
import { useRecovery } from '@/features/drive/queries';
import { useSyncWorker } from '@/features/sync/useSyncWorker';
import { isSameOwner, useIdentity, useIdentityState, useOwner } from '@/stores/identity';

/** What one user's screens have read must not be shown to the next. */
function useForgetOnOwnerChange(): void {
  const client = useQueryClient();
  const loaded = useIdentityState().status === 'ready';
  const owner = useOwner();
  const last = useRef<Owner | null>(undefined);
  useEffect(() => {
    if (!loaded) return;
    if (last.current !== undefined && !isSameOwner(last.current, owner)) void client.resetQueries();
    last.current = owner;
  }, [client, loaded, owner]);
}

/**
 * After a 401, opens sign-in once, on top, so that the screen beneath keeps what was typed. It
 * waits for Home or an enterprise screen, since any other may be measuring.
 */
function useSignInAfterExpiry(): void {
  const expired = useIdentity()?.expired;
  const [group, screen] = useSegments() as string[];
  const idle = group === '(enterprise)' || screen === undefined;
  const due = useRef(false);
  useEffect(() => {
    if (!expired) due.current = expired === false;
    else if (screen === 'sign-in') due.current = false;
    else if (due.current && idle) {
      due.current = false;
      router.push('/sign-in');
    }
  }, [expired, idle, screen]);
}

/** What runs for as long as the app does, whichever screen is showing. */
export function AppEffects(): null {
  useRecovery();
  useSyncWorker();
  useBatteryWatch();
  useForgetOnOwnerChange();
  useSignInAfterExpiry();
  return null;
}
