import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

// Browsers ask for Brotli only over https and on localhost.
const PACKERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Writes beside each file the packed copies that the server sends in its place. */
export const precompress = (files) =>
  Promise.all(
    files.flatMap((file) =>
      Object.entries(PACKERS).map(async ([ending, pack]) =>
        writeFile(`${file}.${ending}`, await pack(await readFile(file))),
      ),
    ),
  );
