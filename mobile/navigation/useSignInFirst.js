import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSignedIn } from '../stores/session';
import { openScreen } from './open';

/** Gives `action`, which for a guest opens sign-in and runs only if they come back signed in. */
export function useSignInFirst(action) {
  const signedIn = useSignedIn();
  const inView = useIsFocused();
  const waitingArguments = useRef(null);

  const carryOn = useEffectEvent(() => {
    if (signedIn && waitingArguments.current) action(...waitingArguments.current);
    waitingArguments.current = null;
  });

  useEffect(() => {
    if (inView) carryOn();
  }, [inView]);

  return (...args) => {
    if (signedIn) return action(...args);
    waitingArguments.current = args;
    openScreen('SignIn');
  };
}
