import * as driver from '../../server/demo/driver.js';
import { DEMO_CODE } from '../../server/demo/stand-ins.js';

export { DEMO_CODE };

/** Calls the API to arrange or check data. Any reply but a success throws. */
export const apiClient = (origin, token) => driver.apiClient(driver.fetchFrom(origin), token);

let phonesGiven = 0;

export const newPhone = () => `+97156${String(++phonesGiven).padStart(7, '0')}`;

/** A client signed in as this number, with its `user`. `extra` joins the sign-in's body. */
export const signIn = (origin, { phone = newPhone(), ...extra } = {}) =>
  driver.signInByPhone(driver.fetchFrom(origin), phone, extra);

/** The same for an email address. Such an account has no phone. */
export async function signInByEmail(origin, email) {
  const visitor = apiClient(origin);
  await visitor.post('/auth/email', { email });
  const { token, user } = await visitor.post('/auth/email', { email, code: DEMO_CODE });
  return { ...apiClient(origin, token), user };
}
