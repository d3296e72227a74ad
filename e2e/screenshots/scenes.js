import { importFolder } from '../../server/testing/import-folder.js';

export const SCENES = (await importFolder(new URL('scenes/', import.meta.url))).flat();
