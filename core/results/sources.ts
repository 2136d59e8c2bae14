import type { NetworkType } from '../records/fields';
import { median } from '../statistics';
import type { ResultSummary } from '../storage/resultKind';

/** Who gets the credit for a result. A carrier's name has a prefix, since it can be any text. */
export type Source = `carrier:${string}` | 'wifi' | 'sameDevice' | 'unknown';

/** Phones spell one carrier in several ways, as in "Vodafone" and "vodafone ". */
export function sourceOf({ sameDevice, networkType, carrier }: ResultSummary): Source {
  if (sameDevice) return 'sameDevice';
  if (networkType === 'WIFI') return 'wifi';
  const name = carrier?.trim().toLowerCase();
  return name ? `carrier:${name}` : 'unknown';
}

/** A test against the device itself crossed no network, whichever one the phone was on. */
export function carriedBy({ sameDevice, networkType }: ResultSummary): NetworkType {
  return sameDevice || networkType === 'NONE' ? 'UNKNOWN' : networkType;
}

export interface SourceGroup {
  source: Source;
  /** As its first result spells it; null unless the source is a carrier. */
  carrier: string | null;
  results: ResultSummary[];
}

/** Carriers first, and then by the number of results. */
export function groupBySource(results: readonly ResultSummary[]): SourceGroup[] {
  const groups = new Map<Source, SourceGroup>();
  for (const result of results) {
    const source = sourceOf(result);
    const group = groups.get(source);
    if (group) group.results.push(result);
    else {
      const carrier = source.startsWith('carrier:') ? (result.carrier?.trim() ?? null) : null;
      groups.set(source, { source, carrier, results: [result] });
    }
  }
  return [...groups.values()].sort(
    (a, b) =>
      Number(a.carrier === null) - Number(b.carrier === null) ||
      b.results.length - a.results.length,
  );
}

export type Medians = Record<'downloadMbps' | 'uploadMbps' | 'latencyMs', number | null>;

export function mediansOf(results: readonly ResultSummary[]): Medians {
  return {
    downloadMbps: median(results.map((result) => result.downloadMbps)),
    uploadMbps: median(results.map((result) => result.uploadMbps)),
    latencyMs: median(results.map((result) => result.latencyMs)),
  };
}
