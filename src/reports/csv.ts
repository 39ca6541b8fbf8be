import Papa from 'papaparse';
import type { TextFile } from '@/files/types';

type Cell = string | number | boolean | null;

/** Each header, with its unit in it, and how to get that column's cell from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => Cell>;

/** Text that a spreadsheet would run. Numbers are no text, so negative ones stay numbers. */
const FORMULA = /^[=+\-@\t\r]/;

export const isoTime = (at: number) => new Date(at).toISOString();

/** Null makes an empty cell, and numbers keep three decimals at most. */
export function csvFile<Row>(name: string, columns: CsvColumns<Row>, rows: readonly Row[]): TextFile {
  const cells = Object.values(columns);
  const data = rows.map((row) => cells.map((cellOf) => rounded(cellOf(row))));
  const text = Papa.unparse({ fields: Object.keys(columns), data }, { escapeFormulae: FORMULA });
  return { name: `${name}.csv`, mimeType: 'text/csv', text };
}

const rounded = (cell: Cell) => (typeof cell === 'number' && cell % 1 !== 0 ? Math.round(cell * 1000) / 1000 : cell);
