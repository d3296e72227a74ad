import { useWaiting } from '../../../api/staff';

/** The console's tabs in order, each with its icon. */
export const TABS = {
  overview: 'speedometer-outline',
  orders: 'receipt-outline',
  returns: 'arrow-undo-outline',
  withdrawals: 'cash-outline',
  tickets: 'chatbubbles-outline',
  applications: 'storefront-outline',
  cards: 'card-outline',
  shoppers: 'people-outline',
  campaigns: 'flash-outline',
  products: 'cube-outline',
  categories: 'grid-outline',
  csv: 'swap-vertical-outline',
  settings: 'settings-outline',
  log: 'document-text-outline',
};

export const total = (counts = {}) => Object.values(counts).reduce((sum, count) => sum + count, 0);

/** How much waits on each tab that is a queue. */
export function useTabCounts() {
  const queues = Object.entries(useWaiting().data ?? {});
  return Object.fromEntries(queues.map(([tab, counts]) => [tab, total(counts)]));
}
