import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Failure, Loading, Screen } from '../components';
import { keepAppOffline } from '../device/offlineCopy';
import { onDemand } from '../hooks/onDemand';

const PAUSE_MS = 200;

const useScreens = onDemand(() => import('./screens'));

/** True from the first pause in the requests, by when the first screen has been drawn. */
function useHasPaused() {
  const [paused, setPaused] = useState(false);
  const waiting = useIsFetching({ predicate: () => !paused }) > 0;
  useEffect(() => {
    if (waiting) return;
    const timer = setTimeout(() => setPaused(true), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [waiting]);
  return paused;
}

/** Also fetches the other screens once the first is up, so that they open at once, and offline. */
export function Overlays({ signedIn }) {
  const { code } = useScreens(useHasPaused());
  useEffect(() => {
    if (code) keepAppOffline();
  }, [code]);
  if (!code || !signedIn) return null;
  return code.overlays().map((Overlay, index) => <Overlay key={index} />);
}

export function DeferredScreen(props) {
  const { code, error, retry } = useScreens();
  if (!code)
    return <Screen>{error ? <Failure error={error} onRetry={retry} /> : <Loading />}</Screen>;
  const Loaded = code.screenNamed(props.route.name);
  return <Loaded {...props} />;
}
