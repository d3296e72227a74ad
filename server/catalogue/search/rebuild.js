import { sql } from 'kysely';
import { json } from '../../db/helpers.js';
import { lockForBulkWrite } from '../locks.js';
import { indexEntryOf } from './lexemes.js';
import { learnSpellings } from './spelling.js';

/** Raise it when a change to words.js, lexemes.js or word-lists.json changes what is stored. */
const INDEX_VERSION = 2;
const BATCH_ROWS = 2_000;

const isCurrent = async (db) =>
  (await db.selectFrom('searchIndex').select('version').executeTakeFirst()).version >=
  INDEX_VERSION;

/** Indexes every product again if an older version did it last. Safe at every start. */
export async function rebuildSearchIndex(db) {
  if (await isCurrent(db)) return;
  await db.transaction().execute(async (trx) => {
    await lockForBulkWrite(trx);
    if (await isCurrent(trx)) return;
    const inOrder = trx
      .selectFrom('products')
      .select(['id', 'titleEn', 'titleAr', 'brand', 'categoryPath'])
      .orderBy('id')
      .limit(BATCH_ROWS);
    for (let products = await inOrder.execute(); products.length > 0;) {
      const entries = products.map(indexEntryOf);
      const rows = products.map(({ id }, at) => ({ id, words: entries[at].tsvector }));
      await sql`update products set words = given.words
        from jsonb_to_recordset(${json(rows)}::text::jsonb) given (id uuid, words tsvector)
        where products.id = given.id`.execute(trx);
      await learnSpellings(
        trx,
        entries.flatMap(({ tokens }) => tokens),
      );
      products = await inOrder.where('id', '>', products.at(-1).id).execute();
    }
    await trx.updateTable('searchIndex').set({ version: INDEX_VERSION }).execute();
  });
}
