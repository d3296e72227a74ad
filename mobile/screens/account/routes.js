export default [
  { name: 'Account', path: 'account' },
  { name: 'Profile', path: 'account/profile' },
  { name: 'VerifyPhone', path: 'account/phone' },
  { name: 'DeleteAccount', path: 'account/delete' },
  { name: 'Inbox', path: 'inbox' },
];
