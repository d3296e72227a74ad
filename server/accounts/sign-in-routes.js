import { z } from 'zod';
import { codeRequestForm, emailSignInForm, phoneSignInForm } from '../../rules/forms/account.js';
import { PUBLIC, bearerToken } from '../http/access.js';
import { done } from '../http/schemas.js';
import { lockMember } from '../rewards/members.js';
import { sendCode } from './codes.js';
import { rememberDevice } from './devices.js';
import { device, user } from './schemas.js';
import { endSession, signOutDevices } from './sessions.js';
import { signIn } from './sign-in.js';

const session = z.object({
  token: z.string(),
  user,
  referralRefusal: z.string().optional().describe('Why the referral code was not taken'),
});

const skipRefusedReferral = z
  .boolean()
  .optional()
  .describe('Signs an existing account in, whatever is wrong with the referral code');

export function signInRoutes(app, services) {
  const demoChoices = services.demo ? { afterLaunch: z.boolean().optional() } : {};
  const signInChoices = { ...device.shape, skipRefusedReferral, ...demoChoices };
  const response = { 200: done };
  const send = (request) => sendCode(services, request).then(() => ({}));

  app.post(
    '/auth/otp/request',
    { config: PUBLIC, schema: { body: codeRequestForm.extend(device.shape), response } },
    send,
  );

  app.post(
    '/auth/otp/verify',
    {
      config: PUBLIC,
      schema: { body: phoneSignInForm.extend(signInChoices), response: { 200: session } },
    },
    (request) => signIn(services, request),
  );

  app.post(
    '/auth/email',
    {
      config: PUBLIC,
      schema: {
        summary: 'Sends a code, or signs in with one',
        body: emailSignInForm.extend(signInChoices),
        response: { 200: session.partial() },
      },
    },
    (request) => (request.body.code ? signIn(services, request) : send(request)),
  );

  app.post(
    '/auth/sign-out',
    { config: { keyless: 'No session is left to repeat it in' }, schema: { response } },
    (request) => endSession(services.db, bearerToken(request)),
  );

  app.post('/auth/sign-out-others', { schema: { body: device.nullish(), response } }, (request) =>
    request.commit(async (trx) => {
      const { userId } = await lockMember(trx, services.clock, request.user.id);
      await signOutDevices(trx, userId, bearerToken(request));
      await rememberDevice(trx, services, userId, request);
    }),
  );
}
