import { getLocales } from 'expo-localization';
import { savedStore } from './saved';

/** `isChosen` says that a guest picked the language, which the account then takes over. */
export const useLanguageStore = savedStore('language', {
  language: getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en',
  isChosen: false,
});

export const directionOf = (language) => (language === 'ar' ? 'rtl' : 'ltr');

export const currentLanguage = () => useLanguageStore.getState().language;

export function useLanguage() {
  const language = useLanguageStore((state) => state.language);
  const direction = directionOf(language);
  return { language, direction, isRtl: direction === 'rtl' };
}
