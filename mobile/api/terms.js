import { useRead } from './hooks';
import { useShop } from './session';

/**
 * The programme's terms in force, or undefined until the shop has first been read. Every figure of
 * the terms that the app shows comes from here.
 */
export const useTerms = () => useShop().data?.terms;

/** The terms that an order or an entry keeps. Terms that have started never change. */
export function useTermsById(id) {
  const current = useTerms();
  const isOlder = Boolean(id && current) && current.id !== id;
  const older = useRead(`/terms/${id}`, { enabled: isOlder, staleTime: Infinity });
  return isOlder ? older.data : current;
}
