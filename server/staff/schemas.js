import { z } from 'zod';
import { flag, oneOf, optional } from '../../rules/forms/fields.js';
import { noteForm } from '../../rules/forms/staff.js';
import { pageQuery } from '../http/schemas.js';

/** Whose record staff are looking at. */
export const contact = { shopperName: z.string().nullable(), shopperPhone: z.string().nullable() };

export const withContact = (db, table) =>
  db
    .selectFrom(table)
    .innerJoin('users', 'users.id', `${table}.userId`)
    .selectAll(table)
    .select(['users.name as shopperName', 'users.phone as shopperPhone']);

export const queueQuery = (statuses) =>
  pageQuery.extend({ status: optional(oneOf(statuses)), oldestFirst: optional(flag) });

export const decision = (statuses) => noteForm.extend({ status: oneOf(statuses) });
