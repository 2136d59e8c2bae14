import { systemClock } from '@gaugelark/core/clock';
import { SignalRecorder, type SignalRig } from '@gaugelark/core/rf/signalRecorder';
import { hasEnded } from '@gaugelark/core/sessions/sessionRecords';
import { openDriveStore } from '@gaugelark/core/storage/driveStore';
import { createTaskQueue } from '@gaugelark/core/storage/keyValueStore';
import type { SessionList } from '@gaugelark/core/storage/sessionStore';
import { keepScreenAwake } from '@/services/keepAwake';
import { keyValueStore } from '@/services/keyValueStore';
import { readRadio } from '@/services/radio';
import { claimRecording } from '@/services/recordingClaim';
import { beginSession, listSessions, readSession, sessionStore } from './sessions';

/** Recordings of this app that are starting or have not let go yet. */
let openCount = 0;

export interface SignalRecording {
  /** Keeps what the store refuses, so that calling it again repeats the write. */
  stop(): Promise<void>;
  /** Stops, and gives up whatever the store still refuses. */
  close(): Promise<void>;
}

/** Starts an engineering session. Null while this browser is recording something else. */
export async function startSignalRecording(
  onChange: SignalRig['onChange'],
): Promise<SignalRecording | null> {
  let recorder: SignalRecorder | undefined;
  const releaseClaim = await claimRecording(() => void close());
  if (!releaseClaim) return null;
  openCount += 1;
  const holds = [releaseClaim, keepScreenAwake(), () => void (openCount -= 1)];
  const letGo = (): void => holds.splice(0).forEach((release) => release());
  async function close(): Promise<void> {
    if (holds.length > 0) await recorder?.stop();
    letGo();
  }

  try {
    const { session, owner } = await beginSession({ kind: 'engineering', workOrderId: null });
    const rig: SignalRig = {
      clock: systemClock,
      wallMs: Date.now,
      readConditions: readRadio,
      store: openDriveStore(keyValueStore, session.id, owner),
      onChange(status) {
        if (status.phase === 'finished') letGo();
        onChange(status);
      },
    };
    const started = (recorder = new SignalRecorder(rig, session, owner?.memberId ?? null));
    started.start();
    return { stop: () => started.stop(), close };
  } catch (error) {
    letGo();
    throw error;
  }
}

/** A recording that a kill or a reload cut off ended with its last sample. */
async function endAbandoned(id: string): Promise<void> {
  const stored = await readSession(id);
  if (!stored || hasEnded(stored.session)) return;
  const { session, samples, owner } = stored;
  const endedAt = samples.at(-1)?.ts ?? session.startedAt;
  await sessionStore.save({ ...session, state: 'stopped', endedAt }, owner);
}

async function listAll(): Promise<SessionList> {
  const { sessions, ...counts } = await listSessions();
  return { ...counts, sessions: sessions.filter(({ session }) => session.kind === 'engineering') };
}

async function endAllAbandoned(): Promise<void> {
  const unended = (await listAll()).sessions.filter(({ session }) => !hasEnded(session));
  const release = unended.length > 0 && openCount === 0 && (await claimRecording(() => {}));
  if (!release) return;
  await Promise.all(unended.map(({ session }) => endAbandoned(session.id))).finally(release);
}

/** A second caller would take the first one's claim for a live recording, and list too early. */
const inTurn = createTaskQueue();

/** Ends the present user's engineering sessions that nothing records any more. */
export function endAbandonedRecordings(): Promise<void> {
  return inTurn(endAllAbandoned);
}

/** Newest first. Another tab may have crashed since this one started, so it tidies up again. */
export async function listSignalRecordings(): Promise<SessionList> {
  await endAbandonedRecordings();
  return listAll();
}
