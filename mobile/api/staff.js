import { MINUTE_MS } from '../../rules/time.js';
import { api } from './client';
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
