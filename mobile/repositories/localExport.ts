import {
  writeAllRecords,
  writeResultsCsv,
  writeSamplesCsv,
} from '@gaugelark/core/export/localExport';
import { StoredRecords } from '@gaugelark/core/export/storedRecords';
import moment from 'moment';
import { keyValueStore } from '@/services/keyValueStore';
import { shareFile } from '@/services/shareFile';
import { currentOwner } from '@/stores/identity';
import { loadPreferences } from '@/stores/preferences';
import { readFloorPlan } from './floorPlans';

const writeEverything: typeof writeResultsCsv = async (stored, append) =>
  writeAllRecords(stored, append, {
    exportedAt: new Date().toISOString(),
    // Settings that cannot be read must not hold the records back.
    settings: await loadPreferences().catch(() => null),
    readFloorPlan,
  });

const EXPORTS = {
  everything: { extension: 'json', write: writeEverything },
  results: { extension: 'csv', write: writeResultsCsv },
  samples: { extension: 'csv', write: writeSamplesCsv },
} as const;

type ExportName = keyof typeof EXPORTS;
export const EXPORT_NAMES = Object.keys(EXPORTS) as ExportName[];

/** Hands the user a file of the personal records and those of the signed-in member. */
export async function exportLocalData(
  name: ExportName,
): Promise<{ count: number; leftOutCount: number }> {
  const { extension, write } = EXPORTS[name];
  const stored = await StoredRecords.open(keyValueStore, await currentOwner());
  let count = 0;
  await shareFile({
    name: `gaugelark-${name}-${moment().format('YYYY-MM-DD')}`,
    extension,
    write: async (append) => {
      count = await write(stored, append);
    },
  });
  return { count, leftOutCount: stored.leftOutCount };
}
