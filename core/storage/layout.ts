import { z } from 'zod';
import { idSchema } from '../records/fields';

export interface Identified {
  id: string;
}

/** One kind of record: its schema, and the small summary that its lists and filters need. */
export interface RecordKind<R extends Identified, S extends Identified> {
  name: string;
  /** Raised whenever either schema changes, so that older builds leave the data alone. */
  version: number;
  schema: z.ZodType<R>;
  summarySchema: z.ZodType<S>;
  summarise(record: R): S;
}

/** A kind at its first version, whose records are small enough to be their own summaries. */
export function smallKind<R extends Identified>(
  name: string,
  schema: z.ZodType<R>,
): RecordKind<R, R> {
  return { name, version: 1, schema, summarySchema: schema, summarise: (record) => record };
}

const ownerSchema = z.object({ memberId: idSchema, serverUrl: z.string().max(2048) });
export type Owner = z.infer<typeof ownerSchema>;

/** What is stored under a record's own key. Everything else can be rebuilt from these. */
export interface Envelope<R> {
  record: R;
  owner: Owner | null;
  /** Counts saves, so that a record changed during its upload is not taken for synced. */
  revision: number;
  /** The newest revision that the owner's server has acknowledged. */
  syncedRevision: number | null;
  /** The index page that lists the record. */
  page: number;
  /** Rises with each record added to that page, so that a rebuilt page keeps its order. */
  position: number;
}

export interface IndexEntry<S> {
  summary: S;
  owner: Owner | null;
  unsynced: boolean;
  position: number;
}

/** Entries in the order of their first save. A bare id means "see the record itself". */
export type Page<S> = (IndexEntry<S> | string)[];

/** Small enough that rewriting a page costs little beside the write itself. */
export const PAGE_SIZE = 64;

/** Above what any device can hold; it keeps a damaged number from becoming a huge loop. */
const MAX_PAGES = 20_000;

export const headSchema = z.object({
  pageCount: z.int().min(0).max(MAX_PAGES),
  damagedCount: z.int().min(0),
});
export type Head = z.infer<typeof headSchema>;

export interface Layout<R, S> {
  version: number;
  headKey: string;
  pagePrefix: string;
  pageKey(page: number): string;
  itemKey(id: string): string;
  envelopeSchema: z.ZodType<Envelope<R>>;
  pageSchema: z.ZodType<Page<S>>;
  entryOf(envelope: Envelope<R>): IndexEntry<S>;
}

export function layoutOf<R extends Identified, S extends Identified>(
  kind: RecordKind<R, S>,
): Layout<R, S> {
  const pagePrefix = `records/${kind.name}/page/`;
  const owner = ownerSchema.nullable();
  const position = z.int().min(0);
  const entry = z.object({ summary: kind.summarySchema, owner, unsynced: z.boolean(), position });
  return {
    version: kind.version,
    headKey: `records/${kind.name}/head`,
    pagePrefix,
    pageKey: (page) => `${pagePrefix}${page}`,
    itemKey: (id) => `records/${kind.name}/item/${id}`,
    envelopeSchema: z.object({
      record: kind.schema,
      owner,
      revision: z.int().min(1),
      syncedRevision: z.int().min(1).nullable(),
      page: z.int().min(0).lt(MAX_PAGES),
      position,
    }),
    pageSchema: z.array(z.union([entry, z.string()])),
    entryOf: (envelope) => ({
      summary: kind.summarise(envelope.record),
      owner: envelope.owner,
      unsynced: envelope.owner !== null && envelope.syncedRevision !== envelope.revision,
      position: envelope.position,
    }),
  };
}

/** A record of a newer version has no position that this version can read. */
export function positionOf(slot: Page<unknown>[number]): number {
  return typeof slot === 'string' ? -1 : slot.position;
}

/** Personal records are everyone's; a member's are seen only by that member on that server. */
export function isVisible(owner: Owner | null, viewer: Owner | null): boolean {
  if (owner === null) return true;
  return owner.memberId === viewer?.memberId && owner.serverUrl === viewer.serverUrl;
}

export function distinctOwners(owners: Owner[]): Owner[] {
  return [...new Map(owners.map((one) => [`${one.memberId} ${one.serverUrl}`, one])).values()];
}
