import { QueryObserver } from '@tanstack/react-query';
import { UNLESS_READ, isOfThisRun, queryClient } from '../api/cache';
import { queryOf } from '../api/hooks';

export const POLL_MS = 15_000;

const handlers = new Set();

/** Hears the shop's messages by asking for them while the app is open and online. */
export const Notifier = {
  /** Starts listening, and returns the way to stop. What the first reply holds is not news. */
  register() {
    const inbox = new QueryObserver(queryClient, {
      ...queryOf('/notifications'),
      refetchInterval: POLL_MS,
      ...UNLESS_READ,
    });
    let heardUpTo = null;

    function hear(reply) {
      // A copy saved on the device says nothing of what came while the app was closed.
      if (!isOfThisRun(reply)) return;
      const { items } = reply.data;
      const news = items.filter(({ seq }) => heardUpTo !== null && seq > heardUpTo);
      heardUpTo = Math.max(heardUpTo ?? 0, ...items.map(({ seq }) => seq));
      for (const message of news.reverse()) handlers.forEach((handle) => handle(message));
    }

    hear(inbox.getCurrentResult());
    return inbox.subscribe(hear);
  },

  /** Calls `handler` with each new message, oldest first. Returns the way to stop. */
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
