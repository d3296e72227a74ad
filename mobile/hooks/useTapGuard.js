import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { useOnScreen } from './useOnScreen';

/** Longer than a double tap, and shorter than reading a question. */
const GUARD_MS = 600;
const DOUBLE_TAP_MS = 500;
const SAME_SPOT = 24;

const useHolds = create(() => ({ count: 0 }));

const countHold = (step) => useHolds.setState(({ count }) => ({ count: count + step }));

/** Makes every committing button ignore taps for a moment, as when the layout has just moved. */
export function holdTaps(ms = GUARD_MS) {
  countHold(1);
  setTimeout(() => countHold(-1), ms);
}

let lastCommit = null;

export function noteCommittingTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  lastCommit = { pageX, pageY, at: Date.now() };
  holdTaps();
}

/** The second half of a double tap on a committing button, which lands on whatever took its place. */
export function isSecondTap(event) {
  if (!lastCommit || Date.now() - lastCommit.at > DOUBLE_TAP_MS) return false;
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return Math.hypot(pageX - lastCommit.pageX, pageY - lastCommit.pageY) < SAME_SPOT;
}

/** Whether a button has been in view with this `meaning` for long enough to be tapped on purpose. */
export function useTapGuard(meaning) {
  const shown = useOnScreen() && JSON.stringify(meaning);
  const isHeld = useHolds(({ count }) => count > 0);
  const [steady, setSteady] = useState(null);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setSteady(shown), GUARD_MS);
    return () => {
      clearTimeout(timer);
      setSteady(null);
    };
  }, [shown]);
  return steady === shown && !isHeld;
}
