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

// The tap's own time, since a busy phone handles a second tap long after it was made.
const tapOf = (event) => ({
  x: event?.nativeEvent?.pageX,
  y: event?.nativeEvent?.pageY,
  at: event?.timeStamp,
});

export function noteCommittingTap(event) {
  lastCommit = tapOf(event);
  holdTaps();
}

/** The second half of a double tap on a committing button, which lands on whatever took its place. */
export function isSecondTap(event) {
  if (!lastCommit) return false;
  const { x, y, at } = tapOf(event);
  return (
    at - lastCommit.at <= DOUBLE_TAP_MS &&
    Math.hypot(x - lastCommit.x, y - lastCommit.y) < SAME_SPOT
  );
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
