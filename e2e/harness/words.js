import { readFileSync, readdirSync } from 'node:fs';
import { parse } from 'node:path';
import i18next from 'i18next';
import { PROGRAMME_FIGURES, createFormats, teachFormats } from '../../mobile/i18n/formats.mjs';

/** The app's own `t` and formats for a language, so that one test runs in both. */
export function wordsIn(language) {
  const folder = new URL(`../../mobile/locales/${language}/`, import.meta.url);
  const areas = readdirSync(folder)
    .filter((file) => file.endsWith('.json'))
    .map((file) => [parse(file).name, JSON.parse(readFileSync(new URL(file, folder)))]);
  const words = i18next.createInstance();
  words.init({
    lng: language,
    initAsync: false,
    resources: { [language]: { translation: Object.fromEntries(areas) } },
    interpolation: { escapeValue: false, defaultVariables: PROGRAMME_FIGURES },
    parseMissingKeyHandler(key) {
      throw new Error(`No wording for ${key}`);
    },
  });
  const format = createFormats(words);
  teachFormats(words, format);
  return { t: words.t, format };
}
