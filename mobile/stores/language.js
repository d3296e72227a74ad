import { getLocales } from 'expo-localization';
import { savedStore } from './saved';

export const useLanguageStore = savedStore('language', {
  language: getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en',
});

export const directionOf = (language) => (language === 'ar' ? 'rtl' : 'ltr');

export const currentLanguage = () => useLanguageStore.getState().language;

export function useLanguage() {
  const language = useLanguageStore((state) => state.language);
  const direction = directionOf(language);
  return { language, direction, isRtl: direction === 'rtl' };
}
