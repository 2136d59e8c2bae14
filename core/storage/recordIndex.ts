import type { z } from 'zod';
import type { KeyValueStore } from './keyValueStore';
import {
  headSchema,
  PAGE_SIZE,
  positionOf,
  type Envelope,
  type Head,
  type Identified,
  type Layout,
  type Page,
} from './layout';
import { decode, encode, StorageError, type Decoded } from './versioned';

/** The index cannot be trusted and has to be rebuilt from the records. */
export class RepairNeeded extends Error {}

/** Reads and writes one kind's values. The caller holds the store's lock. */
export class RecordIndex<R extends Identified, S extends Identified> {
  constructor(
    private readonly store: KeyValueStore,
    private readonly layout: Layout<R, S>,
  ) {}

  async readHead(): Promise<Head> {
    const [text] = await this.store.read([this.layout.headKey]);
    return this.decodeSound(text, headSchema);
  }

  async readItems(ids: string[]): Promise<Decoded<Envelope<R>>[]> {
    if (ids.length === 0) return [];
    const { itemKey, version, envelopeSchema } = this.layout;
    const texts = await this.store.read(ids.map(itemKey));
    return texts.map((text, at) => {
      const item = decode(text, version, envelopeSchema);
      const misfiled = item.state === 'ok' && item.data.record.id !== ids[at];
      return misfiled ? { state: 'damaged', text: text ?? '' } : item;
    });
  }

  /** Pages with their bare ids looked up. An id stays bare only if a newer version wrote it. */
  async readPages(numbers: number[]): Promise<Page<S>[]> {
    if (numbers.length === 0) return [];
    const texts = await this.store.read(numbers.map(this.layout.pageKey));
    const pages = texts.map((text) => this.decodeSound(text, this.layout.pageSchema));
    const ids = pages.flatMap((page) => page.filter((slot) => typeof slot === 'string'));
    const items = await this.readItems(ids);
    const itemById = new Map(ids.map((id, at) => [id, items[at]]));
    return pages.map((page) =>
      page.flatMap((slot) =>
        typeof slot === 'string' ? this.resolve(slot, itemById.get(slot)) : slot,
      ),
    );
  }

  /** Lists a record that is about to be written for the first time, and says where. */
  async append(id: string, head: Head): Promise<{ page: number; position: number }> {
    const last = head.pageCount - 1;
    const [page] = await this.readPages(last < 0 ? [] : [last]);
    if (page && page.length < PAGE_SIZE) {
      await this.write(this.layout.pageKey(last), [...page, id]);
      return { page: last, position: Math.max(-1, ...page.map(positionOf)) + 1 };
    }
    await this.write(this.layout.pageKey(head.pageCount), [id]);
    await this.write(this.layout.headKey, { ...head, pageCount: head.pageCount + 1 });
    return { page: head.pageCount, position: 0 };
  }

  /**
   * Turns a record's entry into its bare id before the record changes. The page is then right
   * whether or not the change is ever written, which is what makes a crash harmless.
   */
  async loosen(id: string, pageNumber: number): Promise<void> {
    const [page = []] = await this.readPages([pageNumber]);
    const at = page.findIndex((slot) => typeof slot !== 'string' && slot.summary.id === id);
    if (at < 0) throw new RepairNeeded();
    page[at] = id;
    await this.write(this.layout.pageKey(pageNumber), page);
  }

  async write(key: string, data: unknown): Promise<void> {
    await this.store.write(key, encode(this.layout.version, data));
  }

  private resolve(id: string, item: Decoded<Envelope<R>> | undefined): Page<S> {
    if (item?.state === 'damaged') throw new RepairNeeded();
    if (item?.state === 'ok') return [this.layout.entryOf(item.data)];
    return item?.state === 'newer' ? [id] : [];
  }

  private decodeSound<T>(text: string | null | undefined, schema: z.ZodType<T>): T {
    const value = decode(text, this.layout.version, schema);
    if (value.state === 'ok') return value.data;
    throw value.state === 'newer' ? new StorageError('newer') : new RepairNeeded();
  }
}
