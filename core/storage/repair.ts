import { inParts } from '../inParts';
import type { KeyValueStore } from './keyValueStore';
import { headSchema, positionOf, type Identified, type Layout, type Page } from './layout';
import { RecordIndex } from './recordIndex';
import { decode, encode, setAsideKey, StorageError } from './versioned';

/** Bounds memory, and AsyncStorage's key comparison, which is quadratic in the batch. */
const SCAN_BATCH = 200;

/** What makes a kind sound again: values to write, in this order, and then keys to remove. */
export interface RepairPlan {
  writes: Map<string, string>;
  removals: string[];
}

interface Scan<S> {
  /** Sparse: a page whose records are all gone leaves a hole. */
  pages: Page<S>[];
  damaged: Map<string, string>;
}

async function scanRecords<R extends Identified, S extends Identified>(
  store: KeyValueStore,
  layout: Layout<R, S>,
  ids: string[],
): Promise<Scan<S>> {
  const index = new RecordIndex(store, layout);
  const scan: Scan<S> = { pages: [], damaged: new Map() };
  for (const batch of inParts(ids, SCAN_BATCH)) {
    const items = await index.readItems(batch);
    for (const [at, id] of batch.entries()) {
      const item = items[at];
      if (item?.state === 'damaged') scan.damaged.set(layout.itemKey(id), item.text);
      if (item?.state === 'newer') (scan.pages[0] ??= []).push(id);
      if (item?.state === 'ok') (scan.pages[item.data.page] ??= []).push(layout.entryOf(item.data));
    }
  }
  scan.pages.forEach((page) => page.sort((a, b) => positionOf(a) - positionOf(b)));
  return scan;
}

/** Rebuilds a kind's index from its records, and sets aside those that cannot be read. */
export async function planRepair<R extends Identified, S extends Identified>(
  store: KeyValueStore,
  layout: Layout<R, S>,
): Promise<RepairPlan> {
  const keys = await store.keys();
  const under = (prefix: string): string[] => keys.filter((key) => key.startsWith(prefix));
  const indexTexts = await store.read([layout.headKey, ...under(layout.pagePrefix)]);
  if (indexTexts.some((text) => decode(text, layout.version, headSchema).state === 'newer')) {
    throw new StorageError('newer');
  }

  const itemPrefix = layout.itemKey('');
  const ids = under(itemPrefix).map((key) => key.slice(itemPrefix.length));
  const { pages, damaged } = await scanRecords(store, layout, ids);

  const writes = new Map([...damaged].map(([key, text]) => [setAsideKey(key), text]));
  const damagedCount = new Set([...under(setAsideKey(itemPrefix)), ...writes.keys()]).size;
  // The count goes in before the pages drop the damaged ids, or a crash could leave them unreported.
  writes.set(layout.headKey, encode(layout.version, { pageCount: pages.length, damagedCount }));
  for (const [number, page = []] of pages.entries()) {
    writes.set(layout.pageKey(number), encode(layout.version, page));
  }
  return { writes, removals: [...damaged.keys()] };
}

export async function applyRepair(store: KeyValueStore, plan: RepairPlan): Promise<void> {
  for (const [key, text] of plan.writes) await store.write(key, text);
  if (plan.removals.length > 0) await store.remove(plan.removals);
}

/** The store as it would read after the repair, for when the repair cannot be written. */
export function asIfRepaired(store: KeyValueStore, plan: RepairPlan): KeyValueStore {
  const removed = new Set(plan.removals);
  return {
    ...store,
    async read(keys) {
      const texts = await store.read(keys);
      return keys.map((key, at) =>
        removed.has(key) ? null : (plan.writes.get(key) ?? texts[at] ?? null),
      );
    },
  };
}
