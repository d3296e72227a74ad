import { nextStatuses } from '../../rules/statuses.js';
import { Outage } from '../outage.js';

/** A refusal that the client is told about. The app words it by `code`. */
export class ApiError extends Error {
  constructor(statusCode, code, message, details) {
    super(message);
    Object.assign(this, { statusCode, code, details });
  }
}

const refusal = (statusCode) => (code, message, details) =>
  new ApiError(statusCode, code, message, details);

export const malformed = refusal(400);
export const unauthorised = refusal(401);
export const declined = refusal(402);
export const forbidden = refusal(403);
export const conflict = refusal(409);
export const againstRule = refusal(422);
export const tooOften = refusal(429);
/** `cause` goes to the log, never to the client. */
export const unavailable = (code, message, cause) =>
  Object.assign(new ApiError(503, code, message), { cause });

/** Someone else's record is missing too, so that an id tells nothing. */
export const missing = (what) => new ApiError(404, 'not_found', `No such ${what}.`);

export function found(record, what) {
  if (!record) throw missing(what);
  return record;
}

/** Enforces one of the tables in rules/statuses.js. */
export function requireStep(steps, from, to) {
  if (!nextStatuses(steps, from).includes(to)) {
    throw conflict('status_changed', `It is ${from} now, and cannot become ${to}.`, {
      status: from,
    });
  }
}

export const BUSY = {
  code: 'unavailable',
  message: 'The shop cannot answer just now. Try again shortly.',
};

const FRAMEWORK_CODES = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  429: 'too_many_requests',
};

function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof Outage) return unavailable(BUSY.code, BUSY.message);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = FRAMEWORK_CODES[error.statusCode];
    return code
      ? new ApiError(error.statusCode, code, error.message)
      : malformed('invalid', error.message);
  }
  return new ApiError(500, 'server_error', 'The server failed. Try again.');
}

/** The status and body that stand for `error`. A failure of our own is logged. */
export function errorReply(error, log) {
  const { statusCode, code, message, details } = asApiError(error);
  if (statusCode >= 500) log.error({ err: error }, 'request failed');
  return { statusCode, body: { error: { code, message, details } } };
}

export function sendError(error, request, reply) {
  const { statusCode, body } = errorReply(error, request.log);
  reply.code(statusCode).send(body);
}
