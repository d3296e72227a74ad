// What staff can see of search, and change in it.
import { z } from 'zod';
import { synonymsChangeForm, synonymsForm } from '../../../rules/forms/catalogue.js';
import { newId } from '../../db/helpers.js';
import { againstRule, found } from '../../http/errors.js';
import { count, done, idParams, listOf, wholeList } from '../../http/schemas.js';
import { requireFreshEdit, withSeen } from '../../http/stale-edits.js';
import { forgetDictionary } from './dictionary.js';
import { listMisses } from './misses.js';

const MAX_SYNONYM_GROUPS = 2_000;

const synonyms = z.object({
  id: z.string(),
  words: z.array(z.string()).describe('Each finds the others'),
  alsoFinds: z.array(z.string()).describe('Narrower words, which do not find `words` in turn'),
});

const miss = z.object({
  query: z.string(),
  searches: count,
  lastOn: z.string().meta({ format: 'date' }),
});

const listSynonyms = (db) =>
  db.selectFrom('searchSynonyms').selectAll().orderBy('seq', 'desc').execute();

async function addSynonyms(trx, form) {
  if ((await listSynonyms(trx)).length >= MAX_SYNONYM_GROUPS) {
    throw againstRule('too_many', `At most ${MAX_SYNONYM_GROUPS} groups.`, {
      limit: MAX_SYNONYM_GROUPS,
    });
  }
  return trx
    .insertInto('searchSynonyms')
    .values({ id: newId(), ...form })
    .returningAll()
    .executeTakeFirst();
}

async function changeSynonyms(trx, id, body) {
  const group = trx
    .selectFrom('searchSynonyms')
    .select(['id', 'words', 'alsoFinds'])
    .where('id', '=', id);
  const before = found(await group.forUpdate().executeTakeFirst(), 'synonyms');
  const changed = { ...before, ...requireFreshEdit(before, body) };
  await trx.updateTable('searchSynonyms').set(changed).where('id', '=', id).execute();
  return changed;
}

export function staffSearchRoutes(app, { db }) {
  const commit = (request, work) => request.commit(work).finally(() => forgetDictionary(db));
  const response = { 200: synonyms };

  app.get(
    '/staff/search/misses',
    {
      schema: {
        summary: 'The most frequent searches that find nothing',
        response: { 200: listOf(miss) },
      },
    },
    async () => wholeList(await listMisses(db)),
  );

  app.get('/staff/synonyms', { schema: { response: { 200: listOf(synonyms) } } }, async () =>
    wholeList(await listSynonyms(db)),
  );

  app.post(
    '/staff/synonyms',
    { config: { logAs: 'synonyms_added' }, schema: { body: synonymsForm, response } },
    (request) => commit(request, (trx) => addSynonyms(trx, request.body)),
  );

  app.patch(
    '/staff/synonyms/:id',
    {
      config: { logAs: 'synonyms_changed' },
      schema: { params: idParams, body: withSeen(synonymsChangeForm), response },
    },
    (request) => commit(request, (trx) => changeSynonyms(trx, request.params.id, request.body)),
  );

  app.delete(
    '/staff/synonyms/:id',
    {
      config: { logAs: 'synonyms_removed' },
      schema: { params: idParams, response: { 200: done } },
    },
    (request) =>
      commit(request, async (trx) => {
        await trx.deleteFrom('searchSynonyms').where('id', '=', request.params.id).execute();
      }),
  );
}
