import { useWaiting } from '../../../api/staff';

export const total = (counts = {}) => Object.values(counts).reduce((sum, count) => sum + count, 0);

/** How much waits on each tab that is a queue. */
export function useTabCounts() {
  const queues = Object.entries(useWaiting().data ?? {});
  return Object.fromEntries(queues.map(([tab, counts]) => [tab, total(counts)]));
}
