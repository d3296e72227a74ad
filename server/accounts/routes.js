import { z } from 'zod';
import {
  emailProofForm,
  phoneMoveForm,
  phoneProofForm,
  profileForm,
  referralForm,
} from '../../rules/forms/account.js';
import { bearerToken, requireSomeoneElse } from '../http/access.js';
import { sendError } from '../http/errors.js';
import { count, done, idParams, money } from '../http/schemas.js';
import { withSeen } from '../http/stale-edits.js';
import { commitAsMember, lockMember, readMember } from '../rewards/members.js';
import { enterReferralCode } from '../rewards/referrals.js';
import { walletBalance } from '../wallet/wallet.js';
import { withProof } from './codes.js';
import { OBSTACLES, deleteAccount, deletionObstacles } from './deletion.js';
import { rememberDevice } from './devices.js';
import { moveLostPhone, setProvedPhone, switchToPhoneAccount } from './phone.js';
import { changeProfile, removeSignInEmail, setProvedEmail } from './profile.js';
import { device, user } from './schemas.js';
import { describeUser } from './users.js';

export { signInRoutes } from './sign-in-routes.js';

const warnIfReused = z
  .boolean()
  .optional()
  .describe('Answers 409 phone_reused in place of taking back the one-off bonuses');

export function profileRoutes(app, services) {
  const { clock, config } = services;
  const response = { 200: user };

  /** A write that answers with the account, or with the one that `change` names. */
  const writeMe = (method, url, schema, change) =>
    app.route({
      method,
      url,
      schema: { ...schema, response },
      handler: async (request) =>
        describeUser(services, (await change(request)).userId ?? request.user.id),
    });

  const asMember = (work) => (request) =>
    commitAsMember(request, clock, (trx, member) => work(trx, member, request.body));

  const asProvedMember = (work) => (request) =>
    withProof(services, request, async (trx) =>
      work(trx, await lockMember(trx, clock, request.user.id), request.body),
    );

  app.get('/me', { schema: { response } }, (request) => describeUser(services, request.user.id));

  writeMe('PATCH', '/me', { body: withSeen(profileForm) }, asMember(changeProfile));

  writeMe(
    'POST',
    '/me/phone',
    {
      summary: 'Adds a number to the account, or moves the account to it',
      body: phoneProofForm.extend({ ...device.shape, warnIfReused }),
    },
    asProvedMember((trx, member, form) => setProvedPhone(trx, config, member, form)),
  );

  writeMe(
    'POST',
    '/me/switch',
    {
      summary: "Moves this session and email to the number's account, and deletes this account",
      body: phoneProofForm.extend(device.shape),
    },
    (request) =>
      withProof(services, request, async (trx) => {
        const session = { userId: request.user.id, token: bearerToken(request) };
        const { userId } = await switchToPhoneAccount(trx, services, session, request.body.phone);
        await rememberDevice(trx, services, userId, request);
        return { userId };
      }),
  );

  writeMe(
    'POST',
    '/me/email',
    { body: emailProofForm.extend(device.shape) },
    asProvedMember((trx, member, { email }) => setProvedEmail(trx, member, email)),
  );

  writeMe(
    'DELETE',
    '/me/email',
    { summary: 'Stops the proved address from signing in' },
    asMember((trx, { userId }) => removeSignInEmail(trx, userId)),
  );

  writeMe('POST', '/me/referral', { body: referralForm }, (request) =>
    request.commit((trx) =>
      enterReferralCode(trx, clock, request.user.id, request.body.referralCode),
    ),
  );

  deletionRoutes(app, services);
  staffAccountRoutes(app, services);
}

const deletionPreview = z.object({
  clearedPoints: count,
  pendingPoints: count,
  balanceAed: money,
  open: z.array(z.enum(Object.keys(OBSTACLES))),
});

function deletionRoutes(app, services) {
  const { db, clock, config } = services;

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

  app.delete(
    '/me',
    {
      schema: { response: { 200: done } },
      // A repeat finds the account deleted, which is what it asked for.
      errorHandler(error, request, reply) {
        if (!error.details?.deleted) return sendError(error, request, reply);
        request.hasCommitted = true;
        return reply.code(200).send({});
      },
    },
    (request) =>
      commitAsMember(request, clock, (trx, member) =>
        deleteAccount(trx, config, member, bearerToken(request)),
      ),
  );
}

function staffAccountRoutes(app, services) {
  app.post(
    '/staff/shoppers/:id/phone',
    {
      config: { logAs: 'shopper_phone_moved' },
      schema: {
        summary: 'Moves an account whose number is lost, and signs out its devices',
        params: idParams,
        body: phoneMoveForm,
        response: { 200: done },
      },
    },
    (request) => {
      const { params, body } = request;
      requireSomeoneElse(request.user, params.id);
      return request.commit((trx) => moveLostPhone(trx, services, params.id, body.phone));
    },
  );
}
