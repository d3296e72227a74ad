import account from '../screens/account/routes';
import catalogue from '../screens/catalogue/routes';
import checkout from '../screens/checkout/routes';
import onboarding from '../screens/onboarding/routes';
import orders from '../screens/orders/routes';
import rewards from '../screens/rewards/routes';
import staff from '../screens/staff/routes';
import support from '../screens/support/routes';
import wallet from '../screens/wallet/routes';
import { TAB_ICONS } from './open';

/**
 * A route is {name, path}, and its area's screens.js exports the screen under that name, unless
 * the route brings its `component`. A `guest` route needs no account.
 */
const routes = [account, catalogue, checkout, orders, rewards, staff, support, wallet].flat();

export const onboardingRoutes = onboarding;
export const stackRoutes = routes.filter(({ name }) => !TAB_ICONS[name]);
export const tabRoutes = Object.keys(TAB_ICONS).map((tab) =>
  routes.find(({ name }) => name === tab),
);
