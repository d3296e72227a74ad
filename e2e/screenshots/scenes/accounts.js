import { askForCode, doing, press, scene, see, type } from '../steps.js';

const slide = (number) => doing(press('onboarding.slide', { number, total: 3 }));

const INVITED = { params: () => ({ ref: 'K7M2QX4A' }) };

export default [
  scene('intro', 'Intro'),
  scene('sign-in', 'SignIn'),
  scene('sign-in-code', 'SignInCode', undefined, { lostOnReload: true, act: askForCode }),
  scene('account', 'Account', 'guard'),
  scene('account-phoneless', 'Account', 'phoneless'),
  scene('profile', 'Profile', 'guard'),
  scene('verify-phone', 'VerifyPhone', 'phoneless'),
  scene('sign-in-and-devices', 'SignInAndDevices', 'guard'),
  scene('change-phone', 'ChangePhone', 'guard'),
  scene('delete-account', 'DeleteAccount', 'queen'),
  scene('intro-invited', 'Intro', undefined, INVITED),
  scene('sign-in-invited', 'SignIn', undefined, INVITED),
  scene('guest-account', 'Account'),
  scene('intro-earn', 'Intro', undefined, slide(2)),
  scene('intro-climb', 'Intro', undefined, slide(3)),
  scene(
    'sign-in-refused',
    'SignIn',
    undefined,
    doing('onboarding.signIn.use.email', 'onboarding.referral.ask', 'onboarding.signIn.send'),
  ),
  scene(
    'sign-in-code-refused',
    'SignInCode',
    undefined,
    doing(askForCode, type('onboarding.code.label', '000000'), see('errors.wrong_code')),
  ),
];
