/** The terms that every shop starts with, for tests. The product reads them from the database. */
export const FIRST_TERMS = {
  tiers: {
    scout: { fromPoints: 0, multiplier: 1, clearingDays: 14, freeDeliveryFromAed: '100.00' },
    guard: { fromPoints: 5_000, multiplier: 1.5, clearingDays: 7, freeDeliveryFromAed: '50.00' },
    queen: { fromPoints: 25_000, multiplier: 2, clearingDays: 3, freeDeliveryFromAed: '0.00' },
  },
  bonuses: {
    signup: 5_000,
    install: 100,
    phone: 200,
    follow: 100,
    profile: 300,
    referral: 500,
    review: 50,
  },
  welcomeDiscount: { percent: 25, capAed: '100.00' },
  milestones: [],
  milestoneMinimumAed: '50.00',
};
