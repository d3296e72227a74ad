import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { parse } from 'csv-parse';
import editDistance from 'damerau-levenshtein';
import { isBlank } from '../../../rules/forms/fields.js';
import { restore } from '../../csv.js';
import { wordsOf } from '../search/words.js';
import { COLUMNS, EXPORT_COLUMNS } from './format.js';
import { requireNone } from './problems.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 20;
const MAX_ROW_BYTES = 64 * 1024;
const CHUNK_BYTES = 2 * 1024;
const MAX_UNUSED_ROWS = 50_000;

const ONLY_EMPTY_CELLS = /^[,;\t| "\r\n]*$/;
const EMPTY_ROW = /(?<=[\r\n])(?:[,;\t| ]|"")+(?=[\r\n])/g;

/**
 * Excel can save a million rows of empty cells, and the parser is slow on each. Where a whole chunk
 * holds nothing else, they become empty lines, which are quick and keep the rows' numbers.
 */
function withEmptyLines(chunk) {
  const text = chunk.toString('latin1');
  return ONLY_EMPTY_CELLS.test(text) ? Buffer.from(text.replace(EMPTY_ROW, '')) : chunk;
}

async function* chunksOf(bytes) {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    yield await letOthersRun(withEmptyLines(bytes.subarray(at, at + CHUNK_BYTES)));
  }
}

/** The `records`, as {record, row, bytes}, numbered as a spreadsheet shows them. */
function recordsOf(bytes, options) {
  let records = 0;
  const parser = Readable.from(chunksOf(bytes)).pipe(
    parse({
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_empty_lines: true,
      max_record_size: MAX_ROW_BYTES,
      on_record: (record, info) => ({
        record,
        row: ++records + info.empty_lines,
        bytes: info.bytes,
      }),
      ...options,
    }),
  );
  return { records: parser, rowAfter: () => records + parser.info.empty_lines + 1 };
}

const spelling = (name) => wordsOf(name).join('');
const COLUMN_SPELLED = new Map(EXPORT_COLUMNS.map((column) => [spelling(column), column]));

/** The row near the top, and the delimiter, that give the most of our columns. */
async function findHeader(bytes) {
  let best = { row: 1, cells: [], columns: [], known: 0 };
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true };
    for await (const { record: cells, row } of recordsOf(bytes.subarray(0, MAX_ROW_BYTES), options)
      .records) {
      const columns = cells.map((cell) => COLUMN_SPELLED.get(spelling(cell)));
      const known = columns.filter(Boolean).length;
      if (known > best.known) best = { delimiter, row, cells, columns, known };
    }
  }
  return best;
}

const OTHER_NAMES = { stock: ['qty', 'quantity', 'inventory', 'الكمية', 'المخزون'] };

/** Whether a heading looks meant for `column`. Passing over it would lose the values below it. */
function resembles(heading, column) {
  // "Action" and "Actual cost" are no attempts at "active".
  const start = (name) => spelling(name).slice(0, column === 'active' ? undefined : 4);
  return (
    editDistance(start(heading), start(column)).steps <= 1 ||
    OTHER_NAMES[column]?.map(spelling).includes(spelling(heading))
  );
}

function headerProblems({ row, cells, columns }) {
  const absent = COLUMNS.filter((column) => !columns.includes(column));
  const missing = absent.filter((column) => column === 'sku');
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
  if (isBlank(bytes.toString('utf8', 0, MAX_ROW_BYTES)))
    requireNone([{ row: 1, code: 'csv_empty' }]);
  const header = await findHeader(bytes);
  requireNone(headerProblems(header));
  const ignoredColumns = header.cells.filter((cell, at) => !header.columns[at] && !isBlank(cell));
  return {
    columns: header.columns.filter(Boolean),
    ignoredColumns,
    rows: () => rowsBelow(header, bytes),
  };
}

/**
 * The rows below the header that hold anything: {row, cells, strays, share}. `cells` has their text
 * by column; `strays` says that one has no column; `share` is how much has been read.
 */
async function* rowsBelow(header, bytes) {
  const { records, rowAfter } = recordsOf(bytes, { delimiter: header.delimiter });
  // The import's transaction is idle while rows are passed over. Each product excuses one.
  let unused = 0;
  try {
    for await (const { record, row, bytes: read } of records) {
      if (row <= header.row) continue;
      const cells = {};
      for (const [at, column] of header.columns.entries()) {
        if (column) cells[column] = isBlank(record[at]) ? '' : cleaned(record[at]);
      }
      const strays = record.some((cell, at) => isBlank(header.cells[at]) && !isBlank(cell));
      const isUsed = strays || Object.values(cells).some(Boolean);
      unused += isUsed ? -1 : 1;
      if (unused > MAX_UNUSED_ROWS) requireNone([{ row, code: 'csv_unused_rows' }]);
      if (isUsed) yield { row, cells, strays, share: read / bytes.length };
    }
  } catch (error) {
    if (!error.code?.includes('CSV')) throw error;
    requireNone([{ row: rowAfter(), code: 'csv_broken' }]);
  }
}

const cleaned = (cell) => restore(cell.trim()).replace(/\r\n?/g, '\n');
