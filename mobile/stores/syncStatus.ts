import type { SyncStatus } from '@gaugelark/core/sync/worker';
import { create } from 'zustand';

interface SyncState extends SyncStatus {
  /** Rises with each upload that the server answers. While it stands still, no record has gone. */
  answerCount: number;
}

export const useSyncStatus = create<SyncState>(() => ({
  sending: false,
  failure: null,
  answerCount: 0,
}));
