import { MINUTE_MS } from '../../rules/time.js';
import { ApiError, api } from './client';
import { refreshQueries } from './cache';
import { useRead } from './hooks';

/** Often enough that new work, and a colleague's, shows without being asked for. */
export const LIVE = { refetchInterval: MINUTE_MS / 2 };

export const staffUrl = (kind, id) => `/staff/${kind}/${encodeURIComponent(id)}`;

export const useWaiting = () => useRead('/staff/waiting', LIVE);

export const useRecord = (kind, id, options) => useRead(staffUrl(kind, id), options);

async function readSellers(cursor) {
  const params = { status: 'accepted', cursor };
  const { items, nextCursor } = await api.get('/staff/seller-applications', { params });
  return nextCursor ? [...items, ...(await readSellers(nextCursor))] : items;
}

export const useSellers = () => useRead('/staff/sellers', { queryFn: () => readSellers() });

/** `name` is export or template. */
export const readCsv = (name) =>
  api.get(`/staff/products/${name}`, { responseType: 'arraybuffer', timeout: 0 });

const lastWholeLine = (lines) => JSON.parse(lines.split('\n').at(-2) ?? '{}');

/** The reply is lines of JSON: {percent} as the import goes, then its result or {error}. */
export async function importCsv(body, onPercent) {
  try {
    const outcome = await api.post('/staff/products/import', body, {
      params: { progress: true },
      responseType: 'text',
      timeout: 0,
      transformResponse: (text, _headers, status) =>
        status === 200 ? lastWholeLine(text) : parsedRefusal(text),
      onDownloadProgress({ event }) {
        const { status, responseText } = event.target;
        const { percent } = status === 200 ? lastWholeLine(responseText) : {};
        if (percent) onPercent(percent);
      },
    });
    if (outcome.created === undefined) throw new ApiError(outcome.error ?? { code: 'network' });
    return outcome;
  } finally {
    refreshQueries();
  }
}

// A proxy may refuse with a page of its own.
function parsedRefusal(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
