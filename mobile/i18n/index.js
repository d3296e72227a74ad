import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { applyDirection } from '../device/direction';
import { directionOf, useLanguageStore } from '../stores/language';
import { format } from '../utils/format';
import { PROGRAMME_FIGURES, teachFormats } from './formats.mjs';

const LOADERS = {
  en: () => import('../locales/en'),
  ar: () => import('../locales/ar'),
};

i18next.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false, defaultVariables: PROGRAMME_FIGURES },
  saveMissing: true,
  saveMissingPlurals: false,
  missingKeyHandler: (_languages, _namespace, key) => console.error(`No wording for ${key}`),
});

teachFormats(i18next, format);

/**
 * Loads a language and turns the app to it. The first part of a key is the name of its file, or of
 * the folder whose files are merged under that name.
 */
export async function showLanguage(language) {
  const { files } = await LOADERS[language]();
  for (const file of files.keys())
    i18next.addResourceBundle(
      language,
      'translation',
      { [/\w+/.exec(file)[0]]: files(file) },
      true,
    );
  await Promise.all([useLanguageStore.setState({ language }), i18next.changeLanguage(language)]);
  await applyDirection(directionOf(language), language);
}
