import { z } from 'zod';
import type { KeyValueStore } from './keyValueStore';
import {
  CHUNK_SIZE,
  EMPTY_HEAD,
  logHeadSchema,
  rowsIn,
  withoutChunk,
  type LogHead,
  type LogKind,
} from './logLayout';
import { decode, encode, setAsideKey, StorageError, type Decoded } from './versioned';

/** Reads and writes one log's values. The caller holds the store's lock. */
export class LogChunks<Row> {
  head: LogHead = EMPTY_HEAD;
  private headIsStored = false;
  private readonly prefix: string;
  private readonly chunkSchema: z.ZodType<Row[]>;

  constructor(
    private readonly store: KeyValueStore,
    private readonly kind: Omit<LogKind<unknown, Row>, 'toRow' | 'fromRow'>,
    sessionId: string,
  ) {
    this.prefix = `logs/${kind.name}/${sessionId}/`;
    const rowsSchema = z.array(kind.rowSchema).max(CHUNK_SIZE);
    this.chunkSchema = kind.packing ? z.preprocess(kind.packing.unpack, rowsSchema) : rowsSchema;
  }

  async open(): Promise<void> {
    const [text] = await this.store.read([this.keyOf('head')]);
    const head = this.decode(text, logHeadSchema);
    this.headIsStored = head.state === 'ok';
    if (head.state === 'ok') this.head = head.data;
    else if (head.state === 'damaged' || (await this.hasFirstChunk())) await this.rebuildHead();
  }

  /** Each chunk's committed rows. One that cannot be read is set aside, and has none. */
  async read(chunks: number[]): Promise<Row[][]> {
    if (chunks.length === 0) return [];
    const texts = await this.store.read(chunks.map((chunk) => this.keyOf(chunk)));
    const found: Row[][] = [];
    for (const [at, chunk] of chunks.entries()) found.push(await this.rowsOf(chunk, texts[at]));
    return found;
  }

  async writeChunk(chunk: number, rows: Row[]): Promise<void> {
    // Without a head, the rows of an unfinished first append would later pass for committed.
    if (!this.headIsStored) await this.commit(this.head);
    const { version, packing } = this.kind;
    await this.store.write(this.keyOf(chunk), encode(version, packing?.pack(rows) ?? rows));
  }

  async commit(head: LogHead): Promise<void> {
    await this.store.write(this.keyOf('head'), encode(this.kind.version, head));
    this.head = head;
    this.headIsStored = true;
  }

  async removeAll(): Promise<void> {
    const prefixes = [this.prefix, setAsideKey(this.prefix)];
    const keys = await this.store.keys();
    await this.store.remove(keys.filter((key) => prefixes.some((one) => key.startsWith(one))));
  }

  private async rowsOf(chunk: number, text: string | null | undefined): Promise<Row[]> {
    const count = rowsIn(chunk, this.head);
    if (count === 0 || this.head.lostChunks.includes(chunk)) return [];
    const rows = this.decode(text, this.chunkSchema);
    if (rows.state === 'ok' && rows.data.length >= count) return rows.data.slice(0, count);
    this.head = withoutChunk(this.head, chunk);
    // A full disk must not hide the sound chunks. The next read tries again.
    await this.setAside(chunk, text).catch(() => undefined);
    return [];
  }

  private async setAside(chunk: number, text: string | null | undefined): Promise<void> {
    if (text) await this.store.write(setAsideKey(this.keyOf(chunk)), text);
    await this.commit(this.head);
    await this.store.remove([this.keyOf(chunk)]);
  }

  private async hasFirstChunk(): Promise<boolean> {
    const [text] = await this.store.read([this.keyOf(0)]);
    return typeof text === 'string';
  }

  /** The sync cursor is gone with the head, so everything is sent again, which is harmless. */
  private async rebuildHead(): Promise<void> {
    const chunks = (await this.store.keys())
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => Number(key.slice(this.prefix.length)))
      .filter(Number.isInteger);
    const last = Math.max(0, ...chunks);
    const [text] = await this.store.read([this.keyOf(last)]);
    const rows = this.decode(text, this.chunkSchema);
    const lastCount = rows.state === 'damaged' ? CHUNK_SIZE : 0;
    const end = last * CHUNK_SIZE + (rows.state === 'ok' ? rows.data.length : lastCount);
    this.head = { ...EMPTY_HEAD, end };
  }

  private decode<T>(text: string | null | undefined, schema: z.ZodType<T>): Decoded<T> {
    const value = decode(text, this.kind.version, schema);
    if (value.state === 'newer') throw new StorageError('newer');
    return value;
  }

  private keyOf(part: number | 'head'): string {
    return `${this.prefix}${part}`;
  }
}
