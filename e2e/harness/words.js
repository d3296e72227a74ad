import i18next from 'i18next';
import { PROGRAMME_FIGURES, createFormats, teachFormats } from '../../mobile/i18n/formats.mjs';
import { wordingIn } from '../../server/testing/words.js';

/** The app's own `t` and formats for a language, so that one test runs in both. */
export function wordsIn(language) {
  const words = i18next.createInstance();
  words.init({
    lng: language,
    initAsync: false,
    resources: { [language]: { translation: wordingIn(language) } },
    interpolation: { escapeValue: false, defaultVariables: PROGRAMME_FIGURES },
    parseMissingKeyHandler(key) {
      throw new Error(`No wording for ${key}`);
    },
  });
  const format = createFormats(words);
  teachFormats(words, format);
  return { t: words.t, format };
}
