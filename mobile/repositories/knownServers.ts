import { serverListSchema, type SpeedServer } from '@gaugelark/core/speedtest/protocol';
import { openDocument } from '@gaugelark/core/storage/document';
import { z } from 'zod';
import { keyValueStore } from '@/services/keyValueStore';

const lastList = openDocument(keyValueStore, {
  name: 'speedServers',
  version: 1,
  schema: z.object({ homeUrl: z.string(), servers: serverListSchema }).nullable(),
  initial: null,
});

/** The speed servers that this home server last listed. Another server's list is never used. */
export async function readKnownServers(homeUrl: string): Promise<SpeedServer[] | undefined> {
  const { value } = await lastList.read();
  return value?.homeUrl === homeUrl ? value.servers : undefined;
}

export async function keepKnownServers(homeUrl: string, servers: SpeedServer[]): Promise<void> {
  await lastList.update(() => ({ homeUrl, servers }));
}
