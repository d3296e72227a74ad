export { default as Cart } from './CartScreen';
export { default as Checkout } from './CheckoutScreen';
export { default as Addresses } from './addresses/AddressesScreen';
export { default as Address } from './addresses/AddressScreen';
export { default as PayAgain } from './PayAgainScreen';
export { default as PaymentReturn, ChallengeOverlay as Overlay } from './PaymentReturnScreen';
