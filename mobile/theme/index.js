import { Appearance, Dimensions, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { palettes } from './colors';

export { gradients, toneColors } from './colors';
export { typeStyle } from './type';

export const space = { xs: 4, sm: 8, gap: 12, page: 16, lg: 24, xl: 32 };
export const radius = { sm: 8, md: 12, lg: 20, sheet: 26, pill: 999 };
export const size = { target: 44, control: 52, column: 520, wide: 1200 };
export const shadow = {
  card: { boxShadow: '0 2px 12px rgba(92, 0, 153, 0.07)' },
  raised: { boxShadow: '0 6px 18px rgba(123, 0, 204, 0.3)' },
};

const LARGE_TEXT_FROM = 1.4;

const systemLook = () => ({
  scheme: Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  largeText: Dimensions.get('window').fontScale >= LARGE_TEXT_FROM,
});

// One pair of listeners for the app. React Native's own hooks add one for each Text.
const useSystemLook = create(systemLook);
const follow = () => useSystemLook.setState(systemLook());
Appearance.addChangeListener(follow);
Dimensions.addEventListener('change', follow);

export const useScheme = () => useSystemLook(({ scheme }) => scheme);

/** Whether the phone's text is set so large that what stood side by side must stack. */
export const useLargeText = () => useSystemLook(({ largeText }) => largeText);

export const useColors = () => palettes[useScheme()];

/** Turns `(colors) => styles` into a hook that gives the sheet for the system's scheme. */
export function themedStyles(define) {
  const sheets = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(define(palettes[scheme])));
  };
}
