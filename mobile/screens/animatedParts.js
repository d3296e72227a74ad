// Everything that uses Reanimated. As two chunks they would share it, and Expo loads shared code
// before Home.
export { PinField } from './checkout/addresses/PinField';
export { Promotion } from './rewards/news/Promotion';
export { Welcome } from './rewards/news/Welcome';
