/** Lowest first. What each needs and gives is in the terms. */
export const TIER_NAMES = ['scout', 'guard', 'queen'];
export const STARTING_TIER = TIER_NAMES[0];

export const canWithdraw = (tier) => tier === 'queen';

export const tierAfter = (tier) => TIER_NAMES[TIER_NAMES.indexOf(tier) + 1] ?? null;

export const outranks = (tier, other) => TIER_NAMES.indexOf(tier) > TIER_NAMES.indexOf(other);
