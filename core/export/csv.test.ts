import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { csvHead, csvRows, type CsvCell } from './csv';

const COLUMNS = { value: (cell: CsvCell) => cell, end: () => 'end' };
const cellsOf = (text: string, delimiter = ',') =>
  Papa.parse<string[]>(text, { delimiter, newline: '\r\n', skipEmptyLines: true }).data;
const toCsv = (cells: CsvCell[]) => csvHead(COLUMNS) + csvRows(COLUMNS, cells);

it('writes a byte order mark, headings, quoted text, bare numbers and empty unknowns', () => {
  expect(toCsv(['Télé, "2"', -97.5, 0, null, true])).toBe(
    '\uFEFFvalue,end\r\n"Télé, ""2""",end\r\n-97.5,end\r\n0,end\r\n,end\r\ntrue,end\r\n',
  );
});

it('gives the same file when it is written in parts, empty ones included', () => {
  const parts = [[1, 2], [], [3]].map((records) => csvRows(COLUMNS, records));
  expect(csvHead(COLUMNS) + parts.join('')).toBe(toCsv([1, 2, 3]));
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '  =1', '=1\nsecond line', '＝1', '\tx'])(
  'keeps %j from running as a formula',
  (text) => expect(cellsOf(toCsv([text]))[1]).toEqual([`'${text}`, 'end']),
);

it('starts no cell with a formula and loses no text, whichever separator is used to read it', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@;,"\t\r\n a1é') });
  fc.assert(
    fc.property(text, (value) => {
      const csv = toCsv([value]);
      const cells = [',', ';', '\t'].flatMap((separator) => cellsOf(csv, separator).flat());
      expect(cells.filter((cell) => /^ *[=+\-@]/.test(cell))).toEqual([]);
      expect(cellsOf(csv)[1]?.map((cell) => cell.replaceAll("'", ''))).toEqual([value, 'end']);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
