import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

export interface FrozenStore {
  /** The server that the member was signed in to. It no longer exists. */
  serverUrl: string;
  values: Record<string, string>;
  floorPlans: Record<string, string>;
  /** As stored, but for the token itself, which is blanked. */
  secrets: Record<string, string>;
  /** What the release itself read from each session's logs. */
  logs: Record<string, { samples: object[]; steps: object[] }>;
}

/**
 * Stores that the web app of a release made, and that are never to be made again. A browser sees no
 * cells, so the drive `with-cells` was added through the same release's `SessionStore`.
 * `store-1` is from before reports and walks, with plain samples; `store-2` has every kind.
 */
export const FROZEN_STORES = ['store-1', 'store-2'] as const;

export function readFrozenStore(name: (typeof FROZEN_STORES)[number]): FrozenStore {
  const packed = readFileSync(new URL(`${name}.json.gz`, import.meta.url));
  return JSON.parse(gunzipSync(packed).toString());
}
