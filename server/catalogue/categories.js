import { anyOf, newId } from '../db/helpers.js';
import { againstRule, conflict, found } from '../http/errors.js';
import { requireFreshEdit } from '../http/stale-edits.js';
import { publishPictures } from '../media/photos.js';
import { lockCatalogue } from './locks.js';
import { nameKey } from './search/words.js';

const MAX_DEPTH = 5;
const COLUMNS = ['id', 'parentId', 'path', 'nameEn', 'nameAr', 'imageId', 'sort'];

export const listCategories = (db) =>
  db.selectFrom('categories').select(COLUMNS).orderBy('sort').orderBy('id').execute();

const nameKeysOf = ({ nameEn, nameAr }) => [nameEn, nameAr].filter(Boolean).map(nameKey);

/** The categories with these ids, all of which must exist. */
export async function requireCategories(db, ids) {
  const known = await db
    .selectFrom('categories')
    .select(COLUMNS)
    .where('id', '=', anyOf(ids))
    .execute();
  if (known.length < new Set(ids).size) throw againstRule('category_unknown', 'No such category.');
  return known;
}

async function saveCategory(trx, staffId, category, categories) {
  const names = nameKeysOf(category);
  const isTwin = (other) =>
    other.id !== category.id &&
    other.parentId === category.parentId &&
    nameKeysOf(other).some((name) => names.includes(name));
  if (categories.some(isTwin)) {
    throw conflict('category_name_taken', 'A category beside this one has that name.');
  }
  await publishPictures(trx, staffId, category.imageId ? [category.imageId] : []);
  return trx
    .insertInto('categories')
    .values(category)
    .onConflict((clash) => clash.column('id').doUpdateSet(category))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function createCategory(trx, staffId, { parentId = null, ...form }) {
  await lockCatalogue(trx);
  const categories = await listCategories(trx);
  const above = parentId ? (await requireCategories(trx, [parentId]))[0].path : [];
  if (above.length >= MAX_DEPTH) {
    throw againstRule('category_too_deep', `Categories go at most ${MAX_DEPTH} levels deep.`);
  }
  const id = newId();
  const sort = form.sort ?? (categories.at(-1)?.sort ?? 0) + 1;
  const category = { ...form, id, parentId, path: [...above, id], sort };
  return saveCategory(trx, staffId, category, categories);
}

export async function changeCategory(trx, staffId, id, body) {
  await lockCatalogue(trx);
  const categories = await listCategories(trx);
  const category = found(
    categories.find((candidate) => candidate.id === id),
    'category',
  );
  return saveCategory(
    trx,
    staffId,
    { ...category, ...requireFreshEdit(category, body) },
    categories,
  );
}
