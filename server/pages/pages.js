import { readFileSync } from 'node:fs';
import { PAGE_SLUGS } from '../../rules/pages.js';
import { requireFreshEdit } from '../http/stale-edits.js';
import { readSettings } from '../settings/settings.js';

const TITLES = {
  terms: { titleEn: 'Terms of use', titleAr: 'شروط الاستخدام' },
  privacy: { titleEn: 'Privacy', titleAr: 'الخصوصية' },
  contact: { titleEn: 'Contact us', titleAr: 'تواصل معنا' },
  'delete-account': { titleEn: 'Deleting your account', titleAr: 'حذف حسابك' },
};

const standardText = (slug, language) =>
  readFileSync(new URL(`standard/${slug}.${language}.txt`, import.meta.url), 'utf8').trim();

const STANDARD = Object.fromEntries(
  PAGE_SLUGS.map((slug) => [slug, { en: standardText(slug, 'en'), ar: standardText(slug, 'ar') }]),
);

const pageOfRow = ({ slug, textEn, textAr, updatedAt }) => ({
  slug,
  ...TITLES[slug],
  textEn: textEn ?? STANDARD[slug].en,
  textAr: textAr ?? STANDARD[slug].ar,
  updatedAt,
});

/** Every page, and the shop's legal details, which end each of them. */
export async function readPages(db) {
  const rows = await db.selectFrom('pages').selectAll().execute();
  const items = PAGE_SLUGS.map((slug) => pageOfRow(rows.find((row) => row.slug === slug)));
  return { items, nextCursor: null, company: await readSettings(db) };
}

export async function changePage(trx, slug, edit, now) {
  const row = await trx
    .selectFrom('pages')
    .selectAll()
    .where('slug', '=', slug)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const changes = requireFreshEdit(pageOfRow(row), edit);
  if (Object.keys(changes).length === 0) return;
  await trx
    .updateTable('pages')
    .set({ ...changes, updatedAt: now })
    .where('slug', '=', slug)
    .execute();
}
