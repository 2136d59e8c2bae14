import { create } from 'zustand';

/** Whether a speed test has the link. Other traffic waits, or it would lower the figures. */
export const useTestActivity = create<{ running: boolean }>(() => ({ running: false }));
