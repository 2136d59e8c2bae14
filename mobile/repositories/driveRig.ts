import type { Conditions, DriveRig } from '@gaugelark/core/drive/driveRig';
import type { TestResult } from '@gaugelark/core/records/testResult';
import { Collection } from '@gaugelark/core/storage/collection';
import { openDriveStore } from '@gaugelark/core/storage/driveStore';
import { RESULT_KIND } from '@gaugelark/core/storage/resultKind';
import type { StoredSession } from '@gaugelark/core/storage/sessionStore';
import { readBattery } from '@/services/battery';
import { keyValueStore } from '@/services/keyValueStore';
import { readRadio } from '@/services/radio';
import { recordingClock } from '@/services/recordingClock';
import { runDriveStep } from './driveSteps';
import type { DriveTracker } from './driveTracker';
import type { OwnedSession } from './sessions';

const results = new Collection(keyValueStore, RESULT_KIND);

async function readConditions(): Promise<Conditions> {
  const [radio, { batteryPct, batteryTempC }] = await Promise.all([readRadio(), readBattery()]);
  return { ...radio, batteryPct, batteryTempC };
}

/** This phone's clock, sensors, network and storage, for one drive. */
export function driveRigFor(
  { session, owner }: OwnedSession,
  tracker: DriveTracker,
  onChange: DriveRig['onChange'],
): DriveRig {
  return {
    clock: recordingClock,
    wallMs: Date.now,
    readConditions,
    latestFix: () => tracker.latestFix,
    runStep: (step, signal) => runDriveStep(step, session, signal),
    store: openDriveStore(keyValueStore, session.id, owner),
    onChange,
  };
}

/** The results of a drive's speed steps, without those that were deleted. */
export async function readDriveResults({ steps, owner }: StoredSession): Promise<TestResult[]> {
  const ids = steps.flatMap(({ resultId }) => resultId ?? []);
  const found = await Promise.all(ids.map((id) => results.get(id, owner)));
  return found.flatMap((envelope) => envelope?.record ?? []);
}
