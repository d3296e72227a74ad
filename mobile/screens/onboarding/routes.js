import IntroScreen from './IntroScreen';

export default [
  { name: 'Intro', path: 'start', guest: true, component: IntroScreen },
  { name: 'SignIn', path: 'sign-in', guest: true },
  { name: 'SignInCode', path: 'sign-in/code', guest: true },
];
