import { z } from 'zod';
import { rfSampleSchema, type RfSample } from '../records/rfSample';
import { sessionSchema } from '../records/session';
import { stepRecordSchema, type StepRecord } from '../records/stepRecord';
import { MAX_NEIGHBOURS } from '../rf/reading';
import { smallKind } from './layout';
import type { LogKind } from './logLayout';
import { SAMPLE_PACKING } from './samplePacking';

export const SESSION_KIND = smallKind('sessions', sessionSchema);

/** Milliseconds since 1970, up to the last year that an ISO time has four digits for. */
const epochMsSchema = z.int().min(0).lt(Date.UTC(10_000, 0));

const sample = rfSampleSchema.shape;
const sampleRowSchema = z.tuple([
  epochMsSchema,
  ...([sample.lat, sample.lon, sample.accuracyM, sample.floorX, sample.floorY] as const),
  ...([sample.rat, sample.band, sample.earfcn, sample.pci, sample.tac, sample.cellId] as const),
  ...([sample.rsrp, sample.rsrq, sample.sinr, sample.rssi, sample.ageMs] as const),
  z.array(z.tuple([sample.pci, sample.earfcn, sample.rsrp, sample.rsrq])).max(MAX_NEIGHBOURS),
]);

export const SAMPLE_LOG: LogKind<RfSample, z.infer<typeof sampleRowSchema>> = {
  name: 'samples',
  version: 2,
  rowSchema: sampleRowSchema,
  packing: SAMPLE_PACKING,
  toRow: (it) => [
    Date.parse(it.ts),
    ...([it.lat, it.lon, it.accuracyM, it.floorX, it.floorY] as const),
    ...([it.rat, it.band, it.earfcn, it.pci, it.tac, it.cellId] as const),
    ...([it.rsrp, it.rsrq, it.sinr, it.rssi, it.ageMs] as const),
    it.neighbours.map(({ pci, earfcn, rsrp, rsrq }) => [pci, earfcn, rsrp, rsrq]),
  ],
  fromRow: (row, sessionId, position) => ({
    id: `${sessionId}-r${position}`,
    sessionId,
    ts: new Date(row[0]).toISOString(),
    lat: row[1],
    lon: row[2],
    accuracyM: row[3],
    floorX: row[4],
    floorY: row[5],
    rat: row[6],
    band: row[7],
    earfcn: row[8],
    pci: row[9],
    tac: row[10],
    cellId: row[11],
    rsrp: row[12],
    rsrq: row[13],
    sinr: row[14],
    rssi: row[15],
    ageMs: row[16],
    neighbours: row[17].map(([pci, earfcn, rsrp, rsrq]) => ({ pci, earfcn, rsrp, rsrq })),
  }),
};

const step = stepRecordSchema.shape;
const stepRowSchema = z.tuple([
  epochMsSchema,
  ...([step.lat, step.lon, step.floorX, step.floorY] as const),
  ...([step.type, step.target, step.measuredFrom, step.outcome, step.reason] as const),
  ...([step.latencyMs, step.lossPct, step.resultId] as const),
]);

export const STEP_LOG: LogKind<StepRecord, z.infer<typeof stepRowSchema>> = {
  name: 'steps',
  version: 1,
  rowSchema: stepRowSchema,
  toRow: (it) => [
    Date.parse(it.ts),
    ...([it.lat, it.lon, it.floorX, it.floorY] as const),
    ...([it.type, it.target, it.measuredFrom, it.outcome, it.reason] as const),
    ...([it.latencyMs, it.lossPct, it.resultId] as const),
  ],
  fromRow: (row, sessionId, position) => ({
    id: `${sessionId}-s${position}`,
    sessionId,
    ts: new Date(row[0]).toISOString(),
    lat: row[1],
    lon: row[2],
    floorX: row[3],
    floorY: row[4],
    type: row[5],
    target: row[6],
    measuredFrom: row[7],
    outcome: row[8],
    reason: row[9],
    latencyMs: row[10],
    lossPct: row[11],
    resultId: row[12],
  }),
};
