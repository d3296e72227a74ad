import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { MINUTE_MS } from '../../rules/time.js';
import { api } from './client';

/** For a report that adds up the whole shop. */
export const SLOW_CHANGING = { staleTime: 5 * MINUTE_MS };

/**
 * The replay of `changes` to `terms`, with its `percent` while a large shop works on it. The server
 * works only while it is asked, so leaving the screen or changing the draft stops it.
 */
export function useReplay(terms, changes, { enabled = true } = {}) {
  const [percent, setPercent] = useState(0);
  async function queryFn({ signal }) {
    setPercent(0);
    for (;;) {
      const reply = await api.post('/staff/terms/replay', changes, { signal, timeout: MINUTE_MS });
      if (reply.draft) return reply;
      setPercent(reply.percent);
    }
  }
  const query = useQuery({
    queryKey: ['/staff/terms/replay', terms.id, changes],
    queryFn,
    enabled,
    placeholderData: keepPreviousData,
    // A write elsewhere in the console is no reason to live the whole history again.
    staleTime: 'static',
    gcTime: MINUTE_MS,
  });
  return { query, percent };
}
