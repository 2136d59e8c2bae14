import type { Feedback } from '../records/feedback';
import { GAP_AFTER_MS } from './route';
import type { NewSample } from './sessionRecords';

const OUTAGE_AFTER_MS = 10_000;

/** The network in use at one moment. Any session's samples fit. */
export type Observation = Pick<NewSample, 'ts' | 'rat' | 'lat' | 'lon'>;

/**
 * Turns each drop to NONE of over 10 s into one automatic Feedback. Feed it every second or two
 * while the session runs: time that it did not observe never counts as an outage.
 */
export class OutageWatch {
  private drop: Observation | null = null;
  private reported = false;
  private carrier: string | null = null;
  private lastAtMs = -Infinity;

  constructor(private readonly origin: { sessionId: string; userId: string | null }) {}

  /** The record to save, dated and placed at the drop and credited to the carrier before it. */
  observe(seen: Observation, carrier: string | null): Feedback | null {
    const atMs = Date.parse(seen.ts);
    if (atMs - this.lastAtMs > GAP_AFTER_MS) this.interrupt();
    this.lastAtMs = atMs;
    if (seen.rat !== 'NONE') {
      this.drop = null;
      this.reported = false;
      this.carrier = carrier;
      return null;
    }
    this.drop ??= seen;
    if (this.reported || atMs - Date.parse(this.drop.ts) <= OUTAGE_AFTER_MS) return null;
    this.reported = true;
    return this.feedbackOf(this.drop);
  }

  /** For a pause. An outage that was reported before it is not reported again after it. */
  interrupt(): void {
    this.drop = null;
  }

  private feedbackOf({ ts, lat, lon }: Observation): Feedback {
    return {
      ...this.origin,
      id: `${this.origin.sessionId}-o${Date.parse(ts)}`,
      createdAt: ts,
      category: 'no_signal',
      text: '',
      resultId: null,
      eventType: 'network_lost',
      auto: true,
      carrier: this.carrier,
      lat,
      lon,
    };
  }
}
