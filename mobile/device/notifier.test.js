import { queryClient, restoreQueryCache } from '../api/cache';
import { answerWith } from '../testing/replies';
import { Notifier, POLL_MS } from './notifier';

jest.useFakeTimers();

const inboxOf = (...seqs) => ({ items: seqs.map((seq) => ({ seq })) });
const poll = () => jest.advanceTimersByTimeAsync(POLL_MS);

let inbox;
let heard;
let requests;
let stops;

async function start() {
  heard = [];
  requests = answerWith(() => inbox && [200, inbox]);
  stops = [Notifier.register(), Notifier.onMessage(({ seq }) => heard.push(seq))];
  await jest.advanceTimersByTimeAsync(0);
}

afterEach(() => {
  stops.forEach((stop) => stop());
  queryClient.clear();
});

test('each new message is heard once, oldest first', async () => {
  inbox = inboxOf();
  await start();
  inbox = inboxOf(9, 4);
  await poll();
  await poll();
  expect(heard).toEqual([4, 9]);
});

test('what came while the app was closed is not replayed, even after a start offline', async () => {
  queryClient.setQueryData(['/notifications', {}], inboxOf(1));
  await restoreQueryCache();
  inbox = undefined;
  await start();
  await poll();
  inbox = inboxOf(3, 2, 1);
  await poll();
  await poll();
  expect(heard).toEqual([]);
  inbox = inboxOf(4, 3, 2, 1);
  await poll();
  expect(heard).toEqual([4]);
});

test('the reply that Home has just read is not asked for again, and what follows it is news', async () => {
  queryClient.setQueryData(['/notifications', {}], inboxOf(1));
  inbox = inboxOf(2, 1);
  await start();
  expect(requests).toEqual([]);
  await poll();
  expect(heard).toEqual([2]);
});

test('a failed poll loses nothing, and stopping ends the polls', async () => {
  inbox = inboxOf(1);
  await start();
  inbox = undefined;
  await poll();
  inbox = inboxOf(2, 1);
  await poll();
  expect(heard).toEqual([2]);

  stops.forEach((stop) => stop());
  const asked = requests.length;
  await poll();
  expect(requests).toHaveLength(asked);
});
