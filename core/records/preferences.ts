import { z } from 'zod';
import { parseServerAddress } from '../address/serverAddress';
import { DISTANCE_UNITS, SPEED_UNITS } from '../format/units';
import { testOptionsSchema } from '../speedtest/options';
import { labelSchema } from './fields';

function isCanonicalAddress(url: string): boolean {
  const address = parseServerAddress(url);
  return address.ok && address.url === url;
}

/** What Engineering Mode may fix about a speed test. Null leaves it to the automatic plan. */
const testSettingsSchema = testOptionsSchema
  .omit({ dataLimitBytes: true })
  .extend({ speedServerId: labelSchema.nullable().default(null) });
export type TestSettings = z.infer<typeof testSettingsSchema>;

export const AUTOMATIC_PLAN: TestSettings = testSettingsSchema.parse({});

export const preferencesSchema = testSettingsSchema.extend({
  /** The user's own server, in place of the default. */
  serverUrl: z.string().refine(isCanonicalAddress).nullable().default(null),
  dataLimitBytes: testOptionsSchema.shape.dataLimitBytes,
  /** Whether the user agreed to Mapbox's street maps. */
  streetMaps: z.boolean().default(false),
  speedUnit: z.enum(SPEED_UNITS).default('Mbps'),
  distanceUnit: z.enum(DISTANCE_UNITS).default('km'),
  engineeringMode: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

/** The settings in force. Those chosen in Engineering Mode count only while it is on. */
export function testSettingsOf(preferences: Preferences): TestSettings {
  return preferences.engineeringMode ? testSettingsSchema.parse(preferences) : AUTOMATIC_PLAN;
}
