import { median, sum } from '../statistics';
import { OutageWatch } from './outageWatch';
import { GAP_AFTER_MS } from './route';
import type { SessionRecords } from './sessionRecords';
import { freshRsrp } from './signalValues';
import { wentUnanswered } from './stepFigures';

export interface SessionFigures {
  /** Up to the last sample, if the session has not ended. */
  durationMs: number | null;
  medianRsrp: number | null;
  /** Of the steps that measured from the phone. */
  medianLatencyMs: number | null;
  /** Steps from the phone that the network failed. */
  failedCount: number;
  /** Steps that got no answer while the phone reported a connection. */
  unansweredCount: number;
  refusedCount: number;
  /** Null indoors, where samples are taken at taps and say nothing about the time between. */
  outageCount: number | null;
  /** Time between samples in which nothing recorded. Null indoors too. */
  gapMs: number | null;
}

function continuity({ session, samples }: SessionRecords): { outageCount: number; gapMs: number } {
  const watch = new OutageWatch({ sessionId: session.id, userId: null });
  const times = samples.map(({ ts }) => Date.parse(ts));
  const waits = times.slice(1).map((atMs, before) => atMs - times[before]!);
  return {
    outageCount: samples.filter((sample) => watch.observe(sample, null)).length,
    gapMs: sum(waits.filter((ms) => ms > GAP_AFTER_MS)),
  };
}

export function figuresOf(records: SessionRecords): SessionFigures {
  const { session, samples, steps } = records;
  const fromPhone = steps.filter((step) => step.measuredFrom === 'phone');
  const end = session.endedAt ?? samples.at(-1)?.ts;
  return {
    durationMs: end ? Math.max(0, Date.parse(end) - Date.parse(session.startedAt)) : null,
    medianRsrp: median(samples.flatMap((sample) => freshRsrp(sample) ?? [])),
    medianLatencyMs: median(fromPhone.flatMap((step) => step.latencyMs ?? [])),
    failedCount: fromPhone.filter((step) => step.outcome === 'failed' && !wentUnanswered(step))
      .length,
    unansweredCount: steps.filter(wentUnanswered).length,
    refusedCount: steps.filter((step) => step.outcome === 'refused').length,
    ...(session.kind === 'inbuilding' ? { outageCount: null, gapMs: null } : continuity(records)),
  };
}
