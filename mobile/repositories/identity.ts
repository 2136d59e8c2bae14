import { accountSchema } from '@gaugelark/core/api/signIn';
import { openDocument, type StoredDocument } from '@gaugelark/core/storage/document';
import { z } from 'zod';
import { keyValueStore } from '@/services/keyValueStore';

const identitySchema = accountSchema.extend({
  /** The server that signed the member in. It stays when the server in Settings changes. */
  serverUrl: z.string(),
  /** The server refused the token. Work goes on under this identity and waits for a sign-in. */
  expired: z.boolean(),
});
export type Identity = z.infer<typeof identitySchema>;

export const storedIdentity: StoredDocument<Identity | null> = openDocument(keyValueStore, {
  name: 'identity',
  version: 1,
  schema: identitySchema.nullable(),
  initial: null,
});
