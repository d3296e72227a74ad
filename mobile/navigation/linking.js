import { getStateFromPath } from '@react-navigation/native';
import { compact } from '../../rules/typed.js';
import { serverAddress } from '../device/serverAddress';
import { useArrival } from '../stores/arrival';
import { useSession } from '../stores/session';
import { onboardingRoutes, stackRoutes, tabRoutes } from './routes';

const paths = (routes) =>
  Object.fromEntries(routes.map(({ name, path, parse }) => [name, { path, parse }]));

const APP_SCREENS = { Tabs: { screens: paths(tabRoutes) }, ...paths(stackRoutes) };
const ONBOARDING = { path: 'app', initialRouteName: 'Intro', screens: paths(onboardingRoutes) };
const APP = { path: 'app', initialRouteName: 'Tabs', screens: APP_SCREENS };

/** Keeps a link's `ref` for the sign-up, and gives the rest of its path. */
function takeReferralCode(link) {
  const [path, search] = link.split('?');
  const query = new URLSearchParams(search);
  if (query.get('ref')) useArrival.setState({ referralCode: compact(query.get('ref')) });
  query.delete('ref');
  return String(query) ? `${path}?${query}` : path;
}

const isHome = (state) => state?.routes.at(-1).state?.routes.at(-1).name === 'Home';

/** A link to Home opens Onboarding for a newcomer. Any other link opens its own screen. */
function stateOf(link) {
  const path = takeReferralCode(link);
  const state = getStateFromPath(path, APP);
  if (useSession.getState().token) return state;
  if (isHome(state) && !useArrival.getState().isBrowsing) return undefined;
  return state ?? getStateFromPath(path, ONBOARDING);
}

export const linking = {
  prefixes: ['cashback://', serverAddress],
  config: { ...APP, screens: { ...APP_SCREENS, ...ONBOARDING.screens } },
  getStateFromPath: stateOf,
};
