import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { isBlank } from '../../../rules/forms/fields.js';
import { startsWithinOneTypo } from '../typos.js';
import { wordsOf } from '../words.js';
import { COLUMNS, EXPORT_COLUMNS, REQUIRED_COLUMNS, restore } from './format.js';
import { requireNone } from './problems.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 20;
const CHUNK_BYTES = 64 * 1024;

function* chunksOf(bytes) {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
}

/** Empty lines are records too, so that rows are numbered as a spreadsheet shows them. */
const recordsOf = (bytes, options) =>
  Readable.from(chunksOf(bytes)).pipe(
    parse({
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      max_record_size: CHUNK_BYTES,
      ...options,
    }),
  );

const spelling = (name) => wordsOf(name).join('');
const COLUMN_SPELLED = new Map(EXPORT_COLUMNS.map((column) => [spelling(column), column]));

/** The row near the top, and the delimiter, that give the most of our columns. */
async function findHeader(bytes) {
  let best = { row: 1, cells: [], columns: [], known: 0 };
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true };
    let row = 0;
    for await (const cells of recordsOf(bytes.subarray(0, CHUNK_BYTES), options)) {
      row++;
      const columns = cells.map((cell) => COLUMN_SPELLED.get(spelling(cell)));
      const known = columns.filter(Boolean).length;
      if (known > best.known) best = { delimiter, row, cells, columns, known };
    }
  }
  return best;
}

const OTHER_NAMES = { stock: ['qty', 'quantity', 'inventory', 'الكمية', 'المخزون'] };

/** Whether a heading looks meant for `column`. Passing over it would lose the values below it. */
const resembles = (heading, column) =>
  startsWithinOneTypo(spelling(heading), spelling(column).slice(0, 4)) ||
  OTHER_NAMES[column]?.map(spelling).includes(spelling(heading));

function headerProblems({ row, cells, columns }) {
  const absent = COLUMNS.filter((column) => !columns.includes(column));
  const missing = absent.filter((column) => REQUIRED_COLUMNS.includes(column));
  const misnamed = cells.filter(
    (cell, at) => !columns[at] && absent.some((column) => resembles(cell, column)),
  );
  const repeated = columns.filter((column, at) => column && columns.indexOf(column) < at);
  const each = (names, code) => names.map((name) => ({ row, column: name.slice(0, 80), code }));
  return [
    ...each(missing, 'column_missing'),
    ...each(misnamed, 'column_unknown'),
    ...each(repeated, 'column_repeated'),
  ];
}

/** Checks the file and its header. `ignoredColumns` are the headings that are none of ours. */
export async function openSheet(bytes) {
  if (!isUtf8(bytes) || bytes.includes(0)) requireNone([{ row: 1, code: 'csv_not_utf8' }]);
  if (isBlank(bytes.toString('utf8', 0, CHUNK_BYTES))) requireNone([{ row: 1, code: 'csv_empty' }]);
  const header = await findHeader(bytes);
  requireNone(headerProblems(header));
  const ignoredColumns = header.cells.filter((cell, at) => !header.columns[at] && !isBlank(cell));
  return { ignoredColumns, rows: () => rowsBelow(header, bytes) };
}

/**
 * The rows below the header that hold anything: {row, cells, strays, share}. `cells` has those that
 * are filled, by column; `strays` says that one has no column; `share` is how much has been read.
 */
async function* rowsBelow(header, bytes) {
  const records = recordsOf(bytes, { delimiter: header.delimiter });
  let row = 0;
  try {
    for await (const record of records) {
      if (++row <= header.row) continue;
      const filled = record.flatMap((cell, at) =>
        isBlank(cell) || !header.columns[at] ? [] : [[header.columns[at], restore(cell.trim())]],
      );
      const strays = record.some((cell, at) => isBlank(header.cells[at]) && !isBlank(cell));
      if (filled.length === 0 && !strays) continue;
      yield {
        row,
        cells: Object.fromEntries(filled),
        strays,
        share: records.info.bytes / bytes.length,
      };
    }
  } catch (error) {
    if (!error.code?.includes('CSV')) throw error;
    requireNone([{ row: error.records + 1, code: 'csv_broken' }]);
  }
}
