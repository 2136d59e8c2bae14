import { z } from 'zod';
import { Collection } from '../collection';
import type { KeyValueStore } from '../keyValueStore';

const schema = z.object({ id: z.string(), title: z.string(), body: z.string() });
const summarySchema = schema.pick({ id: true, title: true });

export const note = (id: string, title = 'first') => ({ id, title, body: `body of ${id}` });

export function openNotes(store: KeyValueStore, version = 1) {
  return new Collection(store, {
    name: 'notes',
    version,
    schema,
    summarySchema,
    summarise: ({ id, title }) => ({ id, title }),
  });
}

export type Notes = ReturnType<typeof openNotes>;

/** Saves n0, n1 and so on, and returns their ids newest first. */
export async function fill(notes: Notes, count: number) {
  const ids = Array.from({ length: count }, (_, at) => `n${at}`);
  for (const id of ids) await notes.save(note(id), null);
  return ids.reverse();
}

export async function listedIds(notes: Notes, viewer: Parameters<Notes['list']>[0] = null) {
  return (await notes.list(viewer)).entries.map((entry) => entry.summary.id);
}
