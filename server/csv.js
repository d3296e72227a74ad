// CSV as spreadsheets open it safely.
import { stringify } from 'csv-stringify/sync';

// Text that has apostrophes before such a sign gains one too, so that `restore` is exact.
const FORMULA = /^'*[=+\-@＝＋－＠]/;
const NEGATIVE_NUMBER = /^-\d+(?:\.\d+)?$/;

/** A leading apostrophe makes a spreadsheet read a cell as text, and not run it. */
const neutralise = (text) =>
  FORMULA.test(text) && !NEGATIVE_NUMBER.test(text) ? `'${text}` : text;

export const restore = (cell) => (cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell);

export const csvRows = (rows, options) =>
  stringify(rows, {
    record_delimiter: 'windows',
    // Also what a spreadsheet in another locale would split a cell at.
    quoted_match: /[;\t\r\n]/,
    cast: { string: neutralise },
    ...options,
  });

/** The first row of a file. Without its byte order mark, Excel would not read Arabic. */
export const csvHeader = (columns) => csvRows([columns], { bom: true });

/** Replies with `content`, a string or a stream, as the download `name`.csv. */
export const sendCsv = (reply, name, content) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
    .send(content);
