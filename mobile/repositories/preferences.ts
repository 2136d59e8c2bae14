import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type Preferences,
} from '@gaugelark/core/records/preferences';
import { openDocument, type StoredDocument } from '@gaugelark/core/storage/document';
import { defaultServerUrl } from '@/services/defaultServer';
import { keyValueStore } from '@/services/keyValueStore';

export const storedPreferences: StoredDocument<Preferences> = openDocument(keyValueStore, {
  name: 'preferences',
  version: 1,
  schema: preferencesSchema,
  initial: DEFAULT_PREFERENCES,
});

/** The user's server, or else the default. Null on a phone whose build names none. */
export function serverUrlOf(preferences: Preferences): string | null {
  return preferences.serverUrl ?? defaultServerUrl();
}
