import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { DAY_MS } from '../../rules/time.js';
import { useSession } from '../stores/session';

const KEPT_FOR_MS = 14 * DAY_MS;
// Android reads at most 2 MB under one key.
const MAX_SAVED_QUERIES = 80;

let restoredAt = 0;
let isReadAhead = false;

/** Whether an answer came from the server since the app started, and not from the device. */
export const isOfThisRun = ({ dataUpdatedAt }) => dataUpdatedAt > restoredAt;

const isUnread = ({ state }) => state.isInvalidated || !isOfThisRun(state);

/** For a reader that comes late, such as an overlay: what a screen has just read will do. */
export const UNLESS_READ = { refetchOnMount: isUnread };

/** While this is true, the first screen takes what was read ahead of it, and does not ask again. */
export function markReadAhead(isSo) {
  isReadAhead = isSo;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEPT_FOR_MS,
      refetchOnMount: (query) => !isReadAhead || isUnread(query),
      retry: (failures, error) => failures < 1 && error.code === 'network',
    },
    // Money fails fast: a write is never queued to be sent later.
    mutations: { networkMode: 'always' },
  },
});

const firstPage = (data) =>
  data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** The newest answers, each as it last succeeded. */
function serialize({ clientState, ...saved }) {
  const queries = [...clientState.queries]
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .slice(0, MAX_SAVED_QUERIES)
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, data: firstPage(state.data), status: 'success', error: null },
    }));
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'answers', serialize });

const saving = {
  queryClient,
  persister,
  maxAge: KEPT_FOR_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ queryKey: [path], state }) =>
      state.data !== undefined && !path.startsWith('/staff'),
  },
};

/** Fills the cache from the device. The library drops a copy that it cannot read. */
export function restoreQueryCache() {
  restoredAt = Date.now();
  return persistQueryClientRestore(saving).catch(() => {});
}

/** Copies each change to the device, and returns the way to stop. */
export const persistQueryCache = () => persistQueryClientSubscribe(saving);

/** Reads again what is on screen, and everything else when it is next shown. */
export const refreshQueries = () => queryClient.invalidateQueries();

/** Returns to Onboarding, leaving nothing of the shopper on the device. */
export function forgetShopper() {
  useSession.setState({ token: null, wasRefused: false });
  queryClient.clear();
  return persister.removeClient();
}
