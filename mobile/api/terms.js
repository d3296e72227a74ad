import { useRead } from './hooks';

/**
 * The programme's terms in force, or undefined until the shop has first been read. Every figure of
 * the terms that the app shows comes from here. Home and `useTimelyRefresh` keep them current, so
 * a part that appears late makes no request of its own.
 */
export const useTerms = () => useRead('/shop', { refetchOnMount: false }).data?.terms;

/** The terms that an order or an entry keeps. Terms that have started never change. */
export function useTermsById(id) {
  const current = useTerms();
  const isOlder = Boolean(id && current) && current.id !== id;
  const older = useRead(`/terms/${id}`, { enabled: isOlder, staleTime: Infinity });
  return isOlder ? older.data : current;
}
