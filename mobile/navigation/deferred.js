import { useEffect } from 'react';
import { Failure, Loading, Screen } from '../components';
import { keepAppOffline } from '../device/offlineCopy';
import { onDemand } from '../hooks/onDemand';

const useShopperScreens = onDemand(() => import('./shopperScreens'));
const useStaffScreens = onDemand(() => import('./staffScreens'));

const exportsEnding = (files, ending) =>
  files
    .keys()
    .filter((file) => file.endsWith(ending))
    .map((file) => files(file).default);

/** Fetches the shopper's screens once the first is up, so that they open at once, and offline. */
export function useOverlays(signedIn) {
  const { code } = useShopperScreens();
  useEffect(() => {
    if (code) keepAppOffline();
  }, [code]);
  return code && signedIn ? exportsEnding(code.files, 'Overlay.js') : [];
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
