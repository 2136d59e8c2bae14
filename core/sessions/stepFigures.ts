import type { StepRecord } from '../records/stepRecord';

/** What a step found, apart from when and where. */
export type StepFigures = Pick<
  StepRecord,
  'measuredFrom' | 'outcome' | 'reason' | 'latencyMs' | 'lossPct' | 'resultId'
>;

/** The phone itself had no connection, so nothing can have got through. */
const LINK_FAILURES = ['offline', 'disconnected'];

/** The phone had a connection, and a dead link looks the same as a server that is down. */
const SILENCES = ['unreachable', 'dropped', 'stalled'];

/** The network answered in the server's place or spoiled the data, so the loss is unknown. */
const MEDDLING = ['redirected', 'intercepted', 'cached', 'compressed', 'buffered', 'truncated'];

/** Any other reason lies with the server or the phone, and says nothing about coverage. */
export function unmeasured(
  reason: string,
  measuredFrom: StepFigures['measuredFrom'] = 'phone',
): StepFigures {
  const lost = LINK_FAILURES.includes(reason);
  return {
    measuredFrom,
    outcome: lost || SILENCES.includes(reason) || MEDDLING.includes(reason) ? 'failed' : 'refused',
    reason,
    latencyMs: null,
    lossPct: lost ? 100 : null,
    resultId: null,
  };
}

export function measured(
  { latencyMs, lossPct }: Pick<StepFigures, 'latencyMs' | 'lossPct'>,
  measuredFrom: StepFigures['measuredFrom'] = 'phone',
): StepFigures {
  return { measuredFrom, outcome: 'done', reason: null, latencyMs, lossPct, resultId: null };
}

/** It got no answer while the phone reported a connection, which proves nothing about coverage. */
export function wentUnanswered({
  outcome,
  reason,
}: Pick<StepFigures, 'outcome' | 'reason'>): boolean {
  return outcome === 'failed' && reason !== null && SILENCES.includes(reason);
}
