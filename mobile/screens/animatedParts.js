// Everything that uses Reanimated. As two chunks, they would put it in the code that all share.
export { PinField } from './checkout/addresses/PinField';
export { Promotion } from './rewards/news/Promotion';
export { Welcome } from './rewards/news/Welcome';
