import type { DriveStatus } from '@gaugelark/core/drive/driveRig';
import { DEFAULT_SEQUENCE } from '@gaugelark/core/drive/presets';
import { DriveRecorder } from '@gaugelark/core/drive/recorder';
import { testSequenceSchema, type TestSequence } from '@gaugelark/core/records/testSequence';
import { hasEnded, type SessionRecords } from '@gaugelark/core/sessions/sessionRecords';
import { openDocument } from '@gaugelark/core/storage/document';
import { createTaskQueue } from '@gaugelark/core/storage/keyValueStore';
import type { Owner } from '@gaugelark/core/storage/layout';
import { hasServicesEnabledAsync } from 'expo-location';
import { buzz } from '@/services/alarm';
import { keyValueStore } from '@/services/keyValueStore';
import { requestLocationPermission } from '@/services/location';
import { requestRfPermissions } from '@/services/radio';
import { claimRecording, stopOtherRecorders } from '@/services/recordingClaim';
import { askForBackground } from '@/services/routeTracking';
import { useDrive } from '@/stores/drive';
import { isSameOwner, ownerOf, watchIdentity } from '@/stores/identity';
import { driveRigFor } from './driveRig';
import { DriveTracker } from './driveTracker';
import { beginSession, listSessions, readSession } from './sessions';
import { readCachedOrder } from './workOrders';

export type DriveRefusal = 'location' | 'locationOff' | 'elsewhere' | 'unknownOrder' | 'otherOrder';

/** Kept apart from the campaign, which may change or go while the drive is open. */
const openSequence = openDocument(keyValueStore, {
  name: 'driveSequence',
  version: 1,
  schema: testSequenceSchema.nullable(),
  initial: null,
});

let drive: { recorder: DriveRecorder; tracker: DriveTracker; close(): Promise<void> } | null = null;
/** A double tap, or a tap during recovery, must not open two drives. */
const inTurn = createTaskQueue();

/** Recording has halted, or is not being saved, without the user having asked for it. */
function isInTrouble(status: DriveStatus | null): boolean {
  return status !== null && (status.pausedBy === 'heat' || status.storeFailure !== null);
}

function open(
  records: SessionRecords & { owner: Owner | null },
  sequence: TestSequence,
  releaseClaim: () => void,
): NonNullable<typeof drive> {
  const { session, owner } = records;
  const tracker = new DriveTracker();
  const onChange = (status: DriveStatus): void => {
    if (isInTrouble(status) && !isInTrouble(useDrive.getState().status)) buzz();
    if (recorder.finished) void close(session.id);
    else useDrive.setState({ status });
  };
  const rig = driveRigFor({ session, owner }, tracker, onChange);
  const recorder = new DriveRecorder(rig, records, sequence, owner?.memberId ?? null);
  // The next user must not see a member's drive, nor add to it.
  const unwatch = watchIdentity((identity) => {
    if (owner && !isSameOwner(owner, identity && ownerOf(identity))) void stopOwnDrive();
  });
  async function close(finishedId: string | null = null): Promise<void> {
    if (drive?.recorder !== recorder) return;
    drive = null;
    recorder.close();
    unwatch();
    releaseClaim();
    useDrive.setState({ status: null, screenOnly: null, finishedId });
    await tracker.end();
  }
  drive = { recorder, tracker, close };
  return drive;
}

/** Runs the task with the right to record, and keeps that right only if a drive is then open. */
async function withClaim(task: (release: () => void) => Promise<void>): Promise<boolean> {
  const release = await claimRecording(() => void stopOwnDrive());
  if (!release) return false;
  try {
    await task(release);
    return true;
  } finally {
    if (!drive) release();
  }
}

async function findUnfinished(): Promise<string | undefined> {
  const { sessions } = await listSessions();
  return sessions.find(({ session }) => session.kind === 'drive' && !hasEnded(session))?.session.id;
}

async function recover(): Promise<DriveRefusal | null> {
  if (drive || !(await findUnfinished())) return null;
  const claimed = await withClaim(async (release) => {
    // Another tab may have finished it before letting go.
    const id = await findUnfinished();
    const stored = id && (await readSession(id));
    if (!stored) return;
    const sequence = (await openSequence.read()).value ?? DEFAULT_SEQUENCE;
    await open(stored, sequence, release).recorder.pause('recovered');
  });
  return claimed ? null : 'elsewhere';
}

async function locationRefusal(): Promise<DriveRefusal | null> {
  if ((await requestLocationPermission()) !== 'granted') return 'location';
  return (await hasServicesEnabledAsync()) ? null : 'locationOff';
}

async function resume(): Promise<void> {
  if (!drive?.tracker.active) await drive?.tracker.start();
  await drive?.recorder.resume();
}

function stopOwnDrive(): Promise<void> {
  return inTurn(async () => {
    const ending = drive;
    await ending?.recorder.stop();
    await ending?.close();
  });
}

/** Reopens, paused, a drive that a kill or a reload left behind. */
export function recoverDrive(): Promise<DriveRefusal | null> {
  return inTurn(recover);
}

/** Starts a drive, unless one is open already, which is then left as it is. */
export function startDrive(workOrderId: string | null): Promise<DriveRefusal | null> {
  return inTurn(async () => {
    const elsewhere = await recover();
    if (drive) {
      const own = workOrderId === null || workOrderId === drive.recorder.status.session.workOrderId;
      return own ? null : 'otherOrder';
    }
    const refusal = elsewhere ?? (await locationRefusal());
    if (refusal) return refusal;
    const sequence = workOrderId
      ? (await readCachedOrder(workOrderId))?.sequence
      : DEFAULT_SEQUENCE;
    if (!sequence) return 'unknownOrder';
    await requestRfPermissions();
    const claimed = await withClaim(async (release) => {
      await openSequence.update(() => sequence);
      const begun = await beginSession({ kind: 'drive', workOrderId });
      const { recorder } = open({ ...begun, samples: [], steps: [] }, sequence, release);
      await resume().catch(async (error: unknown) => {
        await recorder.pause('user');
        throw error;
      });
    });
    return claimed ? null : 'elsewhere';
  });
}

export function resumeDrive(): Promise<DriveRefusal | null> {
  return inTurn(async () => {
    const refusal = await locationRefusal();
    if (!refusal) await resume();
    return refusal;
  });
}

export function pauseDrive(): Promise<void> {
  return inTurn(async () => drive?.recorder.pause('user'));
}

/** The drive stays open, with its warning, for as long as the store refuses its last records. */
export function stopDrive(): Promise<void> {
  return inTurn(async () => drive?.recorder.stop());
}

export async function allowBackgroundRecording(): Promise<void> {
  await askForBackground();
  await drive?.tracker.start();
}

/** Ends recording in every tab. Nothing more is written after it, so data can then be deleted. */
export async function stopAllRecording(): Promise<void> {
  await stopOwnDrive();
  await stopOtherRecorders();
}
