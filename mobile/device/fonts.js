import { loadAsync } from 'expo-font';

export const loadFonts = (files) => loadAsync(files);

/** A phone takes one family, and finds missing letters in its own fonts. */
export const fontStack = (family) => family;
