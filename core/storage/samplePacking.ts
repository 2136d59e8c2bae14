import { z } from 'zod';
import type { Packing } from './logLayout';

/** In a sample's row, where its serving cell is named, from `rat` to `cellId`. */
const CELL_FROM = 6;
const CELL_TO = 12;
/** A packed row up to here is the sample's own. The rest is its neighbours, three values each. */
const NEIGHBOURS_FROM = 12;

type Values = readonly unknown[];
type Row = readonly [...Values, neighbours: readonly Values[]];

/** A chunk names each cell once, and its rows point into that list. */
const packedSchema = z.object({
  cells: z.array(z.array(z.unknown())),
  rows: z.array(z.array(z.unknown())),
});
type Packed = z.infer<typeof packedSchema>;

function pack(rows: readonly Row[]): Packed {
  const cells: unknown[][] = [];
  const places = new Map<string, number>();
  const placeOf = (cell: unknown[]): number => {
    const name = JSON.stringify(cell);
    if (!places.has(name)) places.set(name, cells.push(cell) - 1);
    return places.get(name)!;
  };
  const packRow = (row: Row): unknown[] => [
    ...row.slice(0, CELL_FROM),
    placeOf(row.slice(CELL_FROM, CELL_TO)),
    ...row.slice(CELL_TO, -1),
    ...(row.at(-1) as Values[]).flatMap(([pci, earfcn, ...levels]) => [
      placeOf([pci, earfcn]),
      ...levels,
    ]),
  ];
  return { cells, rows: rows.map(packRow) };
}

/** A pointer to no cell leaves a row that is too short, which its schema then refuses. */
function unpack({ cells, rows }: Packed): unknown[] {
  const cellAt = (place: unknown): Values => (typeof place === 'number' && cells[place]) || [];
  return rows.map((row) => {
    const neighbours: Values[] = [];
    for (let at = NEIGHBOURS_FROM; at < row.length; at += 3) {
      neighbours.push([...cellAt(row[at]), row[at + 1], row[at + 2]]);
    }
    return [
      ...row.slice(0, CELL_FROM),
      ...cellAt(row[CELL_FROM]),
      ...row.slice(CELL_FROM + 1, NEIGHBOURS_FROM),
      neighbours,
    ];
  });
}

/** A minute of driving sees few cells, and their names are most of what its samples hold. */
export const SAMPLE_PACKING: Packing<Row> = {
  pack,
  // Version 1 stored the rows as they are.
  unpack: (chunk) => {
    const packed = packedSchema.safeParse(chunk);
    return packed.success ? unpack(packed.data) : chunk;
  },
};
