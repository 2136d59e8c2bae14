import Papa from 'papaparse';

/** Null is an empty cell. Only numbers may start with a sign, so pass them as numbers. */
export type CsvCell = string | number | boolean | null;

/** A table's columns in order: each heading, and how to read its cell from a record. */
export type CsvColumns<R> = Record<string, (record: R) => CsvCell>;

/** Without it, Excel reads the file in the system's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's own pattern misses text of several lines, leading spaces and full-width signs. */
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Where the comma is the decimal sign, a spreadsheet starts a new cell at a semicolon or tab. */
const FORMULA_AFTER_SEPARATOR = /([;\t\r\n])(?=[ "]*[=+\-@＝＋－＠])/g;

function lines(rows: CsvCell[][]): string {
  if (rows.length === 0) return '';
  const inert = rows.map((row) =>
    row.map((cell) =>
      typeof cell === 'string' ? cell.replace(FORMULA_AFTER_SEPARATOR, "$1'") : cell,
    ),
  );
  return `${Papa.unparse(inert, { escapeFormulae: FORMULA_START })}\r\n`;
}

/** The start of a file, which is written in parts as RFC 4180 lays it out. */
export function csvHead<R>(columns: CsvColumns<R>): string {
  return BYTE_ORDER_MARK + lines([Object.keys(columns)]);
}

/** Text that a spreadsheet would run as a formula gets an apostrophe in front. */
export function csvRows<R>(columns: CsvColumns<R>, records: readonly R[]): string {
  const readers = Object.values(columns);
  return lines(records.map((record) => readers.map((read) => read(record))));
}

type CellField<R> = { [Name in keyof R]: R[Name] extends CsvCell ? Name : never }[keyof R] & string;

/** Columns that hold these fields as they are, under their own names. */
export function fieldColumns<R>(...names: CellField<R>[]): CsvColumns<R> {
  return Object.fromEntries(names.map((name) => [name, (record: R) => record[name] as CsvCell]));
}
