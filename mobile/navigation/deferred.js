import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from '../api/connection';
import { Failure, Loading, Screen } from '../components';
import { keepAppOffline } from '../device/offlineCopy';

const useChunk = create(() => ({ files: null, error: null }));

function loadChunk() {
  useChunk.setState({ error: null });
  import('./deferredFiles').then(
    (files) => {
      useChunk.setState({ files });
      keepAppOffline();
    },
    () => useChunk.setState({ error: { code: 'network' } }),
  );
}

/** Fetches the other screens once the first is up, so that they open at once, and offline. */
export function useDeferredFiles() {
  const { files } = useChunk();
  const online = useOnline();
  useEffect(() => {
    // Offline too, where the device may hold a copy; and again when the connection returns.
    if (!files) loadChunk();
  }, [files, online]);
  return files;
}

export function deferredScreen(name) {
  return function Deferred(props) {
    const { files, error } = useChunk();
    const Loaded = files?.screenNamed(name);
    if (Loaded) return <Loaded {...props} />;
    return <Screen>{error ? <Failure error={error} onRetry={loadChunk} /> : <Loading />}</Screen>;
  };
}
