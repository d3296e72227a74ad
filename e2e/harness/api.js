import { randomUUID } from 'node:crypto';

export const DEMO_CODE = '123456';

/** Calls the API to arrange or check data. Any reply but a success throws. */
export function apiClient(origin, token) {
  const call =
    (method) =>
    async (path, body = method === 'POST' ? {} : undefined) => {
      const response = await fetch(origin + path, {
        method,
        body: body && JSON.stringify(body),
        headers: {
          'idempotency-key': randomUUID(),
          ...(body && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
        },
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
      return text ? JSON.parse(text) : null;
    };
  return {
    token,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

let phonesGiven = 0;

export const newPhone = () => `+97156${String(++phonesGiven).padStart(7, '0')}`;

/** A client signed in as this number, with its `user`. `extra` joins the sign-in's body. */
export async function signIn(origin, { phone = newPhone(), ...extra } = {}) {
  const visitor = apiClient(origin);
  await visitor.post('/auth/otp/request', { phone });
  const { token, user } = await visitor.post('/auth/otp/verify', {
    phone,
    code: DEMO_CODE,
    ...extra,
  });
  return { ...apiClient(origin, token), user };
}
