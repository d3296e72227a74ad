import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Above 9, Brotli saves a twelfth more and takes twenty times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

// Browsers ask for Brotli only over https and on localhost.
const PACKERS = { br: (bytes) => promisify(brotliCompress)(bytes, BROTLI), gz: promisify(gzip) };

/** Writes beside each file the packed copies that the server sends in its place. */
export const precompress = (files) =>
  Promise.all(
    files.flatMap((file) =>
      Object.entries(PACKERS).map(async ([ending, pack]) =>
        writeFile(`${file}.${ending}`, await pack(await readFile(file))),
      ),
    ),
  );
