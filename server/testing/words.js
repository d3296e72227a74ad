import { readFileSync, readdirSync } from 'node:fs';
import i18next from 'i18next';

/** All of the app's wording in a language, nested as the app nests it. */
export function wordingIn(language) {
  const folder = new URL(`../../mobile/locales/${language}/`, import.meta.url);
  const store = i18next.createInstance({ resources: {}, initAsync: false });
  store.init();
  for (const file of readdirSync(folder, { recursive: true })) {
    if (!file.endsWith('.json')) continue;
    const words = { [/\w+/.exec(file)[0]]: JSON.parse(readFileSync(new URL(file, folder))) };
    store.addResourceBundle(language, 'translation', words, true);
  }
  return store.getResourceBundle(language, 'translation');
}
