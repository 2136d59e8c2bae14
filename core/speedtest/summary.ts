import type { TransferDetail } from '../records/testResult';
import { median } from '../statistics';
import { curveOf } from './throughput';
import type { TransferSamples } from './transfer';

/** Figures are kept to a thousandth, or to five digits below 10, far finer than their error. */
export function tidy(value: number): number {
  return Number(value < 10 ? value.toPrecision(5) : value.toFixed(3));
}

export function tidyOrNull(value: number | null): number | null {
  return value === null ? null : tidy(value);
}

function limitOf({
  deviceFellBehind,
  cutShort,
  tooDistant,
}: TransferSamples): TransferDetail['limitedBy'] {
  if (deviceFellBehind) return 'device';
  if (cutShort) return 'dataLimit';
  return tooDistant ? 'distance' : null;
}

export function transferDetail(samples: TransferSamples): TransferDetail {
  const { trace, span } = samples;
  return {
    curve: curveOf(trace, span),
    durationMs: Math.round(span.endMs - span.startMs),
    leadInMs: Math.round(span.startMs),
    streams: samples.peakStreams,
    loadedLatencyMs: tidyOrNull(median(samples.loadedRoundTripsMs)),
    limitedBy: limitOf(samples),
  };
}
