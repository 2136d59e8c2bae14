import { isCharging, type Battery } from '@gaugelark/core/device/battery';
import { Collection } from '@gaugelark/core/storage/collection';
import { DEVICE_SNAPSHOT_KIND } from '@gaugelark/core/storage/deviceSnapshotKind';
import type { DeviceFacts } from '@/services/device';
import { newId } from '@/services/ids';
import { keyValueStore } from '@/services/keyValueStore';

const snapshots = new Collection(keyValueStore, DEVICE_SNAPSHOT_KIND);

/** Snapshots describe the device and not its user, so they have no owner and never sync. */
export function saveDeviceSnapshot({ power, ...reading }: DeviceFacts & Battery): Promise<void> {
  const stamp = { id: newId(), ts: new Date().toISOString() };
  return snapshots.save({ ...stamp, ...reading, charging: isCharging(power) }, null);
}
