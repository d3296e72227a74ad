import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistOptions, queryClient } from './api/cache';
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

async function prepare() {
  watchConnection();
  const saved = [useSession, useLanguageStore, useClock].map((store) => store.persist.rehydrate());
  await Promise.all([...saved, loadFonts(fontFiles)]);
  await showLanguage(currentLanguage());
}

export function App() {
  const [stage, setStage] = useState('preparing');
  const { direction } = useLanguage();
  const colors = useColors();

  useEffect(() => {
    if (stage !== 'preparing') return;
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
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <Navigation />
            <ToastHost />
            <ConfirmHost />
          </PersistQueryClientProvider>
        </SafeAreaProvider>
      )}
    </View>
  );
}
