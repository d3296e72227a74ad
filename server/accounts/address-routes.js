import { z } from 'zod';
import { EMIRATES } from '../../rules/choices.js';
import { addressForm } from '../../rules/forms/address.js';
import { done, idParams, listOf, wholeList } from '../http/schemas.js';
import { withSeen } from '../http/stale-edits.js';
import { commitAsMember } from '../rewards/members.js';
import {
  addAddress,
  editAddress,
  listAddresses,
  makeDefault,
  removeAddress,
  replaceAddress,
} from './addresses.js';

const address = z.object({
  id: z.string(),
  userId: z.string(),
  recipient: z.string().nullable(),
  emirate: z.enum(EMIRATES),
  area: z.string(),
  street: z.string(),
  building: z.string(),
  phone: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  isDefault: z.boolean(),
});

export function addressRoutes(app, { db, clock }) {
  const response = { 200: address };
  const changing = (change) => (request) =>
    commitAsMember(request, clock, (trx, { userId }) =>
      change(trx, userId, request.params.id, request.body),
    );

  app.get('/addresses', { schema: { response: { 200: listOf(address) } } }, async ({ user }) =>
    wholeList(await listAddresses(db, user.id)),
  );
  app.post('/addresses', { schema: { body: addressForm, response } }, (request) =>
    commitAsMember(request, clock, (trx, { userId }) => addAddress(trx, userId, request.body)),
  );
  app.put(
    '/addresses/:id',
    { schema: { params: idParams, body: addressForm, response } },
    changing(replaceAddress),
  );
  app.patch(
    '/addresses/:id',
    { schema: { params: idParams, body: withSeen(addressForm.partial()), response } },
    changing(editAddress),
  );
  app.post(
    '/addresses/:id/default',
    { schema: { params: idParams, response } },
    changing(makeDefault),
  );
  app.delete(
    '/addresses/:id',
    { schema: { params: idParams, response: { 200: done } } },
    changing(removeAddress),
  );
}
