import { StyleSheet, useColorScheme } from 'react-native';
import { palettes } from './colors';

export { gradients, toneColors } from './colors';
export { fontFiles, typeStyle } from './type';

export const space = { xs: 4, sm: 8, gap: 12, page: 16, lg: 24, xl: 32 };
export const radius = { sm: 8, md: 12, lg: 20, sheet: 26, pill: 999 };
export const size = { target: 44, control: 52, column: 520, wide: 1200 };
export const shadow = {
  card: { boxShadow: '0 2px 12px rgba(92, 0, 153, 0.07)' },
  raised: { boxShadow: '0 6px 18px rgba(123, 0, 204, 0.3)' },
};

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = () => palettes[useScheme()];

/** Turns `(colors) => styles` into a hook that gives the sheet for the system's scheme. */
export function themedStyles(define) {
  const sheets = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(define(palettes[scheme])));
  };
}
