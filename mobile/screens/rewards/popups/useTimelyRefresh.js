import { useEffect } from 'react';
import { DAY_MS } from '../../../../rules/time.js';
import { refreshQueries } from '../../../api/cache';
import { useShop } from '../../../api/session';
import { serverNow } from '../../../stores/clock';

const SOONEST_REFRESH_MS = 500;

/** `readAt` sets the timer again after each reply, by the server's clock as it is then known. */
function useRefreshAt(instant, readAt) {
  useEffect(() => {
    if (!instant) return;
    const leftMs = Math.max(SOONEST_REFRESH_MS, new Date(instant) - serverNow());
    // A timer of more than 24 days would overflow and fire at once.
    const timer = setTimeout(refreshQueries, Math.min(leftMs, DAY_MS));
    return () => clearTimeout(timer);
  }, [instant, readAt]);
}

/** Reads everything again when points clear, when terms start, and when others were published. */
export function useTimelyRefresh(standing, inbox) {
  const shop = useShop();
  useRefreshAt(standing.data?.nextClearsAt, standing.dataUpdatedAt);
  useRefreshAt(shop.data?.comingTerms[0]?.startsAt, shop.dataUpdatedAt);

  // The inbox is polled, and names the terms in force.
  const [shownId, inForceId] = [shop.data?.terms.id, inbox.data?.termsId];
  useEffect(() => {
    if (shownId && inForceId && shownId !== inForceId) refreshQueries();
  }, [shownId, inForceId]);
}
