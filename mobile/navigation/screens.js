// Every screen but Home and the first of Onboarding. The web build makes this one script, fetched
// after the start. Split further, it would share code, which Expo then loads before Home.
import './zodSetup';
import * as account from '../screens/account/screens';
import * as catalogue from '../screens/catalogue/screens';
import * as checkout from '../screens/checkout/screens';
import * as onboarding from '../screens/onboarding/screens';
import * as orders from '../screens/orders/screens';
import * as rewards from '../screens/rewards/screens';
import * as staff from '../screens/staff/screens';
import * as support from '../screens/support/screens';
import * as wallet from '../screens/wallet/screens';

const AREAS = [catalogue, rewards, checkout, account, onboarding, orders, wallet, support, staff];

export const screenNamed = (name) => AREAS.find((area) => name in area)?.[name];

/** What stays mounted over the screens while someone is signed in. */
export const overlays = () => AREAS.flatMap(({ Overlay }) => Overlay ?? []);
