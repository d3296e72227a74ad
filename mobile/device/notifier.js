import { QueryObserver } from '@tanstack/react-query';
import { queryClient } from '../api/cache';
import { api } from '../api/client';

export const POLL_MS = 15_000;
const PATH = '/notifications';

const handlers = new Set();

/** Hears the shop's messages by asking for them while the app is open and online. */
export const Notifier = {
  /** Starts listening, and returns the way to stop. What the first reply holds is not news. */
  register() {
    const inbox = new QueryObserver(queryClient, {
      queryKey: [PATH, {}],
      queryFn: () => api.get(PATH),
      refetchInterval: POLL_MS,
    });
    let heardUpTo = null;
    return inbox.subscribe(({ data, isSuccess, isFetching, isFetchedAfterMount }) => {
      // A copy saved on the device says nothing of what came while the app was closed.
      if (!isSuccess || isFetching || !isFetchedAfterMount) return;
      const news = data.items.filter(({ seq }) => heardUpTo !== null && seq > heardUpTo);
      heardUpTo = Math.max(heardUpTo ?? 0, ...data.items.map(({ seq }) => seq));
      for (const message of news.reverse()) handlers.forEach((handle) => handle(message));
    });
  },

  /** Calls `handler` with each new message, oldest first. Returns the way to stop. */
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
