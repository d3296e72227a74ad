import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { useLayoutEffect } from 'react';
import { answerWith } from '../testing/replies';
import { queryClient, refreshQueries } from './cache';
import { usePaged, useRead } from './hooks';

jest.useFakeTimers();

let balance, requests;

const pass = (action) =>
  act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(10);
  });

/** Mounts a hook on a screen that is in view, and counts its drawings. */
async function openScreenWith(useAnswer, { mountsEarly } = {}) {
  const events = new EventEmitter();
  let focused = true;
  const navigation = {
    isFocused: () => focused,
    addListener(name, listener) {
      events.on(name, listener);
      return () => events.off(name, listener);
    },
  };
  function useScreen() {
    useLayoutEffect(() => {
      if (mountsEarly) focused = false;
    }, []);
    return useAnswer()?.data;
  }
  const drawn = jest.fn(useScreen);
  const { result } = renderHook(drawn, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </QueryClientProvider>
    ),
  });
  const turn = (event) =>
    pass(() => {
      focused = event === 'focus';
      events.emit(event);
    });
  await pass();
  await turn('focus');
  return { result, drawn, turn };
}

beforeEach(() => {
  queryClient.clear();
  balance = '10.00';
  requests = answerWith(() => [200, { balance, items: [], now: new Date().toISOString() }]);
});

describe.each([
  ['useRead', useRead],
  ['usePaged', usePaged],
])('%s', (_name, useKind) => {
  test('a return to the screen asks again, and draws nothing for the same answer', async () => {
    const { drawn, turn } = await openScreenWith(() => useKind('/wallet'));
    expect(requests).toHaveLength(1);
    drawn.mockClear();
    await turn('blur');
    await turn('focus');
    expect(requests).toHaveLength(2);
    expect(drawn).not.toHaveBeenCalled();
  });

  test('a screen that reads only for its parts is not drawn again for the same answer', async () => {
    const { drawn } = await openScreenWith(() => void useKind('/wallet'));
    drawn.mockClear();
    await pass(refreshQueries);
    expect(requests).toHaveLength(2);
    expect(drawn).not.toHaveBeenCalled();
  });

  test('a write made elsewhere is read on return, however young the old answer', async () => {
    const { result, turn } = await openScreenWith(() => useKind('/wallet', { staleTime: 60_000 }));
    await turn('blur');
    balance = '0.00';
    await pass(refreshQueries);
    expect(requests).toHaveLength(1);
    await turn('focus');
    expect(result.current.balance).toBe('0.00');
  });

  test('a read that is switched off never asks', async () => {
    const { turn } = await openScreenWith(() => useKind('/wallet', { enabled: false }));
    await turn('blur');
    await turn('focus');
    expect(requests).toEqual([]);
  });
});

test('a screen out of view already holds what another has read', async () => {
  const { result, turn } = await openScreenWith(() => useRead('/wallet'));
  await turn('blur');
  await pass(() => queryClient.setQueryData(['/wallet', {}], { balance: '0.00' }));
  expect(result.current.balance).toBe('0.00');
});

test('a screen that counts as in view only after it has mounted still reads', async () => {
  const { result } = await openScreenWith(() => useRead('/wallet'), { mountsEarly: true });
  expect(result.current.balance).toBe('10.00');
});
