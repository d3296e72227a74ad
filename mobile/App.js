import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider, noop } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { keepSavingAnswers, queryClient, restoreAnswers } from './api/cache';
import { watchConnection } from './api/connection';
import { ConfirmHost, ToastHost } from './components';
import { StartFailure } from './components/StartFailure';
import { loadFonts } from './device/fonts';
import { showLanguage } from './i18n';
import { Navigation } from './navigation/Navigation';
import { useClock } from './stores/clock';
import { currentLanguage, useLanguage, useLanguageStore } from './stores/language';
import { useSession } from './stores/session';
import { fontFiles, useColors } from './theme';

/** Gathers all that the first screen shows, so that it is drawn once. */
async function prepare() {
  watchConnection();
  // Nothing waits for the icons, and each asks again if this fails.
  Ionicons.loadFont().catch(noop);
  const saved = [useSession, useLanguageStore, useClock].map((store) => store.persist.rehydrate());
  await Promise.all([...saved, restoreAnswers(), loadFonts(fontFiles)]);
  await showLanguage(currentLanguage());
}

export function App() {
  const [stage, setStage] = useState('preparing');
  const { direction } = useLanguage();
  const colors = useColors();

  useEffect(() => {
    if (stage === 'ready') return keepSavingAnswers();
    if (stage === 'failed') return;
    prepare().then(
      () => setStage('ready'),
      () => setStage('failed'),
    );
  }, [stage]);

  return (
    <View dir={direction} style={{ flex: 1, backgroundColor: colors.page }}>
      {stage === 'failed' && <StartFailure onRetry={() => setStage('preparing')} />}
      {stage === 'ready' && (
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <Navigation />
            <ToastHost />
            <ConfirmHost />
          </QueryClientProvider>
        </SafeAreaProvider>
      )}
    </View>
  );
}
