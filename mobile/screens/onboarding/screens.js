export { default as SignIn } from './SignInScreen';
export { default as SignInCode } from './SignInCodeScreen';
