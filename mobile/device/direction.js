import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const RELOADED_FOR = 'reloaded-for-direction';

/** A phone swaps left and right by itself in a right-to-left layout. */
export const TEXT_ALIGN = { start: 'left', center: 'center', end: 'right' };

/** Inputs are the exception: their left and right stay where they are. */
export const inputAlign = (direction) => (direction === 'rtl' ? 'right' : 'left');

/** A phone ignores `dir`, and Expo Go ignores forceRTL. This style is heeded by both. */
export const directionStyle = (direction) => (direction === 'auto' ? null : { direction });

/** A phone changes direction only on a reload. One that did not help is not repeated. */
export async function applyDirection(direction) {
  const rtl = direction === 'rtl';
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  if (I18nManager.isRTL === rtl) return AsyncStorage.removeItem(RELOADED_FOR);
  if ((await AsyncStorage.getItem(RELOADED_FOR)) === direction) return;
  await AsyncStorage.setItem(RELOADED_FOR, direction);
  await reloadAppAsync('The layout direction changed');
}
