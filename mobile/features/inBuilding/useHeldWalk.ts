import type { Walk } from '@gaugelark/core/inBuilding/walk';
import type { SessionOverview } from '@gaugelark/core/storage/sessionStore';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { holdWalk } from '@/repositories/inBuilding';

interface Hold {
  /** Null until it is held, and when it cannot be. */
  walk: Walk | null;
  /** This browser is recording something else. */
  refused: boolean;
  /** Why an automatic report is not stored yet. */
  reportFailure: Error | null;
  retry: () => void;
}

/** Holds an open session for as long as its screen is in front. */
export function useHeldWalk({ session: { id }, owner: firstOwner }: SessionOverview): Hold {
  // A session's owner never changes, but each read gives a new object.
  const [owner] = useState(firstOwner);
  const focused = useIsFocused();
  const [attempt, setAttempt] = useState(0);
  const [held, setHeld] = useState<Walk | 'refused' | null>(null);
  const [reportFailure, setReportFailure] = useState<Error | null>(null);
  useEffect(() => {
    if (!focused) return;
    let wanted = true;
    const holding = holdWalk(id, owner, setReportFailure).catch(() => null);
    void holding.then((hold) => wanted && setHeld(hold?.walk ?? 'refused'));
    return () => {
      wanted = false;
      setHeld(null);
      void holding.then((hold) => hold?.letGo());
    };
  }, [id, owner, focused, attempt]);
  return {
    walk: held === 'refused' ? null : held,
    refused: held === 'refused',
    reportFailure,
    retry: () => setAttempt(attempt + 1),
  };
}
