import AsyncStorage from '@react-native-async-storage/async-storage';
import { saveDraft, useDrafts } from '../stores/drafts';
import { useSession } from '../stores/session';
import { forgetWrites, restoreWrites, useWrites } from '../stores/writes';
import { answerWith, refusal } from '../testing/replies';
import { signOut } from './session';
import { sendRepeatable, sendWrite, settleRestoredWrites } from './writes';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));

const CONVERT = { url: '/wallet/convert', data: { points: 4200 } };
const LOST = undefined;
const DONE = [200, { done: true, id: 'x' }];
const NOT_DONE = [200, { done: false }];
const REPLY = [200, { amountAed: '42.00' }];

const answerInTurn = (...replies) => answerWith(() => replies.shift());
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const outcomes = () => Object.values(useWrites.getState()).map(({ outcome }) => outcome);
const keysOf = (requests, url = CONVERT.url) =>
  requests.filter((one) => one.url === url).map(({ headers }) => headers['Idempotency-Key']);

beforeEach(async () => {
  await forgetWrites();
  useSession.setState({ token: 'token', wasRefused: false });
});

test('a lost reply is unknown until it is settled, and then brings the real reply', async () => {
  const requests = answerInTurn(LOST, LOST, DONE, REPLY, REPLY);
  const write = sendWrite(CONVERT);
  await pass();
  expect(outcomes()).toEqual(['unknown']);
  await pass(2_000);
  expect(await write).toEqual({ amountAed: '42.00' });
  expect(outcomes()).toEqual([]);

  await sendWrite(CONVERT);
  const [first, repeat, next] = keysOf(requests);
  expect(repeat).toBe(first);
  expect(next).not.toBe(first);
});

test.each([
  ['never arrived', LOST, 'write_not_done'],
  ['met a fault', refusal(503, 'unavailable'), 'unavailable'],
])('a request that %s is not sent again', async (_, reply, code) => {
  const requests = answerInTurn(reply, NOT_DONE);
  await expect(sendWrite(CONVERT)).rejects.toMatchObject({ code });
  expect(keysOf(requests)).toHaveLength(1);
  expect(outcomes()).toEqual([]);
});

test('while one is unknown the same write is held back, and its result outlives its screen', async () => {
  const requests = answerInTurn(LOST, LOST, DONE);
  const left = sendWrite(CONVERT, () => false).catch((error) => error);
  await pass();
  await expect(sendWrite(CONVERT)).rejects.toMatchObject({ code: 'earlier_write_open' });
  expect(await left).toMatchObject({ isAnnounced: true });
  expect(outcomes()).toEqual(['done']);
  expect(keysOf(requests)).toHaveLength(1);

  answerInTurn(REPLY);
  await sendWrite(CONVERT);
  expect(outcomes()).toEqual([]);
});

test('a write cut off by a restart is settled at the next start, from a note with no body', async () => {
  saveDraft(CONVERT.url, { values: {} });
  answerWith(() => new Promise(() => {}));
  sendWrite(CONVERT);
  await pass();
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(saved)).not.toContain('points');

  useWrites.setState({}, true);
  await restoreWrites();
  const requests = answerInTurn(DONE);
  settleRestoredWrites();
  settleRestoredWrites();
  await pass();
  expect(requests.map(({ url }) => url)).toEqual(['/idempotency-keys/settle']);
  expect(Object.values(useWrites.getState())).toMatchObject([{ outcome: 'done', id: 'x' }]);
  expect(useDrafts.getState()).toEqual({});
});

test('a deletion whose reply is lost ends as done, not as a refused session', async () => {
  answerInTurn(LOST, refusal(401, 'not_signed_in', { deleted: true }));
  await expect(sendWrite({ method: 'delete', url: '/me' })).rejects.toMatchObject({
    isAnnounced: true,
  });
  expect(outcomes()).toEqual(['done']);
  expect(useSession.getState()).toEqual({ token: null, wasRefused: false });
});

test.each([
  ['done', DONE],
  ['notDone', NOT_DONE],
  ['abandoned', LOST],
])('signing out asks once more about an unknown write, and shows %s', async (outcome, answer) => {
  const requests = answerInTurn(LOST, LOST, answer);
  sendWrite(CONVERT).catch(() => {});
  await pass();
  await signOut();
  expect(useSession.getState().token).toBeNull();
  await pass(60_000);
  expect(outcomes()).toEqual([outcome]);
  expect(requests.slice(2).map(({ url, headers }) => [url, headers.Authorization])).toEqual([
    ['/idempotency-keys/settle', 'Bearer token'],
    ['/auth/sign-out', 'Bearer token'],
  ]);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('write:');
});

test('a session that the server ends leaves word of its unknown write', async () => {
  answerInTurn(LOST, refusal(401, 'not_signed_in'));
  await expect(sendWrite(CONVERT)).rejects.toMatchObject({ isAnnounced: true });
  expect(outcomes()).toEqual(['abandoned']);
});

test('a reply that comes after signing out is still told', async () => {
  let answer;
  answerInTurn(new Promise((resolve) => (answer = resolve)));
  const write = sendWrite(CONVERT).catch((error) => error);
  await pass();
  await signOut();
  await pass();
  answer(REPLY);
  expect(await write).toMatchObject({ isAnnounced: true });
  expect(outcomes()).toEqual(['done']);
});

test('a repeatable write keeps its key only until it is answered', async () => {
  const requests = answerInTurn(LOST, LOST, REPLY, REPLY);
  await expect(sendRepeatable(CONVERT)).rejects.toMatchObject({ code: 'write_unknown' });
  await sendRepeatable(CONVERT);
  await sendRepeatable(CONVERT);
  const keys = keysOf(requests);
  expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 0, 3]);
});
