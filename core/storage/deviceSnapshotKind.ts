import { deviceSnapshotSchema } from '../records/deviceSnapshot';
import { smallKind } from './layout';

export const DEVICE_SNAPSHOT_KIND = smallKind('deviceSnapshots', deviceSnapshotSchema);
