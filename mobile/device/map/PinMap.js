import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { OutlineMap } from './OutlineMap';
import { StreetMap } from './StreetMap';

/** Android's map crashes in a build that has no Google key. */
export const hasStreetMap = () =>
  Platform.OS === 'ios' || Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey);

/** Shows `pin` ({lat, lng} or null) and the chosen `emirate`; `onPin` hears where it is put. */
export const PinMap = (props) =>
  hasStreetMap() ? <StreetMap {...props} /> : <OutlineMap {...props} />;
