import type { RfSample } from '../records/rfSample';
import type { TestResult } from '../records/testResult';
import { fieldColumns, type CsvColumns } from './csv';

export const RESULT_COLUMNS: CsvColumns<TestResult> = {
  ...fieldColumns<TestResult>('id', 'createdAt', 'downloadMbps', 'uploadMbps'),
  ...fieldColumns<TestResult>('latencyMs', 'jitterMs', 'lossPct'),
  downloadLatencyMs: ({ download }) => download.loadedLatencyMs,
  uploadLatencyMs: ({ upload }) => upload.loadedLatencyMs,
  downloadLimitedBy: ({ download }) => download.limitedBy,
  uploadLimitedBy: ({ upload }) => upload.limitedBy,
  ...fieldColumns<TestResult>('carrier', 'networkType', 'cellId', 'lat', 'lon'),
  ...fieldColumns<TestResult>('serverId', 'serverName', 'sameDevice', 'bytesUsed', 'elapsedMs'),
  ...fieldColumns<TestResult>('methodVersion', 'workOrderId', 'sessionId', 'synced'),
};

export const SAMPLE_COLUMNS: CsvColumns<RfSample> = {
  ...fieldColumns<RfSample>('id', 'sessionId', 'ts', 'lat', 'lon', 'accuracyM', 'floorX', 'floorY'),
  ...fieldColumns<RfSample>('rat', 'band', 'earfcn', 'pci', 'tac', 'cellId'),
  ...fieldColumns<RfSample>('rsrp', 'rsrq', 'sinr', 'rssi', 'ageMs'),
  neighbours: ({ neighbours }) => JSON.stringify(neighbours),
};
