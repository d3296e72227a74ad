import { z } from 'zod';
import { applicationForm } from '../../rules/forms/support.js';
import { APPLICATION_STATUSES } from '../../rules/statuses.js';
import { pageOf } from '../db/paging.js';
import { idParams, listOf, pageQuery, time } from '../http/schemas.js';
import { commitAsMember } from '../rewards/members.js';
import { contact, decision, queueQuery, withContact } from '../staff/schemas.js';
import {
  allApplications,
  decideApplication,
  readApplication,
  submitApplication,
} from './applications.js';

const application = z.object({
  id: z.string().describe("Once accepted, a product's `sellerId`"),
  userId: z.string(),
  company: z.string(),
  licenceNo: z.string(),
  categories: z.array(z.string()).describe('Category ids'),
  contact: z.string().nullable().describe('A phone number or an email address'),
  status: z.enum(APPLICATION_STATUSES),
  staffNote: z.string().nullable().describe('Shown to the applicant'),
  createdAt: time,
  updatedAt: time,
});

export function sellerRoutes(app, { db, clock }) {
  app.get(
    '/seller-applications',
    { schema: { querystring: pageQuery, response: { 200: listOf(application) } } },
    ({ user, query }) => pageOf(allApplications(db), query, { userId: user.id }),
  );

  app.post(
    '/seller-applications',
    {
      schema: {
        summary: 'Applies to sell. An account has one application open at a time',
        body: applicationForm,
        response: { 200: application },
      },
    },
    (request) =>
      commitAsMember(request, clock, (trx, member) => submitApplication(trx, member, request.body)),
  );
}

export function staffSellerRoutes(app, { db, clock }) {
  app.get(
    '/staff/seller-applications',
    {
      schema: {
        querystring: queueQuery(APPLICATION_STATUSES),
        response: { 200: listOf(application.extend(contact)) },
      },
    },
    ({ query }) => {
      const queue = withContact(db, 'sellerApplications');
      return pageOf(queue, query, { status: query.status }, 'sellerApplications');
    },
  );

  app.post(
    '/staff/seller-applications/:id/status',
    {
      config: { logAs: 'application_status' },
      schema: {
        params: idParams,
        body: decision(APPLICATION_STATUSES),
        response: { 200: application },
      },
    },
    async (request) => {
      const { user, params, body } = request;
      // Read afterwards, so that the reply stored under the staff member's key holds no contact.
      await request.commit((trx) => decideApplication(trx, clock, user, params.id, body));
      return readApplication(db, params.id);
    },
  );
}
