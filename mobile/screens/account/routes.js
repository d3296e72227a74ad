export default [
  { name: 'Account', path: 'account', guest: true },
  { name: 'Profile', path: 'account/profile' },
  { name: 'VerifyPhone', path: 'account/phone' },
  { name: 'SignInAndDevices', path: 'account/sign-in' },
  { name: 'ChangePhone', path: 'account/new-phone' },
  { name: 'DeleteAccount', path: 'account/delete' },
  { name: 'Inbox', path: 'inbox' },
];
