import { z } from 'zod';
import {
  codeRequestForm,
  emailProofForm,
  emailSignInForm,
  phoneProofForm,
  phoneSignInForm,
  profileForm,
  referralForm,
} from '../../rules/forms/account.js';
import { PUBLIC, bearerToken } from '../http/access.js';
import { addressOf } from '../http/limits.js';
import { count, done, money } from '../http/schemas.js';
import { enterReferralCode } from '../rewards/referrals.js';
import { commitAsMember, readMember } from '../rewards/members.js';
import { walletBalance } from '../wallet/wallet.js';
import { sendCode } from './codes.js';
import { deleteAccount, deletionObstacles } from './deletion.js';
import { changeProfile } from './profile.js';
import { user } from './schemas.js';
import { endSession } from './sessions.js';
import { proveEmail, provePhone, signIn } from './sign-in.js';
import { describeUser } from './users.js';

const session = z.object({ token: z.string(), user });

export function signInRoutes(app, services) {
  const demoChoices = services.demo ? { afterLaunch: z.boolean().optional() } : {};

  const send = async (request, channel, recipient) => {
    const { locale } = request.body;
    await sendCode(services, { channel, recipient, requester: addressOf(request), locale });
    return {};
  };

  app.post(
    '/auth/otp/request',
    { config: PUBLIC, schema: { body: codeRequestForm, response: { 200: done } } },
    (request) => send(request, 'sms', request.body.phone),
  );

  app.post(
    '/auth/otp/verify',
    {
      config: PUBLIC,
      schema: { body: phoneSignInForm.extend(demoChoices), response: { 200: session } },
    },
    ({ body }) => signIn(services, { phone: body.phone }, body),
  );

  app.post(
    '/auth/email',
    {
      config: PUBLIC,
      schema: {
        summary: 'Sends a code, or signs in with one',
        body: emailSignInForm.extend(demoChoices),
        response: { 200: session.partial() },
      },
    },
    (request) => {
      const { email, code } = request.body;
      return code
        ? signIn(services, { provedEmail: email }, request.body)
        : send(request, 'email', email);
    },
  );

  app.post('/auth/sign-out', { schema: { response: { 200: done } } }, (request) =>
    endSession(services.db, bearerToken(request)),
  );
}

const deletionPreview = z.object({
  clearedPoints: count,
  pendingPoints: count,
  balanceAed: money,
  open: z.array(z.enum(['order', 'return', 'withdrawal'])),
});

export function profileRoutes(app, services) {
  const { db, clock, config } = services;
  const response = { 200: user };
  const thenUser = (change) => async (request) => {
    await change(request);
    return describeUser(services, request.user.id);
  };

  app.get('/me', { schema: { response } }, (request) => describeUser(services, request.user.id));

  app.patch(
    '/me',
    { schema: { body: profileForm, response } },
    thenUser((request) =>
      commitAsMember(request, clock, (trx, member) => changeProfile(trx, member, request.body)),
    ),
  );

  app.post(
    '/me/phone',
    { schema: { body: phoneProofForm, response } },
    thenUser((request) => provePhone(services, request.user.id, request.body)),
  );

  app.post(
    '/me/email',
    { schema: { body: emailProofForm, response } },
    thenUser((request) => proveEmail(services, request.user.id, request.body)),
  );

  app.post(
    '/me/referral',
    { schema: { body: referralForm, response } },
    thenUser((request) =>
      request.commit((trx) =>
        enterReferralCode(trx, clock, request.user.id, request.body.referralCode),
      ),
    ),
  );

  app.get(
    '/me/deletion',
    {
      schema: {
        summary: 'What deleting the account would lose, and what still prevents it',
        response: { 200: deletionPreview },
      },
    },
    async ({ user: { id } }) => ({
      ...(await readMember(services, id)),
      balanceAed: await walletBalance(db, id),
      open: await deletionObstacles(db, id),
    }),
  );

  app.delete('/me', { schema: { response: { 200: done } } }, (request) =>
    commitAsMember(request, clock, (trx, member) => deleteAccount(trx, config, member)),
  );
}
