import { sql } from 'kysely';
import { mergeTerms, termsDifferences, termsProblems } from '../../rules/terms.js';
import { json, newId, nextSeqOf } from '../db/helpers.js';
import { againstRule, conflict, found } from '../http/errors.js';
import { queueAnnouncement, takeBackAnnouncement } from './announcements.js';
import { asTerms, currentTerms, hasStarted } from './terms.js';

const LOCK_NOT_AVAILABLE = '55P03';

/**
 * Waits for every transaction that holds a member, and holds off new ones until the commit. Plain
 * reads go on. Checkouts queue behind the wait, so it is short.
 */
async function lockAllMembers(trx) {
  await sql`set local lock_timeout = '500ms'`.execute(trx);
  await sql`lock table reward_accounts in exclusive mode`.execute(trx).catch((error) => {
    if (error.code !== LOCK_NOT_AVAILABLE) throw error;
    throw conflict('shop_busy', 'The shop is busy, and nothing was changed. Try again.');
  });
}

const refusedStart = (code, message) => againstRule(code, message, [{ field: 'startsAt', code }]);

/** The figures of `before` with `changes` laid over them, or a refusal if they break a rule. */
export function checkedTerms(before, changes) {
  const figures = mergeTerms(before, changes);
  const problems = termsProblems(figures);
  if (problems.length > 0) {
    const causes = problems.map(({ field, code }) => `${field}: ${code.replaceAll('_', ' ')}`);
    throw againstRule(problems[0].code, `Check ${causes.join('; ')}.`, problems);
  }
  figures.milestones = figures.milestones.toSorted((a, b) => a.orders - b.orders);
  return figures;
}

/** Lays the own changes of all terms still to come over the terms that they now follow. */
async function reviseComingTerms(trx, now) {
  const { terms, comingTerms } = await currentTerms(trx, now);
  let figures = terms;
  for (const { id, startsAt } of comingTerms) {
    const { changes } = await trx
      .selectFrom('terms')
      .select(sql`coalesce(changes, figures)`.as('changes'))
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    figures = mergeTerms(figures, changes);
    if (termsProblems(figures).length > 0) {
      const message = `The tiers would be out of order from ${startsAt.toISOString()}. Withdraw the terms that start then first.`;
      throw againstRule('later_terms_broken', message, { startsAt });
    }
    await trx
      .updateTable('terms')
      .set({ figures: json(figures), revisions: sql`revisions + 1` })
      .where('id', '=', id)
      .execute();
  }
}

/** Publishes `changes`, laid over the terms that they will follow. */
export async function publishTerms(trx, clock, staff, { startsAt: asked, basedOnId, ...changes }) {
  await lockAllMembers(trx);
  const now = clock.now();
  const startsAt = asked ?? now;
  if (startsAt < now) throw refusedStart('starts_in_past', 'Terms start now or later.');
  const isScheduled = startsAt > now;
  const { terms: before } = await currentTerms(trx, startsAt);
  if (isScheduled && +before.startsAt === +startsAt)
    throw refusedStart('start_taken', 'Other terms start at that time. Withdraw them first.');
  if (basedOnId && basedOnId !== before.id)
    throw conflict('terms_changed', 'Other terms were published after this draft was opened.');

  const figures = checkedTerms(before, changes);

  const id = newId();
  await trx
    .insertInto('terms')
    .values({
      id,
      startsAt,
      // Terms that start now come after what has already cleared at this instant.
      entryMark: isScheduled ? 0 : nextSeqOf('point_entries'),
      figures: json(figures),
      changes: json({ ...changes, milestones: changes.milestones && figures.milestones }),
      publishedBy: staff.id,
      publishedAt: now,
    })
    .execute();
  await reviseComingTerms(trx, now);
  await queueAnnouncement(trx, isScheduled ? 'terms_scheduled' : 'terms_changed', id);
  return { id, startsAt, ...figures, differences: termsDifferences(before, figures) };
}

export async function withdrawTerms(trx, clock, id) {
  await lockAllMembers(trx);
  const now = clock.now();
  const terms = asTerms(
    found(
      await trx.selectFrom('terms').selectAll().where('id', '=', id).executeTakeFirst(),
      'terms',
    ),
  );
  if (terms.withdrawnAt) throw conflict('terms_withdrawn', 'These terms are withdrawn already.');
  if (hasStarted(terms, now))
    throw conflict('terms_started', 'These terms have started. Publish new ones to change them.');
  await trx.updateTable('terms').set({ withdrawnAt: now }).where('id', '=', id).execute();
  await reviseComingTerms(trx, now);
  if (!(await takeBackAnnouncement(trx, id))) await queueAnnouncement(trx, 'terms_withdrawn', id);
  return terms;
}

/** All terms ever published, the latest start first, each with its status and who published it. */
export async function listTerms(db, now) {
  const rows = await db
    .selectFrom('terms')
    .leftJoin('users', 'users.id', 'publishedBy')
    .selectAll('terms')
    .select(['users.name as publishedByName', 'users.phone as publishedByPhone'])
    .orderBy('startsAt', 'desc')
    .orderBy('entryMark', 'desc')
    .orderBy('terms.seq', 'desc')
    .execute();
  const inForce = rows.find((row) => !row.withdrawnAt && hasStarted(row, now));
  function statusOf(row) {
    if (row.withdrawnAt) return 'withdrawn';
    if (row === inForce) return 'in_force';
    return hasStarted(row, now) ? 'past' : 'scheduled';
  }
  return rows.map((row) => ({ ...asTerms(row), status: statusOf(row) }));
}
