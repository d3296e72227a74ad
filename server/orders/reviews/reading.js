// What a shopper sees of other people's reviews, and what they can do about one.
import { anyRow } from '../../db/helpers.js';
import { pageOf } from '../../db/paging.js';
import { againstRule } from '../../http/errors.js';
import { mapItems } from '../../http/schemas.js';
import { readReview } from '../store.js';

const blockedBy = (db, userId) => db.selectFrom('blockedAuthors').where('userId', '=', userId);

/** `readerId` is missing for a guest. */
export async function listReviews(db, productId, page, readerId) {
  const reviews = db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.userId')
    .selectAll('reviews')
    .select('users.name')
    .where('counted', '=', true)
    .$if(Boolean(readerId), (query) =>
      query.where('reviews.userId', 'not in', blockedBy(db, readerId).select('authorId')),
    );
  const signed = (review) => ({
    ...review,
    author: review.name?.split(/\s/)[0] ?? null,
    isOwn: review.userId === readerId,
  });
  const [listed, hasBlockedAuthors] = await Promise.all([
    pageOf(reviews, page, { productId }, 'reviews'),
    Boolean(readerId) &&
      anyRow(
        blockedBy(db, readerId).where(({ exists, selectFrom }) =>
          exists(
            selectFrom('reviews')
              .select('id')
              .whereRef('reviews.userId', '=', 'authorId')
              .where('productId', '=', productId)
              .where('counted', '=', true),
          ),
        ),
      ),
  ]);
  return { ...mapItems(listed, signed), hasBlockedAuthors };
}

async function readOthersReview(db, { userId }, id) {
  const review = await readReview(db, id);
  if (review.userId === userId) throw againstRule('own_review', 'This is your own review.');
  return review;
}

const insertOnce = (trx, table, row) =>
  trx
    .insertInto(table)
    .values(row)
    .onConflict((duplicate) => duplicate.doNothing())
    .returningAll()
    .executeTakeFirst();

/** Each shopper can put a review before staff once. It stays in view until they decide. */
export async function reportReview(trx, member, { reviewId, reason }) {
  await readOthersReview(trx, member, reviewId);
  const report = { userId: member.userId, reviewId, reason, createdAt: member.now };
  if (!(await insertOnce(trx, 'reviewReports', report))) return;
  await trx
    .updateTable('reviews')
    .set({ status: 'reported' })
    .where('id', '=', reviewId)
    .where('status', '=', 'shown')
    .execute();
}

export async function blockAuthor(trx, member, { reviewId }) {
  const { userId: authorId } = await readOthersReview(trx, member, reviewId);
  await insertOnce(trx, 'blockedAuthors', { userId: member.userId, authorId });
}

/** Undoes the blocks of those who have reviewed a product. */
export async function unblockAuthors(trx, { userId }, { productId }) {
  const authors = trx.selectFrom('reviews').select('userId').where('productId', '=', productId);
  await trx
    .deleteFrom('blockedAuthors')
    .where('userId', '=', userId)
    .where('authorId', 'in', authors)
    .execute();
}
