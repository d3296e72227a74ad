import { useEffect, useRef } from 'react';

/** A `scrollRef` for a ticket's screen, which keeps its newest message in view. */
export function useNewestMessage(ticket) {
  const scroller = useRef();
  const count = ticket?.messages.length;
  useEffect(() => {
    const timer = setTimeout(() => scroller.current?.scrollToEnd({ animated: false }));
    return () => clearTimeout(timer);
  }, [count]);
  return scroller;
}
