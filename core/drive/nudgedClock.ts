import type { Clock } from '../clock';

export interface NudgedClock extends Clock {
  /** Fires the timers that are due. */
  nudge(): void;
}

/** A clock whose timers also fire when it is nudged, for when those of `base` stand still. */
export function nudgedClock(base: Clock): NudgedClock {
  const timers = new Set<{ dueAtMs: number; fire(): void }>();
  return {
    nowMs: () => base.nowMs(),
    after(delayMs, callback) {
      const cancel = (): boolean => {
        cancelBase();
        return timers.delete(timer);
      };
      const fire = (): void => void (cancel() && callback());
      const timer = { dueAtMs: base.nowMs() + delayMs, fire };
      const cancelBase = base.after(delayMs, fire);
      timers.add(timer);
      return cancel;
    },
    nudge() {
      const nowMs = base.nowMs();
      const due = [...timers].filter(({ dueAtMs }) => dueAtMs <= nowMs);
      for (const timer of due.sort((a, b) => a.dueAtMs - b.dueAtMs)) timer.fire();
    },
  };
}
