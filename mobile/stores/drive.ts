import type { DriveStatus } from '@gaugelark/core/drive/driveRig';
import { create } from 'zustand';
import type { ScreenOnlyReason } from '@/services/tracking';

export interface DriveState {
  /** The open drive, running or paused. It outlives every screen. */
  status: DriveStatus | null;
  screenOnly: ScreenOnlyReason | null;
  /** The drive that ended last, by a tap or by its time limit. */
  finishedId: string | null;
}

export const useDrive = create<DriveState>(() => ({
  status: null,
  screenOnly: null,
  finishedId: null,
}));
