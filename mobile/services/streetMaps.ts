import type * as Mapbox from '@rnmapbox/maps';
import Constants from 'expo-constants';

export type StreetMapKit = typeof Mapbox;

function buildToken(): string | null {
  const token: unknown = Constants.expoConfig?.extra?.mapboxToken;
  return typeof token === 'string' && token !== '' ? token : null;
}

/** Whether this build can show street maps at all. */
export function hasStreetMaps(): boolean {
  return buildToken() !== null;
}

/**
 * Loads Mapbox with telemetry off. Call it only with the user's consent: on Android even the
 * opt-out creates a map, and every map reports to Mapbox.
 */
export async function loadStreetMaps(): Promise<StreetMapKit> {
  const token = buildToken();
  if (token === null) throw new Error('This build has no Mapbox token');
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at launch
  const mapbox = require('@rnmapbox/maps') as StreetMapKit;
  await mapbox.setAccessToken(token);
  mapbox.setTelemetryEnabled(false);
  return mapbox;
}
