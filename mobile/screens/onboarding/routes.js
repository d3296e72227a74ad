import IntroScreen from './IntroScreen';

export default [
  { name: 'Intro', path: 'start', signedOut: true, component: IntroScreen },
  { name: 'SignIn', path: 'sign-in', signedOut: true },
  { name: 'SignInCode', path: 'sign-in/code', signedOut: true },
];
