import type { KeyValueStore } from './keyValueStore';
import {
  distinctOwners,
  isVisible,
  layoutOf,
  type Envelope,
  type Head,
  type Identified,
  type IndexEntry,
  type Layout,
  type Owner,
  type Page,
  type RecordKind,
} from './layout';
import { RecordIndex, RepairNeeded } from './recordIndex';
import { applyRepair, asIfRepaired, planRepair } from './repair';
import { announceOwnedSave } from './saveWatchers';
import { StorageError } from './versioned';

export interface Listing<S> {
  /** Newest first, in the order of their first save, which a changed clock cannot upset. */
  entries: IndexEntry<S>[];
  /** Records that could not be read and were set aside. */
  damagedCount: number;
  /** Records left out, and untouched, because a newer version of the app wrote them. */
  newerCount: number;
}

type Task<R extends Identified, S extends Identified, T> = (
  index: RecordIndex<R, S>,
  head: Head,
) => Promise<T>;

/**
 * The records of one kind. `viewer` is the signed-in member, or null. Nothing is cached here, so
 * every call sees what other tabs have written.
 */
export class Collection<R extends Identified, S extends Identified> {
  private readonly layout: Layout<R, S>;

  constructor(
    private readonly store: KeyValueStore,
    private readonly kind: RecordKind<R, S>,
  ) {
    this.layout = layoutOf(kind);
  }

  list(viewer: Owner | null): Promise<Listing<S>> {
    return this.reading(async (index, head) => {
      const slots = await this.allSlots(index, head);
      return {
        entries: this.newestFirst(slots, viewer),
        damagedCount: head.damagedCount,
        newerCount: slots.filter((slot) => typeof slot === 'string').length,
      };
    });
  }

  /** Every member who has a record here, signed in or not. */
  owners(): Promise<Owner[]> {
    return this.reading(async (index, head) => {
      const slots = await this.allSlots(index, head);
      return distinctOwners(
        slots.flatMap((slot) => (typeof slot === 'string' ? [] : (slot.owner ?? []))),
      );
    });
  }

  /** The summary of the record added last. It reads pages from the end until it finds one. */
  latest(viewer: Owner | null): Promise<S | null> {
    return this.reading(async (index, head) => {
      for (let number = head.pageCount - 1; number >= 0; number--) {
        const [page = []] = await index.readPages([number]);
        const [entry] = this.newestFirst(page, viewer);
        if (entry) return entry.summary;
      }
      return null;
    });
  }

  /** Null if there is no such record, or if it turns out damaged; the listing then reports it. */
  get(id: string, viewer: Owner | null): Promise<Envelope<R> | null> {
    return this.reading(async (index, head) => {
      const envelope = await this.find(index, id);
      if (envelope) return isVisible(envelope.owner, viewer) ? envelope : null;
      const slots = await this.allSlots(index, head);
      if (slots.some((slot) => typeof slot !== 'string' && slot.summary.id === id)) {
        throw new RepairNeeded();
      }
      return null;
    });
  }

  /** Adds or replaces a record. It keeps the owner of its first save. Safe to repeat. */
  async save(input: R, owner: Owner | null): Promise<void> {
    await this.writing(async (index, head) => {
      const record = this.kind.schema.parse(input);
      const earlier = await this.find(index, record.id);
      if (earlier && !isVisible(earlier.owner, owner)) throw new StorageError('otherOwner');
      if (earlier) {
        await this.replace(index, { ...earlier, record, revision: earlier.revision + 1 });
        return;
      }
      const place = await index.append(record.id, head);
      const envelope: Envelope<R> = { record, owner, revision: 1, syncedRevision: null, ...place };
      await index.write(this.layout.itemKey(record.id), envelope);
    });
    if (owner) announceOwnedSave(this.store, this.kind.name);
  }

  /** Notes that the server holds this revision. A record changed since stays unsynced. */
  acknowledge(id: string, revision: number): Promise<void> {
    return this.writing(async (index) => {
      const envelope = await this.find(index, id);
      if (!envelope || revision > envelope.revision) return;
      if (revision <= (envelope.syncedRevision ?? 0)) return;
      await this.replace(index, { ...envelope, syncedRevision: revision });
    });
  }

  remove(id: string, viewer: Owner | null): Promise<void> {
    return this.writing(async (index) => {
      const envelope = await this.find(index, id);
      if (!envelope) return;
      if (!isVisible(envelope.owner, viewer)) throw new StorageError('otherOwner');
      await index.loosen(id, envelope.page);
      await this.store.remove([this.layout.itemKey(id)]);
    });
  }

  private async find(index: RecordIndex<R, S>, id: string): Promise<Envelope<R> | null> {
    const [item] = await index.readItems([id]);
    if (item?.state === 'newer') throw new StorageError('newer');
    if (item?.state === 'damaged') throw new RepairNeeded();
    return item?.state === 'ok' ? item.data : null;
  }

  private async replace(index: RecordIndex<R, S>, envelope: Envelope<R>): Promise<void> {
    await index.loosen(envelope.record.id, envelope.page);
    await index.write(this.layout.itemKey(envelope.record.id), envelope);
  }

  private async allSlots(index: RecordIndex<R, S>, head: Head): Promise<Page<S>> {
    const pages = await index.readPages(Array.from({ length: head.pageCount }, (_, at) => at));
    return pages.flat();
  }

  private newestFirst(slots: Page<S>, viewer: Owner | null): IndexEntry<S>[] {
    return slots
      .filter((slot) => typeof slot !== 'string')
      .filter((entry) => isVisible(entry.owner, viewer))
      .reverse();
  }

  private reading<T>(task: Task<R, S, T>): Promise<T> {
    return this.run(task, async () => {
      const plan = await planRepair(this.store, this.layout);
      // A full disk must not hide the sound records. The next call tries the repair again.
      await applyRepair(this.store, plan).catch(() => undefined);
      return asIfRepaired(this.store, plan);
    });
  }

  private writing<T>(task: Task<R, S, T>): Promise<T> {
    return this.run(task, async () => {
      await applyRepair(this.store, await planRepair(this.store, this.layout));
      return this.store;
    });
  }

  private run<T>(task: Task<R, S, T>, repair: () => Promise<KeyValueStore>): Promise<T> {
    const attempt = async (store: KeyValueStore): Promise<T> => {
      const index = new RecordIndex(store, this.layout);
      return task(index, await index.readHead());
    };
    return this.store.exclusive(async () => {
      try {
        return await attempt(this.store);
      } catch (error) {
        if (!(error instanceof RepairNeeded)) throw error;
        return attempt(await repair());
      }
    });
  }
}
