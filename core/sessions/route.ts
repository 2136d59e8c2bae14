import { distanceM, type Position } from '../geo/position';
import type { Track, TrackPoint } from '../geo/track';
import type { SignalScale } from '../rf/scales';
import type { NewSample, NewStep } from './sessionRecords';
import { coverageLatencyMs, freshRsrp } from './signalValues';

/** Samples are at most 2 s apart, so a longer silence than this means that nothing recorded. */
export const GAP_AFTER_MS = 5000;

/** Faster than any train. A longer move than this allows is the receiver's error. */
const MAX_SPEED_M_PER_S = 100;
/** A fix may be a few seconds old, so the next one can lead it by this much more. */
const JUMP_MARGIN_M = 150;

/** How long a ping's figure colours the track behind it. */
const LATENCY_HOLDS_MS = 15_000;

/** A drive's track and length, built as samples and steps arrive in the order of their times. */
export class Route {
  distanceM = 0;
  scale: SignalScale = 'latency';
  private readonly tracks: Record<SignalScale, TrackPoint[]> = { rsrp: [], latency: [] };
  private latency = { atMs: -Infinity, ms: 0 };
  private lastSampleAtMs = -Infinity;
  private lastFix: (Position & { atMs: number }) | null = null;
  /** Where distance was last counted up to. */
  private milestone: Position | null = null;

  static of(samples: readonly NewSample[], steps: readonly NewStep[]): Route {
    const route = new Route();
    let next = 0;
    for (const sample of samples) {
      for (; next < steps.length && steps[next]!.ts <= sample.ts; next++) {
        route.addStep(steps[next]!);
      }
      route.addSample(sample);
    }
    return route;
  }

  /** It grows in place. */
  get track(): Track {
    return this.tracks[this.scale];
  }

  addStep(step: NewStep): void {
    const ms = coverageLatencyMs(step);
    if (ms !== null) this.latency = { atMs: Date.parse(step.ts), ms };
  }

  addSample(sample: NewSample): void {
    const { lat, lon } = sample;
    const atMs = Date.parse(sample.ts);
    const rsrp = freshRsrp(sample);
    if (rsrp !== null) this.scale = 'rsrp';
    const previousAtMs = this.lastSampleAtMs;
    this.lastSampleAtMs = atMs;
    if (atMs - previousAtMs > GAP_AFTER_MS) this.lastFix = null;
    if (lat === null || lon === null) return;

    const here = { lat, lon, atMs };
    const followsOn = this.lastFix?.atMs === previousAtMs;
    const afterGap = !this.travelTo(here, sample.accuracyM) || !followsOn;
    const latencyMs = atMs - this.latency.atMs <= LATENCY_HOLDS_MS ? this.latency.ms : null;
    this.tracks.rsrp.push({ lat, lon, afterGap, value: rsrp });
    this.tracks.latency.push({ lat, lon, afterGap, value: latencyMs });
  }

  /** False, with no distance added, if the place cannot have been reached from the last fix. */
  private travelTo(here: Position & { atMs: number }, accuracyM: number | null): boolean {
    const { lastFix: from, milestone } = this;
    this.lastFix = here;
    const reachM = from && ((here.atMs - from.atMs) / 1000) * MAX_SPEED_M_PER_S + JUMP_MARGIN_M;
    if (!from || !reachM || !milestone || distanceM(from, here) > reachM) {
      this.milestone = here;
      return false;
    }
    // A parked receiver wanders within its accuracy.
    const movedM = distanceM(milestone, here);
    if (movedM > 2 * (accuracyM ?? 0)) {
      this.distanceM += movedM;
      this.milestone = here;
    }
    return true;
  }
}
