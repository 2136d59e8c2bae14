import { inParts } from '../inParts';
import { RESULT_KIND } from '../storage/resultKind';
import { SAMPLE_LOG, SESSION_KIND } from '../storage/sessionKinds';
import { RESULT_COLUMNS, SAMPLE_COLUMNS } from './columns';
import { csvHead, csvRows } from './csv';
import type { StoredRecords } from './storedRecords';

type Append = (text: string) => void;

/** Records in one part of a file, so that no string grows with the store. */
const PART_SIZE = 500;

/** Each of the writers resolves to the number of records that it wrote. */
export async function writeResultsCsv(stored: StoredRecords, append: Append): Promise<number> {
  const records = await stored.read(RESULT_KIND.name);
  const results = records.flatMap((record) => RESULT_KIND.schema.safeParse(record).data ?? []);
  stored.leftOutCount += records.length - results.length;
  append(csvHead(RESULT_COLUMNS));
  for (const part of inParts(results, PART_SIZE)) append(csvRows(RESULT_COLUMNS, part));
  return results.length;
}

export async function writeSamplesCsv(stored: StoredRecords, append: Append): Promise<number> {
  let count = 0;
  append(csvHead(SAMPLE_COLUMNS));
  for (const session of await stored.read(SESSION_KIND.name)) {
    const samples = await stored.readLog(SAMPLE_LOG, session);
    for (const part of inParts(samples, PART_SIZE)) append(csvRows(SAMPLE_COLUMNS, part));
    count += samples.length;
  }
  return count;
}

export interface JsonExtras {
  exportedAt: string;
  settings: unknown;
  /** A JPEG in base64, or null for a session that has none on this device. */
  readFloorPlan(sessionId: string): Promise<string | null>;
}

/** One list for each kind, a record to a line. An empty list is left out, as it may be another's. */
export async function writeAllRecords(
  stored: StoredRecords,
  append: Append,
  { exportedAt, settings, readFloorPlan }: JsonExtras,
): Promise<number> {
  let count = 0;
  let openList: string | null = null;
  function add(list: string, records: readonly object[]): void {
    for (const part of inParts(records, PART_SIZE)) {
      const lead = list === openList ? ',' : `${openList ? '\n]' : ''},\n${JSON.stringify(list)}:[`;
      append(`${lead}\n${part.map((record) => JSON.stringify(record)).join(',\n')}`);
      openList = list;
      count += part.length;
    }
  }

  append(JSON.stringify({ format: 'gaugelark', version: 1, exportedAt, settings }).slice(0, -1));
  const sessions = await stored.read(SESSION_KIND.name);
  for (const kind of stored.kinds) {
    add(kind, kind === SESSION_KIND.name ? sessions : await stored.read(kind));
  }
  for (const log of stored.logs) {
    for (const session of sessions) add(log.name, await stored.readLog(log, session));
  }
  for (const { id } of sessions) {
    const jpegBase64 = await readFloorPlan(id);
    if (jpegBase64 !== null) add('floorPlans', [{ sessionId: id, jpegBase64 }]);
  }
  append(`${openList ? '\n]' : ''},\n"leftOutCount":${stored.leftOutCount}}\n`);
  return count;
}
