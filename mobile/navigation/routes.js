import { deferredScreen } from './deferred';
import { TAB_ICONS } from './open';

const lists = require.context('../screens', true, /^\.\/\w+\/routes\.js$/);

/**
 * Each area lists {name, path} in its routes.js. The screen is the default export of
 * <name>Screen.js in that area, loaded on demand, unless the route brings its `component`.
 */
const routes = lists
  .keys()
  .flatMap((file) => lists(file).default)
  .map((route) => ({ ...route, component: route.component ?? deferredScreen(route) }));

export const tabRoutes = Object.keys(TAB_ICONS).map((tab) =>
  routes.find(({ name }) => name === tab),
);
export const onboardingRoutes = routes.filter(({ signedOut }) => signedOut);
export const stackRoutes = routes.filter(({ name, signedOut }) => !signedOut && !TAB_ICONS[name]);

const paths = (list) =>
  Object.fromEntries(list.map(({ name, path, parse }) => [name, { path, parse }]));

const SIGNED_IN = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: paths(tabRoutes) }, ...paths(stackRoutes) },
};
const SIGNED_OUT = { initialRouteName: onboardingRoutes[0].name, screens: paths(onboardingRoutes) };

export const linking = (signedIn) => ({
  prefixes: ['cashback://'],
  config: { path: 'app', ...(signedIn ? SIGNED_IN : SIGNED_OUT) },
});
