// A write is done, refused or unknown. Each is noted on the device before it is sent. When its
// reply is lost, the server is asked to settle its key: to say that it was done, or else to make
// sure that it never will be. So settling cannot carry out a request that the user has given up.
import { noop, onlineManager } from '@tanstack/react-query';
import { getRandomValues } from 'expo-crypto';
import i18next from 'i18next';
import { dropDraft } from '../stores/drafts';
import {
  findOpenWrite,
  forgetWrite,
  isOpen,
  saveWrite,
  setWrite,
  useWrites,
} from '../stores/writes';
import { refreshQueries } from './cache';
import { ApiError, api } from './client';

const FIRST_RETRY_MS = 2_000;
const LAST_RETRY_MS = 30_000;

// randomUUID is missing from a page served over plain HTTP, as the demo is on a local network.
const newKey = () => getRandomValues(new Uint32Array(4)).join('-');

/** The name of a write in the wordings: POST /orders/:id/cancel is post_orders_cancel. */
export const kindOf = ({ method, url }) =>
  [method, ...url.split('/').filter((part) => /^[a-z-]+$/.test(part))].join('_');

function labelOf(request) {
  const key = `common.writes.labels.${kindOf(request)}`;
  return i18next.exists(key) ? i18next.t(key, { replace: request.data }) : null;
}

const sendWithKey = (request, key) =>
  api.request({ method: 'post', ...request, headers: { 'Idempotency-Key': key } });

const waiting = new Set();

/** Asks about every unknown write now, without waiting for its next try. */
export const settleNow = () => waiting.forEach((wake) => wake());

onlineManager.subscribe((online) => online && settleNow());

const nextTry = (failures) =>
  new Promise((resolve) => {
    const timer = setTimeout(wake, Math.min(FIRST_RETRY_MS * 2 ** failures, LAST_RETRY_MS));
    function wake() {
      clearTimeout(timer);
      waiting.delete(wake);
      resolve();
    }
    waiting.add(wake);
  });

const askAbout = ({ key, method, url }, options) =>
  api.post('/idempotency-keys/settle', { key, method, url }, options).catch(noop);

/** Resolves to the server's {done, id}, or to null if the session ends first. */
async function settle(write) {
  const { key, method, url } = write;
  const isStillOpen = () => findOpenWrite(useWrites.getState(), method, url)?.key === key;
  for (let failures = 0; isStillOpen(); failures++) {
    const result = await askAbout(write);
    if (!isStillOpen()) break;
    if (result) return result;
    setWrite({ ...write, outcome: 'unknown' });
    await nextTry(failures);
  }
  return null;
}

const announced = ({ done }) =>
  Object.assign(new ApiError({ code: 'write_announced' }), { isDone: done });

/** Leaves the result for WriteNotices to show, as no screen is waiting for it. */
function announce(write, { done, id }) {
  if (done) dropDraft(write.url);
  setWrite({ ...write, id, outcome: done ? 'done' : 'notDone' });
  refreshQueries();
}

/** The same after its session has ended, with no link to a record that can no longer be opened. */
function announceSignedOut(key, { done }) {
  const write = useWrites.getState()[key];
  if (write) setWrite({ ...write, outcome: done ? 'done' : 'notDone' });
}

/** Asks once about each open write, in the session that is ending. */
export const settleBeforeSignOut = (headers) =>
  Promise.all(
    Object.values(useWrites.getState())
      .filter(isOpen)
      .map(async (write) => {
        const result = await askAbout(write, { headers });
        if (result) announceSignedOut(write.key, result);
      }),
  );

/** Settles the writes that were open when the app last closed. */
export function settleRestoredWrites() {
  for (const write of Object.values(useWrites.getState())) {
    if (!write.isRestored) continue;
    const taken = { ...write, isRestored: false };
    setWrite(taken);
    settle(taken).then((result) => result && announce(taken, result));
  }
}

/**
 * Sends {url, data, method = 'post', label?} under a new key, and stays pending until its result is
 * known. Resolves to the reply, or rejects with a refusal, after which nothing has changed. If
 * `isAwaited()` has turned false, or the reply of a done write cannot be had, WriteNotices shows the
 * result instead, and the error `isAnnounced`.
 */
export async function sendWrite({ method = 'post', label, ...rest }, isAwaited = () => true) {
  const request = { method, ...rest };
  const { url } = request;
  if (findOpenWrite(useWrites.getState(), method, url)) {
    settleNow();
    throw new ApiError({ code: 'earlier_write_open' });
  }
  if (!onlineManager.isOnline()) throw new ApiError({ code: 'network' });

  // The notice of an earlier attempt would be taken for this one's.
  for (const told of Object.values(useWrites.getState()))
    if (told.method === method && told.url === url) forgetWrite(told.key);

  const key = newKey();
  const write = { key, method, url, label: label ?? labelOf(request), sentAt: Date.now() };
  await saveWrite({ ...write, outcome: 'sending' });

  let reply = await sendWithKey(request, key).catch((error) => error);
  let result = { done: !(reply instanceof Error) };
  if (reply?.mayHaveActed) {
    result = await settle(write);
    if (!result) throw announced({ done: false });
    // A done write's key only brings back its first reply.
    if (result.done && isAwaited()) reply = await sendWithKey(request, key).catch(() => reply);
    else if (!reply.status) reply = new ApiError({ code: 'write_not_done' });
  }

  if (useWrites.getState()[key]?.isSignedOut) {
    announceSignedOut(key, result);
    throw announced(result);
  }

  const hasReply = !(reply instanceof Error);
  if (!hasReply && (result.done || !isAwaited()) && key in useWrites.getState()) {
    announce(write, result);
    throw announced(result);
  }
  forgetWrite(key);
  if (!hasReply) throw reply;
  dropDraft(url);
  return reply;
}

let lastUnanswered = null;

/**
 * Sends a write that is not noted on the device. A lost reply is asked for once more. If that is
 * lost too, the error is `write_unknown`, and the same request keeps its key if it is sent next.
 */
export async function sendRepeatable(request) {
  if (!onlineManager.isOnline()) throw new ApiError({ code: 'network' });
  const identity = JSON.stringify(request);
  const key = lastUnanswered?.identity === identity ? lastUnanswered.key : newKey();
  lastUnanswered = null;
  for (let tries = 0; tries < 2; tries++) {
    try {
      return await sendWithKey(request, key);
    } catch (error) {
      if (error.status) throw error;
      if (error.code === 'timeout') break;
    }
  }
  lastUnanswered = { identity, key };
  throw new ApiError({ code: 'write_unknown' });
}
