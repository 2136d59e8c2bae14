import { randomUUID } from 'node:crypto';
import type { SyncEntry, SyncKind } from '@gaugelark/core/api/sync';
import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';

type EntryOf<Kind extends SyncKind> = Extract<SyncEntry, { kind: Kind }>;
type RecordOf<Kind extends SyncKind> = EntryOf<Kind>['record'];

export const secondOfDrive = (second: number) =>
  new Date(Date.UTC(2030, 3, 1, 8, 0, second)).toISOString();

const ts = secondOfDrive(0);
const place = { lat: 52.52, lon: 13.405 };
const outdoors = { ...place, floorX: null, floorY: null };
const neighbour = { pci: 77, earfcn: 1300, rsrp: -104, rsrq: -14 };

const RECORDS: { [Kind in SyncKind]: Omit<RecordOf<Kind>, 'id'> } = {
  result: sampleResult(),
  session: {
    workOrderId: null,
    kind: 'drive',
    state: 'running',
    startedAt: ts,
    endedAt: null,
    distanceM: 0,
    floorPlan: null,
  },
  sample: {
    ...{ sessionId: 'session', ts, ...outdoors, accuracyM: 4.5, ageMs: 120 },
    ...{ rat: 'LTE', band: 3, earfcn: 1300, pci: 311, tac: 4021, cellId: '26511362' },
    ...{ rsrp: -92, rsrq: -10, sinr: 14, rssi: -63, neighbours: Array(4).fill(neighbour) },
  },
  step: {
    ...{ sessionId: 'session', ts, ...outdoors, type: 'ping', target: null, measuredFrom: 'phone' },
    ...{ outcome: 'done', reason: null, latencyMs: 31, lossPct: 0, resultId: null },
  },
  feedback: {
    ...{ createdAt: ts, ...place, category: 'slow_data', text: 'Slow here', carrier: 'Skyline' },
    ...{ auto: false, eventType: null, resultId: null, sessionId: null, userId: null },
  },
  diagnosticRun: {
    ...{ tool: 'ping', target: 'example.com', params: { count: 1 }, output: '1 received' },
    ...{ status: 'done', startedAt: ts, endedAt: ts },
  },
};

export const SYNC_KINDS = Object.keys(RECORDS) as SyncKind[];

/** A valid entry of a sync batch, with a fresh id. */
export function entryOf<Kind extends SyncKind>(
  kind: Kind,
  changes: Partial<RecordOf<Kind>> = {},
  revision = 1,
) {
  const record = { ...RECORDS[kind], id: randomUUID(), ...changes };
  return { kind, revision, record } as unknown as EntryOf<Kind>;
}

export function samplesOf(sessionId: string, count: number, firstSecond = 0) {
  return Array.from({ length: count }, (_, index) =>
    entryOf('sample', { sessionId, ts: secondOfDrive(firstSecond + index) }),
  );
}

/** Starts and ends as a JPEG does, around these bytes. */
export function jpegOf(inside = Buffer.from([0, 1, 2, 250])) {
  const bytes = Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), inside, Buffer.from('ffd9', 'hex')]);
  return { jpegBase64: bytes.toString('base64') };
}
