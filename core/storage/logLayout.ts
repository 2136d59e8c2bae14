import { z } from 'zod';

/** A minute of a drive: about 12 KB to rewrite, and 240 values to read for four hours. */
export const CHUNK_SIZE = 60;

/** Above what any device can hold; it keeps a damaged number from becoming a huge loop. */
const MAX_ROWS = 10_000_000;

/** A record before it is logged. Its place in the log gives it both ids. */
export type Unlogged<R> = Omit<R, 'id' | 'sessionId'>;

/** A shorter form of a chunk's rows. What `unpack` gives is checked against the row's schema. */
export interface Packing<Row> {
  pack(rows: readonly Row[]): unknown;
  unpack(chunk: unknown): unknown;
}

/** One kind of logged record, and the positional row that it is stored as. */
export interface LogKind<R, Row> {
  name: string;
  /** Raised whenever the row changes, so that older builds leave the data alone. */
  version: number;
  rowSchema: z.ZodType<Row>;
  packing?: Packing<Row>;
  toRow(record: Unlogged<R>): Row;
  fromRow(row: Row, sessionId: string, position: number): R;
}

const positionSchema = z.int().min(0).max(MAX_ROWS);

export const logHeadSchema = z.object({
  /** The next row's position. A row that a chunk holds beyond it was never committed. */
  end: positionSchema,
  /** The owner's server has acknowledged every row before this position. */
  sent: positionSchema,
  /** Chunks that were set aside. Their positions are never used again. */
  lostChunks: z.array(positionSchema),
  lostCount: positionSchema,
});
export type LogHead = z.infer<typeof logHeadSchema>;

export const EMPTY_HEAD: LogHead = { end: 0, sent: 0, lostChunks: [], lostCount: 0 };

export interface LogCounts {
  storedCount: number;
  unsentCount: number;
  /** Rows in chunks that could not be read. */
  lostCount: number;
}

export function chunkOf(position: number): number {
  return Math.floor(position / CHUNK_SIZE);
}

/** How many committed rows a chunk has. */
export function rowsIn(chunk: number, { end }: LogHead): number {
  return Math.max(0, Math.min(CHUNK_SIZE, end - chunk * CHUNK_SIZE));
}

function storedFrom(position: number, head: LogHead): number {
  const inLostChunks = head.lostChunks.reduce(
    (total, chunk) => total + CHUNK_SIZE - rowsIn(chunk, { ...head, end: position }),
    0,
  );
  return head.end - position - inLostChunks;
}

export function countsOf(head: LogHead): LogCounts {
  return {
    storedCount: storedFrom(0, head),
    unsentCount: storedFrom(head.sent, head),
    lostCount: head.lostCount,
  };
}

/** The head once a chunk is given up. An open one is closed, as its ids may have been sent. */
export function withoutChunk(head: LogHead, chunk: number): LogHead {
  return {
    end: Math.max(head.end, (chunk + 1) * CHUNK_SIZE),
    sent: head.sent,
    lostChunks: [...head.lostChunks, chunk],
    lostCount: head.lostCount + rowsIn(chunk, head),
  };
}
