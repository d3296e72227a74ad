import { NavigationContext } from '@react-navigation/native';
import { noop, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useContext, useEffect, useRef } from 'react';
import { queryClient, refreshQueries } from './cache';
import { api } from './client';
import { sendRepeatable, sendWrite } from './writes';

/**
 * Makes a query ask the server only while its screen is in view, and again on coming back to it.
 * Out of view it still follows the cache, so a change of screen has nothing to draw again.
 */
function useWhileInView({ enabled = true, ...query }, read) {
  const screen = useContext(NavigationContext);
  const inView = () => screen?.isFocused() ?? true;
  // Set in effects: a screen may count as in view while it is drawn, and not yet when it mounts.
  const isBehind = useRef(false);

  useEffect(() => {
    function fallBehind() {
      isBehind.current = true;
    }
    function catchUp() {
      const onlyIfMissing = query.refetchOnMount === false && { staleTime: Infinity };
      if (isBehind.current && enabled) read({ ...query, ...onlyIfMissing }).catch(noop);
      isBehind.current = false;
    }
    if (!inView()) fallBehind();
    const stops = [screen?.addListener('blur', fallBehind), screen?.addListener('focus', catchUp)];
    return () => stops.forEach((stop) => stop?.());
  });

  return { ...query, enabled: () => enabled && inView() };
}

/** React Query redraws for the fields that were read, and for all of them while none has been. */
function followingData(result) {
  void result.data;
  return result;
}

export const itemsOf = ({ items }) => items;

export const queryOf = (path, params = {}) => ({
  queryKey: [path, params],
  queryFn: () => api.get(path, { params }),
});

/** A GET, shown at once from the cache and read again whenever its screen comes into view. */
export function useRead(path, { params, ...options } = {}) {
  const query = { ...queryOf(path, params), ...options };
  const read = (again) => queryClient.query(again);
  return followingData(useQuery(useWhileInView(query, read)));
}

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap(itemsOf) });

export const pagedQueryOf = (path, params = {}) => ({
  queryKey: [path, params, 'paged'],
  queryFn: ({ pageParam }) => api.get(path, { params: { ...params, cursor: pageParam } }),
  initialPageParam: null,
  getNextPageParam: ({ nextCursor }) => nextCursor,
});

/** A list paged by cursor. Its `data` is the first reply, with the `items` of every page so far. */
export function usePaged(path, { params, ...options } = {}) {
  const query = { ...pagedQueryOf(path, params), select: joinPages, ...options };
  const read = (again) => queryClient.infiniteQuery(again);
  return followingData(useInfiniteQuery(useWhileInView(query, read)));
}

/**
 * A mutation over `sendWrite`. `describe(input)` gives {url, data, method = 'post', label?}. Give a
 * `scope` to writes that must reach the server in order. A `repeatable` write is one that does no
 * harm twice, or has no session to be settled in: see `sendRepeatable`.
 */
export function useWrite(describe, { refresh = true, repeatable, ...options } = {}) {
  const screen = useContext(NavigationContext);
  const isMounted = useRef(false);
  const isInView = () => isMounted.current && (screen?.isFocused() ?? true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  async function send(input) {
    const request = describe(input);
    try {
      return await (repeatable ? sendRepeatable(request) : sendWrite(request, isInView));
    } finally {
      if (refresh) refreshQueries();
    }
  }

  return useMutation({ mutationFn: send, ...options });
}
