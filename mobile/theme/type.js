import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { LeagueSpartan_700Bold } from '@expo-google-fonts/league-spartan/700Bold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { StyleSheet } from 'react-native';
import { fontStack } from '../device/fonts';

export const fontFiles = {
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  LeagueSpartan_700Bold,
  Poppins_400Regular,
  Poppins_600SemiBold,
};

const FAMILIES = {
  en: {
    regular: 'Poppins_400Regular',
    bold: 'Poppins_600SemiBold',
    display: 'LeagueSpartan_700Bold',
  },
  ar: {
    regular: 'IBMPlexSansArabic_400Regular',
    bold: 'IBMPlexSansArabic_600SemiBold',
    display: 'IBMPlexSansArabic_600SemiBold',
  },
};

export const familiesOf = (language) => Object.values(FAMILIES[language]);

// Size, weight, and line height in English and in Arabic, whose letters need more room.
const VARIANTS = {
  figure: [36, 'display', { en: 42, ar: 50 }],
  title: [24, 'display', { en: 29, ar: 42 }],
  heading: [19, 'display', { en: 24, ar: 34 }],
  large: [16, 'regular', { en: 24, ar: 26 }],
  body: [14, 'regular', { en: 21, ar: 23 }],
  caption: [12, 'regular', { en: 18, ar: 19 }],
};

// On the web, a registered style is worked out once and an inline one at every drawing.
const registered = {};

export function typeStyle(language, variant, bold) {
  const [fontSize, usualWeight, lineHeights] = VARIANTS[variant];
  const weight = bold && usualWeight === 'regular' ? 'bold' : usualWeight;
  return (registered[`${language} ${variant} ${weight}`] ??= StyleSheet.create({
    text: {
      fontSize,
      lineHeight: lineHeights[language],
      fontFamily: fontStack(FAMILIES[language][weight], FAMILIES.ar[weight]),
    },
  }).text);
}
