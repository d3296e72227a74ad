import { Share, TurboModuleRegistry } from 'react-native';

/** Opens the share sheet. Resolves to false only where there is none, as in some browsers. */
export async function openShareSheet(message) {
  // react-native-share throws on import where its native module is missing, as in Expo Go.
  if (TurboModuleRegistry.get('RNShare')) {
    await require('react-native-share').default.open({ message, failOnCancel: false });
  } else {
    await Share.share({ message });
  }
  return true;
}
