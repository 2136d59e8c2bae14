import type { SyncStatus } from '@gaugelark/core/sync/worker';
import { create } from 'zustand';

export const useSyncStatus = create<SyncStatus>(() => ({ sending: false, failure: null }));
