import { AxiosError } from 'axios';
import { api } from '../api/client';

/**
 * Answers the app's calls with `answer(request)`: [status, body], or nothing for a lost reply.
 * Returns the list that the requests are added to.
 */
export function answerWith(answer) {
  const requests = [];
  api.defaults.adapter = async (request) => {
    requests.push(request);
    const [status, data] = (await answer(request)) ?? [];
    if (status < 400) return { status, data };
    throw new AxiosError('Failed', 'ERR_NETWORK', request, null, status && { status, data });
  };
  return requests;
}

export const refusal = (status, code, details) => [status, { error: { code, details } }];
