import { DIAGNOSTIC_RUN_KIND, type RunSummary } from '@gaugelark/core/ipTools/runKind';
import { failRun } from '@gaugelark/core/ipTools/runRecord';
import type { DiagnosticRun } from '@gaugelark/core/records/diagnosticRun';
import { Collection } from '@gaugelark/core/storage/collection';
import type { Owner } from '@gaugelark/core/storage/layout';
import { t } from 'i18next';
import { keyValueStore } from '@/services/keyValueStore';
import { currentOwner } from '@/stores/identity';

export interface RunList {
  /** Newest first. */
  runs: RunSummary[];
  /** Runs that are left out because they are damaged, or from a newer version of the app. */
  unreadCount: number;
}

export const diagnosticRuns: Collection<DiagnosticRun, RunSummary> = new Collection(
  keyValueStore,
  DIAGNOSTIC_RUN_KIND,
);

/** Any other run that is stored as running was left so by a crash. */
const underWay = new Set<string>();

export async function saveRun(run: DiagnosticRun, owner: Owner | null): Promise<void> {
  if (run.status === 'running') underWay.add(run.id);
  try {
    await diagnosticRuns.save(run, owner);
  } finally {
    if (run.status !== 'running') underWay.delete(run.id);
  }
}

/** A run that a crash left running is closed here, with no end time, since that is unknown. */
export async function readRun(id: string): Promise<DiagnosticRun | null> {
  const live = underWay.has(id);
  const stored = await diagnosticRuns.get(id, await currentOwner());
  if (stored === null) return null;
  if (live || stored.record.status !== 'running') return stored.record;
  const closed = failRun(stored.record, t('ipTools:reasons.abandoned'), null);
  await diagnosticRuns.save(closed, stored.owner);
  return closed;
}

/** Closes, on its way, the runs that a crash left running. */
export async function listRuns(): Promise<RunList> {
  const { entries, damagedCount, newerCount } = await diagnosticRuns.list(await currentOwner());
  const runs = entries.map(({ summary }) => summary);
  for (const run of runs.filter(({ status }) => status === 'running')) {
    run.status = (await readRun(run.id))?.status ?? 'failed';
  }
  return { runs, unreadCount: damagedCount + newerCount };
}
