// Everything that uses Reanimated. As two chunks they would share it, and Expo loads shared code
// before Home.
export { PinField } from './checkout/addresses/PinField';
export { Promotion } from './rewards/popups/Promotion';
export { Welcome } from './rewards/popups/Welcome';
