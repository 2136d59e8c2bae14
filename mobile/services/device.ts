import type { DeviceSnapshot } from '@gaugelark/core/records/deviceSnapshot';
import { manufacturer, modelName, osBuildId, osName, osVersion } from 'expo-device';
import { Platform } from 'react-native';
import { readChipset } from '@/modules/device-probe/deviceProbe';

export type DeviceFacts = Pick<DeviceSnapshot, 'model' | 'chipset' | 'osVersion' | 'build'>;

/** Some makers already begin the model with their own name. */
function fullModelName(): string | null {
  if (!modelName || !manufacturer) return modelName || null;
  const named = modelName.toLowerCase().startsWith(manufacturer.toLowerCase());
  return named ? modelName : `${manufacturer} ${modelName}`;
}

export function readDeviceFacts(): DeviceFacts {
  // On some Android phones `osName` is the build's fingerprint.
  const system = Platform.OS === 'android' ? 'Android' : osName;
  return {
    model: fullModelName(),
    chipset: readChipset(),
    osVersion: [system, osVersion].filter(Boolean).join(' ') || null,
    build: osBuildId || null,
  };
}
