import { serverNow } from '../stores/clock';
import { useSession } from '../stores/session';
import { answerWith, refusal } from '../testing/replies';
import { queryClient } from './cache';
import { api } from './client';
import { signOut, startSession } from './session';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));

const token = () => useSession.getState().token;

beforeEach(() => startSession({ token: 'first', user: { id: 'a' } }));

test('a 401 ends the session and clears what was read', async () => {
  answerWith(() => refusal(401, 'not_signed_in'));
  await expect(api.get('/orders')).rejects.toMatchObject({ status: 401 });
  expect(token()).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test.each(['wrong_code', 'code_expired'])('%s does not end the session', async (code) => {
  answerWith(() => refusal(401, code));
  await expect(api.post('/me/phone')).rejects.toMatchObject({ code });
  expect(token()).toBe('first');
});

test('a late refusal of an old token leaves the new session alone', async () => {
  answerWith(() => {
    startSession({ token: 'second', user: { id: 'b' } });
    return refusal(401, 'not_signed_in');
  });
  await expect(api.get('/orders')).rejects.toMatchObject({ status: 401 });
  expect(token()).toBe('second');
});

test('signing out tells the server which token to end, and needs no reply', async () => {
  const requests = answerWith(() => {});
  await signOut();
  await jest.advanceTimersByTimeAsync(0);
  expect(requests[0].headers.Authorization).toBe('Bearer first');
  expect(token()).toBeNull();
});

test('the clock follows the time in a reply', async () => {
  const now = '2040-01-01T00:00:00.000Z';
  answerWith(() => [200, { now }]);
  await api.get('/shop');
  expect(serverNow().toISOString()).toBe(now);
});
