import { watchOwnedSaves } from '@gaugelark/core/storage/saveWatchers';
import { BatchSender } from '@gaugelark/core/sync/batchSender';
import type { SyncLink, Trouble } from '@gaugelark/core/sync/link';
import { runRound } from '@gaugelark/core/sync/round';
import { SyncWorker } from '@gaugelark/core/sync/worker';
import { watchConnectivity, type Connectivity } from '@/services/connectivity';
import { watchForeground } from '@/services/foreground';
import { keyValueStore } from '@/services/keyValueStore';
import { recordingClock } from '@/services/recordingClock';
import { currentOwner, watchIdentity } from '@/stores/identity';
import { useSyncStatus } from '@/stores/syncStatus';
import { useTestActivity } from '@/stores/testActivity';
import { watchWorkChanges } from '@/stores/workChanges';
import { callApi } from './api';
import { CallFailure, isFinalRefusal } from './callFailure';
import { listRuns } from './diagnosticRuns';
import { readFloorPlan } from './floorPlans';
import { flushStatusMoves, readStatusMoves } from './statusMoves';
import { outbox } from './syncOutbox';

/** A batch that is answered has left the link empty. An aborted one may still be queued on it. */
const LAST_CALL_GRACE_MS = 2000;
const TOO_LARGE = 413;
/** A server that is busy, stopping or full would say the same to every other upload. */
const NOT_NOW = [429, 503, 507];

function troubleOf(error: unknown): Trouble {
  if (!(error instanceof CallFailure)) return 'other';
  const { problem, status } = error;
  if (problem === 'unreachable' || problem === 'foreign') return 'silent';
  if (problem !== 'refused' || NOT_NOW.includes(status ?? 0)) return 'cut';
  if (status === TOO_LARGE) return 'tooLarge';
  return isFinalRefusal(error) ? 'refused' : 'other';
}

const link: SyncLink = {
  async call(name, input, { owner, signal }) {
    if (worker.held) throw new CallFailure('cancelled');
    const reply = await callApi(name, input, { owner, signal });
    useSyncStatus.setState(({ answerCount }) => ({ answerCount: answerCount + 1 }));
    return reply;
  },
  troubleOf,
};
const sender = new BatchSender(link, recordingClock);

let planHoldCount = 0;

async function round(signal: AbortSignal): Promise<void> {
  const owner = await currentOwner();
  if (owner === null) return;
  const plansWait = (): boolean => planHoldCount > 0;
  const rig = { owner, signal, outbox, link, sender, readPlan: readFloorPlan, plansWait };
  // Listing the runs closes those that a crash left running, which would otherwise never go.
  await runRound(rig, [listRuns, () => flushStatusMoves(signal)]);
}

// On the recording's clock, so that uploads go on while a drive runs in Android's background.
const worker: SyncWorker = new SyncWorker({
  clock: recordingClock,
  round,
  onChange: (status) => useSyncStatus.setState(status),
});

/** Uploads what waits without waiting out a back-off. During a speed test it goes right after. */
export function sendNow(): void {
  worker.sendNow();
}

/** Runs the task once sync has stopped and made its last write, as erasing the device needs. */
export async function withSyncStopped<T>(task: () => Promise<T>, graceMs = 0): Promise<T> {
  const release = worker.hold(graceMs);
  try {
    await worker.idle();
    return await task();
  } finally {
    release();
  }
}

/** Runs a short measurement with no upload beside it, which would add its queue to the latency. */
export function betweenUploads<T>(measure: () => Promise<T>): Promise<T> {
  return withSyncStopped(measure, LAST_CALL_GRACE_MS);
}

/** For a recording that pings: floor plans wait until the returned function is called. */
export function holdFloorPlans(): () => void {
  planHoldCount += 1;
  return () => {
    planHoldCount -= 1;
    worker.nudge();
  };
}

function holdDuringTests(): () => void {
  let release: (() => void) | null = null;
  const follow = ({ running }: { running: boolean }): void => {
    const earlier = release;
    release = running ? worker.hold() : null;
    earlier?.();
  };
  follow(useTestActivity.getState());
  const unwatch = useTestActivity.subscribe(follow);
  return () => {
    unwatch();
    release?.();
  };
}

/** The system repeats states that have not changed, which must not undo the back-off. */
function sendOnNewLink(): () => void {
  let last: Connectivity['transport'] | undefined;
  return watchConnectivity(({ connected, transport }) => {
    if (connected && transport !== last) sendNow();
    last = transport;
  });
}

/** The lists also change at every refresh, which is no reason for a round. */
async function nudgeForMoves(): Promise<void> {
  const owner = await currentOwner();
  if (owner && (await readStatusMoves(owner)).waiting.length > 0) worker.nudge();
}

/** Reports each stored record that belongs to a member, by the name of its kind. */
export function watchNewWork(listener: (kindName: string) => void): () => void {
  return watchOwnedSaves(keyValueStore, listener);
}

/** Nothing is sent before `startSync`. */
let releaseStart = worker.hold();

/** Uploads whenever there is work and a chance. Returns a function that stops. */
export function startSync(): () => void {
  const stops = [
    holdDuringTests(),
    sendOnNewLink(),
    watchIdentity(sendNow),
    watchForeground((inForeground) => inForeground && sendNow()),
    watchNewWork(() => worker.nudge()),
    watchWorkChanges(() => void nudgeForMoves().catch(() => worker.nudge())),
  ];
  sendNow();
  releaseStart();
  return () => {
    releaseStart = worker.hold();
    worker.reset();
    stops.forEach((stop) => stop());
  };
}
