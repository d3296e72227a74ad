export { default as Account } from './AccountScreen';
export { default as Profile } from './ProfileScreen';
export { default as VerifyPhone } from './sign-in/VerifyPhoneScreen';
export { default as SignInAndDevices } from './sign-in/SignInAndDevicesScreen';
export { default as ChangePhone } from './sign-in/ChangePhoneScreen';
export { default as DeleteAccount } from './DeleteAccountScreen';
export { default as Inbox } from './inbox/InboxScreen';
export { default as Overlay } from './inbox/NotifierOverlay';
