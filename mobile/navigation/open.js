import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** The bottom bar, in order, with each tab's icon. */
export const TAB_ICONS = {
  Home: 'home',
  Categories: 'grid',
  Rewards: 'sparkles',
  Cart: 'bag-handle',
  Account: 'person',
};

/** Opens any screen or tab by name, from anywhere. */
export function openScreen(name, params) {
  if (name in TAB_ICONS) navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
  else navigationRef.navigate(name, params);
}
