import { eraseCachedFiles } from '@/services/cachedFiles';
import { keyValueStore } from '@/services/keyValueStore';
import { hasStreetMaps, loadStreetMaps } from '@/services/streetMaps';
import { eraseToken } from '@/services/token';
import { loadIdentity } from '@/stores/identity';
import { loadPreferences } from '@/stores/preferences';
import { countAllUnsent, countUnsent } from './account';
import { callServer } from './api';
import { readCredentials } from './credentials';
import { stopAllRecording } from './drives';
import { removeAllFloorPlans } from './floorPlans';
import { withSyncStopped } from './sync';

/** What deleting would lose. Of the members who have signed out, it tells no more than it must. */
export async function readWorkAtRisk(): Promise<{ ownCount: number; othersHaveSome: boolean }> {
  // With uploads held and in this order, the member's own work is never taken for another's.
  return withSyncStopped(async () => {
    const allCount = await countAllUnsent();
    const ownCount = await countUnsent();
    return { ownCount, othersHaveSome: allCount > ownCount };
  });
}

/** The tiles show where the user has looked. Without consent, Mapbox may not even be loaded. */
async function eraseMapTiles(): Promise<void> {
  const preferences = await loadPreferences().catch(() => null);
  if (preferences?.streetMaps && hasStreetMaps()) await (await loadStreetMaps()).clearData();
}

/** Every key goes, whatever it holds, so no kind of record can be forgotten here. */
function eraseStore(): Promise<void> {
  return keyValueStore.exclusive(async () => keyValueStore.remove(await keyValueStore.keys()));
}

/** A step that fails keeps no other from running. The first failure is reported at the end. */
async function runAll(steps: (() => unknown)[]): Promise<void> {
  const failures: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
}

/** Leaves the device as a fresh install does. It needs no connection, and is safe to repeat. */
export async function eraseLocalData(): Promise<void> {
  await withSyncStopped(async () => {
    await stopAllRecording();
    const credentials = await readCredentials().catch(() => null);
    // A server that cannot be told lets the erased token live out its time.
    if (credentials) callServer('signOut', {}, credentials).catch(() => undefined);
    await runAll([
      eraseMapTiles,
      eraseToken,
      eraseStore,
      removeAllFloorPlans,
      eraseCachedFiles,
      loadIdentity,
      loadPreferences,
    ]);
  });
}
