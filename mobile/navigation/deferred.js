import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Failure, Loading, Screen } from '../components';
import { keepAppOffline } from '../device/offlineCopy';
import { onDemand } from '../hooks/onDemand';

const PAUSE_MS = 200;

const useShopperScreens = onDemand(() => import('./shopperScreens'));
const useStaffScreens = onDemand(() => import('./staffScreens'));

const exportsEnding = (files, ending) =>
  files
    .keys()
    .filter((file) => file.endsWith(ending))
    .map((file) => files(file).default);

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

/** Fetches the shopper's screens once the first is up, so that they open at once, and offline. */
export function Overlays({ signedIn }) {
  const { code } = useShopperScreens(useHasPaused());
  useEffect(() => {
    if (code) keepAppOffline();
  }, [code]);
  if (!code || !signedIn) return null;
  return exportsEnding(code.files, 'Overlay.js').map((Overlay, index) => <Overlay key={index} />);
}

export function deferredScreen({ name, path }) {
  const useScreens = path.startsWith('staff/') ? useStaffScreens : useShopperScreens;
  return function Deferred(props) {
    const { code, error, retry } = useScreens();
    const [Loaded] = code ? exportsEnding(code.files, `/${name}Screen.js`) : [];
    if (Loaded) return <Loaded {...props} />;
    return <Screen>{error ? <Failure error={error} onRetry={retry} /> : <Loading />}</Screen>;
  };
}
