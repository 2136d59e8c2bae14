import { deviceSnapshotSchema, type DeviceSnapshot } from '../records/deviceSnapshot';
import type { RecordKind } from './layout';

/** A snapshot is small enough to be its own summary. */
export const DEVICE_SNAPSHOT_KIND: RecordKind<DeviceSnapshot, DeviceSnapshot> = {
  name: 'deviceSnapshots',
  version: 1,
  schema: deviceSnapshotSchema,
  summarySchema: deviceSnapshotSchema,
  summarise: (snapshot) => snapshot,
};
