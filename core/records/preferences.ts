import { z } from 'zod';
import { parseServerAddress } from '../address/serverAddress';
import { DISTANCE_UNITS, SPEED_UNITS } from '../format/units';
import { testOptionsSchema } from '../speedtest/options';

function isCanonicalAddress(url: string): boolean {
  const address = parseServerAddress(url);
  return address.ok && address.url === url;
}

export const preferencesSchema = z.object({
  /** The user's own server, in place of the default. */
  serverUrl: z.string().refine(isCanonicalAddress).nullable().default(null),
  dataLimitBytes: testOptionsSchema.shape.dataLimitBytes,
  /** Whether the user agreed to Mapbox's street maps. */
  streetMaps: z.boolean().default(false),
  speedUnit: z.enum(SPEED_UNITS).default('Mbps'),
  distanceUnit: z.enum(DISTANCE_UNITS).default('km'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
