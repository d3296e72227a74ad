import { restoreQueryCache } from './api/cache';
import { readHomeAhead } from './api/home';
import { loadFonts } from './device/fonts';
import { showLanguage } from './i18n';
import { useArrival } from './stores/arrival';
import { useClock } from './stores/clock';
import { useDevice } from './stores/device';
import { currentLanguage, useLanguageStore } from './stores/language';
import { useSession } from './stores/session';
import { familiesOf, fontFiles } from './theme/type';

const SAVED_STORES = [useSession, useLanguageStore, useClock, useArrival, useDevice];

/** Gathers all that the first screen shows, so that it is drawn once. */
export async function prepare() {
  const restoring = SAVED_STORES.map((store) => store.persist.rehydrate());
  await Promise.all([...restoring, restoreQueryCache()]);
  readHomeAhead();
  const language = currentLanguage();
  await Promise.all([showLanguage(language), loadFonts(fontFiles, familiesOf(language))]);
}
