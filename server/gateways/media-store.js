import { mkdtempSync, rmSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

/** Keeps files in a folder, which all of a shop's processes must share. Names are the server's own. */
export function folderMediaStore(folder) {
  // Names end in random digits, which spread the files over 256 folders.
  const pathOf = (name) => join(folder, name.slice(-2), `${name}.webp`);
  return {
    async write(name, bytes) {
      await mkdir(dirname(pathOf(name)), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(name), bytes, { flush: true });
    },
    /** The file's bytes, or null if there is none. */
    read: (name) =>
      readFile(pathOf(name)).catch((error) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}

let temporaryFolder;

/** A store that ends with the process, for a database that does too. */
export function temporaryMediaStore() {
  if (!temporaryFolder) {
    temporaryFolder = mkdtempSync(join(tmpdir(), 'cashback-media-'));
    process.once('exit', () => rmSync(temporaryFolder, { recursive: true, force: true }));
  }
  return folderMediaStore(temporaryFolder);
}
