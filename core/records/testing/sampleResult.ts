import type { TestResult, TransferDetail } from '../testResult';

function steadyTransfer(mbps: number, loadedLatencyMs: number): TransferDetail {
  const curve = { stepMs: 1000, mbps: [mbps / 2, mbps, mbps, mbps, mbps] };
  return { curve, durationMs: 5000, streams: 4, loadedLatencyMs, limitedBy: null };
}

/** A valid result of a test on LTE. */
export function sampleResult(changes: Partial<TestResult> = {}): TestResult {
  return {
    id: 'result-1',
    createdAt: '2025-03-14T09:41:00.000Z',
    methodVersion: 1,
    downloadMbps: 48.3,
    uploadMbps: 9.65,
    latencyMs: 41,
    jitterMs: 1.2,
    lossPct: 0,
    bytesUsed: 39_000_000,
    elapsedMs: 11_000,
    serverId: 'frankfurt-1',
    serverName: 'Frankfurt 1',
    sameDevice: false,
    download: steadyTransfer(48.3, 138),
    upload: steadyTransfer(9.65, 152),
    carrier: 'Example Mobile',
    networkType: 'LTE',
    cellId: null,
    lat: null,
    lon: null,
    workOrderId: null,
    sessionId: null,
    synced: false,
    ...changes,
  };
}
