import { readdirSync } from 'node:fs';

/** The default export of each file in a folder, for lists that every area adds to. */
export const importFolder = (folder) =>
  Promise.all(
    readdirSync(folder).map(async (file) => (await import(new URL(file, folder))).default),
  );
