import { serverAddress } from '../device/serverAddress';

// Web addresses, which open in a browser, or in the app on a phone that has it.
const linkTo = (path, referralCode) =>
  `${serverAddress}/app/${path}${referralCode ? `?ref=${referralCode}` : ''}`;

export const referralLink = (referralCode) => linkTo('', referralCode);

export const productLink = (id, referralCode) => linkTo(`products/${id}`, referralCode);
