import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { serverAddress } from '../device/serverAddress';
import { noteServerTime } from '../stores/clock';
import { useSession } from '../stores/session';
import { findOpenWrite, setWrite, useWrites } from '../stores/writes';
import { forgetShopper } from './cache';

const TIMEOUT_MS = 15_000;

/**
 * Every failure of a call. The server's details become `details` when they are a list, and `values`
 * when they are an object. `status` is undefined when no reply came.
 */
export class ApiError extends Error {
  constructor({ code, message, details }, status) {
    super(message ?? code);
    const [list, values] = Array.isArray(details) ? [details, {}] : [[], details ?? {}];
    Object.assign(this, { code, details: list, values, status });
  }

  /** With no reply, or a fault of the server or a proxy, the request may still have been done. */
  get mayHaveActed() {
    return !(this.status < 500);
  }

  /** WriteNotices is showing this write's result, so its screen has nothing to add. */
  get isAnnounced() {
    return this.code === 'write_announced';
  }
}

/** Resolves to the body of the reply, or rejects with an ApiError. */
export const api = axios.create({
  baseURL: serverAddress,
  timeout: TIMEOUT_MS,
  // There are no cookies, and looking for one holds each request back.
  withXSRFToken: false,
  transitional: { clarifyTimeoutError: true },
});

const authorization = () => {
  const { token } = useSession.getState();
  return token ? `Bearer ${token}` : undefined;
};

let writesUnderWay = 0;

function countIfWrite(request, step) {
  if (request && request.method !== 'get') writesUnderWay += step;
}

export const isWriting = () => writesUnderWay > 0;

api.interceptors.request.use((request) => {
  countIfWrite(request, 1);
  request.headers.Authorization ??= authorization();
  return request;
});

function toApiError({ response, code }) {
  if (response) return new ApiError(response.data?.error ?? { code: 'unknown' }, response.status);
  return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'network' });
}

// A bad sign-in code is a 401 too. A late refusal of an old token says nothing of the present one.
const endsSession = (error, sent) =>
  error.code === 'not_signed_in' && sent && sent === authorization();

/** A deleted account has no session to settle its deletion in, but its refusal says that it is gone. */
function endSession({ values }) {
  const deletion = values.deleted && findOpenWrite(useWrites.getState(), 'delete', '/me');
  forgetShopper();
  if (deletion) setWrite({ ...deletion, outcome: 'done' });
  else useSession.setState({ wasRefused: true });
}

api.interceptors.response.use(
  ({ data, config }) => {
    countIfWrite(config, -1);
    if (!data?.now) return data;
    // Left in, the time would make each reply differ from the last, and redraw its screen.
    const { now, ...body } = data;
    noteServerTime(now);
    return body;
  },
  (failure) => {
    countIfWrite(failure.config, -1);
    const error = toApiError(failure);
    if (error.code === 'network') NetInfo.refresh();
    if (endsSession(error, failure.config?.headers.Authorization)) endSession(error);
    throw error;
  },
);

/** Where an uploaded picture is, with the token that a private one needs. */
export const mediaSource = (id, { thumb, signedIn } = {}) => ({
  uri: `${serverAddress}/media/${id}${thumb ? '?size=thumb' : ''}`,
  headers: signedIn ? { Authorization: authorization() } : undefined,
});
