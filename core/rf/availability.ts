import { cleanReading } from './cleanUp';
import type { RawRadio } from './rawRadio';
import type { RfReading } from './reading';

export type RfObstacle = 'unsupported' | 'phoneState' | 'fineLocation' | 'locationOff';

export type RfStatus =
  { available: true; reading: RfReading } | { available: false; obstacles: RfObstacle[] };

/** The cleaned reading, or everything that stands in its way. */
export function rfStatusOf(radio: RawRadio | null): RfStatus {
  if (radio?.platform !== 'android' || !radio.hasTelephony) {
    return { available: false, obstacles: ['unsupported'] };
  }
  const obstacles: RfObstacle[] = [];
  if (!radio.phoneStateGranted) obstacles.push('phoneState');
  if (!radio.fineLocationGranted) obstacles.push('fineLocation');
  if (!radio.locationOn) obstacles.push('locationOff');
  if (obstacles.length > 0) return { available: false, obstacles };
  return { available: true, reading: cleanReading(radio) };
}
