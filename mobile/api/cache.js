import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import app from '../../app.json';
import { DAY_MS } from '../../rules/time.js';
import { dropDrafts, useDrafts } from '../stores/drafts';
import { useSession } from '../stores/session';
import { forgetWrites, isOpen, restoreWrites, setWrite, useWrites } from '../stores/writes';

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

/** Queries of one kind differ only in their ids and values, as all searches or all products do. */
const kindOf = ([path, params = {}, paged]) =>
  [path.replace(/[^/]*\d[^/]*/g, ''), ...Object.keys(params).sort(), paged].join();

/** The newest query of each kind, then the second newest, and so on: no kind crowds out another. */
function byWorth(queries) {
  const counts = {};
  return [...queries]
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .map((query) => {
      const kind = kindOf(query.queryKey);
      counts[kind] = (counts[kind] ?? 0) + 1;
      return { query, place: counts[kind] };
    })
    .sort((one, other) => one.place - other.place)
    .map(({ query }) => query);
}

/** Saves each query as it last succeeded. */
function serialize({ clientState, ...saved }) {
  const queries = byWorth(clientState.queries)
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
  // Another version's screens may expect replies of another shape.
  buster: app.expo.version,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ queryKey: [path], state }) =>
      state.data !== undefined && !path.startsWith('/staff'),
  },
};

/** Reads the cache, drafts and open writes from the device. What cannot be read is left out. */
export function restoreQueryCache() {
  restoredAt = Date.now();
  return Promise.allSettled([
    persistQueryClientRestore(saving),
    useDrafts.persist.rehydrate(),
    restoreWrites(),
  ]);
}

/** Copies each change to the device, and returns the way to stop. */
export const persistQueryCache = () => persistQueryClientSubscribe(saving);

/** Reads again what is on screen, and everything else when it is next shown. */
export const refreshQueries = () => queryClient.invalidateQueries();

/**
 * Returns to Onboarding, leaving nothing of the shopper saved on the device. A write with no known
 * result keeps a notice, in memory only.
 */
export function forgetShopper() {
  const open = Object.values(useWrites.getState()).filter(isOpen);
  useSession.setState({ token: null, wasRefused: false });
  queryClient.clear();
  const forgetting = Promise.all([persister.removeClient(), dropDrafts(), forgetWrites()]);
  for (const write of open)
    setWrite({ ...write, outcome: 'abandoned', isRestored: false, isSignedOut: true });
  return forgetting;
}
