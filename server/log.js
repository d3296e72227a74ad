// Logs name routes and kinds of failure. They hold no URL, header, body or library's message:
// those quote what shoppers typed, as a database error quotes its row.
import { LogController } from 'fastify';
import { ApiError } from './http/errors.js';
import { Outage } from './outage.js';

function describeError(error) {
  const { code, table, column, constraint, message = '', stack = '', cause } = error;
  const facts = { type: error.constructor.name, code, table, column, constraint };
  if (error instanceof Outage) return { ...facts, message, cause: cause?.code };
  if (error instanceof ApiError) return { ...facts, cause: cause && describeError(cause) };
  return { ...facts, stack: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm) };
}

const describeRequest = ({ method, routeOptions }) => ({ method, route: routeOptions?.url });

/** Options for Fastify's logger. */
export const privateLogger = (level, stream) => ({
  level,
  stream,
  serializers: { err: describeError, req: describeRequest },
  hooks: {
    // Left alone, an error's message also becomes the line's.
    logMethod([facts, message], write) {
      const error = facts instanceof Error ? facts : facts.err;
      const words = error && (!message || message === error.message) ? 'failed' : message;
      write.apply(this, words ? [facts, words] : [facts]);
    },
  },
});

/** One line for each request, in place of Fastify's two. */
export class RequestLog extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const line = { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    if (error) line.err = error;
    request.log.info(line, 'answered');
  }

  headersAlreadySent(_error, request) {
    request.log.warn({ req: request }, 'answered twice');
  }
}
