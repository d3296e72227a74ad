export { default as Account } from './AccountScreen';
export { default as Profile } from './ProfileScreen';
export { default as VerifyPhone } from './VerifyPhoneScreen';
export { default as DeleteAccount } from './DeleteAccountScreen';
export { default as Inbox } from './inbox/InboxScreen';
export { default as Overlay } from './inbox/NotifierOverlay';
