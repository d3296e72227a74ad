import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider, noop } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistQueryCache, queryClient } from './api/cache';
import { watchConnection } from './api/connection';
import { ConfirmHost, ToastHost } from './components';
import { StartFailure } from './components/StartFailure';
import { directionStyle } from './device/direction';
import { renewOfflineCopy } from './device/updates';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { Navigation } from './navigation/Navigation';
import { prepare } from './prepare';
import { useLanguage } from './stores/language';
import { useColors } from './theme';

export function App() {
  const [preparing, setPreparing] = useState(prepare);
  const [stage, setStage] = useState('preparing');
  const { direction } = useLanguage();
  const colors = useColors();

  useEffect(() => {
    watchConnection();
    renewOfflineCopy();
    // Nothing waits for the icons, and each asks again if this fails.
    Ionicons.loadFont().catch(noop);
  }, []);

  useEffect(() => {
    preparing.then(
      () => setStage('ready'),
      () => setStage('failed'),
    );
  }, [preparing]);

  useEffect(() => (stage === 'ready' ? persistQueryCache() : undefined), [stage]);

  function retry() {
    setStage('preparing');
    setPreparing(prepare());
  }

  return (
    <View
      dir={direction}
      style={[{ flex: 1, backgroundColor: colors.page }, directionStyle(direction)]}
    >
      <SafeAreaProvider>
        {stage === 'failed' && <StartFailure onRetry={retry} />}
        {stage === 'ready' && (
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary fallback={StartFailure}>
              <Navigation />
              <ToastHost />
              <ConfirmHost />
            </ErrorBoundary>
          </QueryClientProvider>
        )}
      </SafeAreaProvider>
    </View>
  );
}
