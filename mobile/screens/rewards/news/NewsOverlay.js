import { useEffect, useState } from 'react';
import { UNLESS_READ, isOfThisRun, refreshQueries } from '../../../api/cache';
import { useMarkSeen, useStanding } from '../../../api/rewards';
import { onDemand } from '../../../hooks/onDemand';
import { serverNow } from '../../../stores/clock';
import { Drop } from './Drop';

const SOONEST_REFRESH_MS = 500;

/** Reads everything again at the instant that points clear, by the server's clock. */
function useRefreshOnClearing({ data, dataUpdatedAt }) {
  const nextClearsAt = data?.nextClearsAt;
  useEffect(() => {
    if (!nextClearsAt) return;
    const leftMs = new Date(nextClearsAt) - serverNow();
    const timer = setTimeout(refreshQueries, Math.max(SOONEST_REFRESH_MS, leftMs));
    return () => clearTimeout(timer);
  }, [nextClearsAt, dataUpdatedAt]);
}

// Reanimated is fetched only by a shopper with something to celebrate.
const useCelebrations = onDemand(() => import('../../animatedParts'));

/** Shows the Welcome, a promotion or a drop, once each, over whatever screen is open. */
export default function NewsOverlay() {
  const query = useStanding('', UNLESS_READ);
  const markSeen = useMarkSeen();
  const [closedId, setClosedId] = useState(null);
  useRefreshOnClearing(query);

  // News saved on this device may have been seen since, here or on another.
  const news = isOfThisRun(query) && query.data.news;
  const { code } = useCelebrations(Boolean(news) && news.kind !== 'drop');
  if (!news || news.change.id === closedId) return null;

  function close() {
    setClosedId(news.change.id);
    markSeen.mutate(query.data.tier);
  }

  const News = { welcome: code?.Welcome, rise: code?.Promotion, drop: Drop }[news.kind];
  return News ? <News standing={query.data} onClose={close} /> : null;
}
