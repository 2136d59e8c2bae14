import type { Session } from '../../records/session';
import type { NewSample, NewStep } from '../sessionRecords';

export const START_MS = Date.UTC(2026, 2, 14, 9);

export function instantAt(second: number) {
  return new Date(START_MS + second * 1000).toISOString();
}

export function sessionOf(change: Partial<Session> = {}): Session {
  return {
    id: 'drive-1',
    workOrderId: null,
    kind: 'drive',
    state: 'running',
    startedAt: instantAt(0),
    endedAt: null,
    distanceM: 0,
    floorPlan: null,
    ...change,
  };
}

/** Northwards at 11.1 m/s, on LTE. */
function placeAt(second: number) {
  return { lat: Number((48 + second * 0.0001).toFixed(6)), lon: 11.5 };
}

export function sampleAt(second: number, change: Partial<NewSample> = {}): NewSample {
  return {
    ts: instantAt(second),
    ...placeAt(second),
    accuracyM: 5,
    floorX: null,
    floorY: null,
    rat: 'LTE',
    band: 3,
    earfcn: 1300,
    pci: 101,
    tac: 4021,
    cellId: '27447297',
    rsrp: -90,
    rsrq: -11,
    sinr: 12,
    rssi: -63,
    ageMs: 200,
    neighbours: [{ pci: 7, earfcn: 1300, rsrp: -104, rsrq: null }],
    ...change,
  };
}

export function stepAt(second: number, change: Partial<NewStep> = {}): NewStep {
  return {
    ts: instantAt(second),
    ...placeAt(second),
    floorX: null,
    floorY: null,
    type: 'ping',
    target: null,
    measuredFrom: 'phone',
    outcome: 'done',
    reason: null,
    latencyMs: 40,
    lossPct: 0,
    resultId: null,
    ...change,
  };
}
