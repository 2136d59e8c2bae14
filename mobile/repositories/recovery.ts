import { recoverDrive, type DriveRefusal } from './drives';
import { endAbandonedRecordings } from './signalRecordings';

/** Settles what a kill or a reload left open. It says why a drive could not be reopened. */
export async function recoverSessions(): Promise<DriveRefusal | null> {
  // First, since a reopened drive keeps the right to record. Their own list shows a failure.
  await endAbandonedRecordings().catch(() => undefined);
  return recoverDrive();
}
