import type { CallInput, CallReply } from '../api/calls';
import type { Owner } from '../storage/layout';

export interface Errand {
  /** Calls are made as this member or not at all. */
  owner: Owner;
  signal: AbortSignal;
}

/**
 * What a failure means for sync:
 * - `cut`: offline, paused, signed out or turned away for now, so no other call would fare better;
 * - `silent`: no proper answer in time, which a smaller request may mend;
 * - `tooLarge` and `refused`: the server said no, and the error's message is its reason;
 * - `other`: anything else, which may concern this one call alone.
 */
export type Trouble = 'cut' | 'silent' | 'tooLarge' | 'refused' | 'other';

export interface SyncLink {
  call<Name extends 'sync' | 'deleteResult' | 'uploadFloorPlan'>(
    name: Name,
    input: CallInput<Name>,
    errand: Errand,
  ): Promise<CallReply<Name>>;
  troubleOf(error: unknown): Trouble;
}

/** Null if the call succeeds, or the server's reason if it says no. Other failures reject. */
export async function refusalOf(link: SyncLink, call: Promise<unknown>): Promise<string | null> {
  try {
    await call;
    return null;
  } catch (error) {
    const trouble = link.troubleOf(error);
    if (trouble === 'refused' || trouble === 'tooLarge') return (error as Error).message;
    throw error;
  }
}
