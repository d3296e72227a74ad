// A `prefix` such as /staff/shoppers/:id reads the same figures for staff.
import { STARTING_TIER } from '../../rules/tiers.js';
import { useSignedIn } from '../stores/session';
import { itemsOf, usePaged, useRead, useWrite } from './hooks';

/** A guest has no standing, and the query stays without data. */
export const useStanding = (prefix = '', options) =>
  useRead(`${prefix}/rewards`, { enabled: useSignedIn(), ...options });

/** For parts that appear once their screen has loaded, such as each card of a list: no new request. */
export const useKnownStanding = (prefix = '') => useStanding(prefix, { refetchOnMount: false });

export const useOutlook = (prefix = '') => useRead(`${prefix}/rewards/outlook`);

export const useWayUp = (options) => useRead('/rewards/way-up', options);

export const useGains = () => useRead('/rewards/gains');

export const useBuyAgain = () => useRead('/rewards/buy-again', { select: itemsOf });

export const useTierChanges = (prefix = '') =>
  usePaged(`${prefix}/rewards/tier-changes`, { enabled: useSignedIn() });

export const useEntries = (filters, prefix = '') =>
  usePaged(`${prefix}/points`, { params: filters });

export const useEntry = (id, prefix = '') => useRead(`${prefix}/points/${encodeURIComponent(id)}`);

export const useMarkSeen = () =>
  useWrite((tier) => ({ url: '/rewards/seen', data: { tier } }), { repeatable: true });

export const useFollow = () => useWrite(() => ({ url: '/rewards/follow', data: {} }));

export const useFriends = () => usePaged('/referrals');

export const useEnterReferral = () => useWrite((data) => ({ url: '/me/referral', data }));

/** The tier whose figures to show: the shopper's, or for a guest the one that everyone starts at. */
export function useShownTier() {
  const tier = useKnownStanding().data?.tier;
  return useSignedIn() ? tier : STARTING_TIER;
}
