export const isLaunchOpen = ({ launchPeriodEndsAt }, now) =>
  launchPeriodEndsAt != null && new Date(now) < new Date(launchPeriodEndsAt);

/** The bonuses that a new account gets at once, in the order in which they are posted. */
export const welcomeBonuses = ({ inLaunch, byPhone = true }) =>
  [inLaunch && 'signup', 'install', byPhone && 'phone'].filter(Boolean);

/** What those bonuses come to under `terms`. */
export const welcomePoints = (terms, signUp) =>
  welcomeBonuses(signUp).reduce((total, type) => total + terms.bonuses[type], 0);
