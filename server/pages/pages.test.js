import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAGE_SLUGS } from '../../rules/pages.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();

const html = async (path) => (await shop.app.inject(`/pages/${path}`)).body;

test('every page has a standard text in both languages, at a public address', async () => {
  const { items } = await shop.guest.get('/pages');
  assert.deepEqual(
    items.map(({ slug }) => slug),
    PAGE_SLUGS,
  );
  assert.match(await html('delete-account'), /<h2>How<\/h2><ul><li>Sign in[^<]+<\/li><li>/);
  for (const slug of PAGE_SLUGS)
    assert.match(await html(`${slug}?lang=ar`), /dir="rtl"[^]+<main><p>\p{Script=Arabic}/u);
  assert.equal((await shop.app.inject('/pages/other')).statusCode, 404);
});

test("staff's words and the legal details show as text, and the other language stays", async () => {
  const arabic = await html('contact?lang=ar');
  await shop.staff.patch('/staff/pages/contact', { textEn: '# <i>Call</i>\r\n\r\n04 & 05' });
  await shop.staff.patch('/staff/settings', { legalName: 'A <b> LLC' });
  const english = await html('contact');
  assert.match(english, /<main><h2>&lt;i&gt;Call&lt;\/i&gt;<\/h2><p>04 &amp; 05<\/p><\/main>/);
  assert.match(english, /A &lt;b&gt; LLC/);
  const mainOf = (page) => /<main>.*<\/main>/.exec(page)[0];
  assert.equal(mainOf(await html('contact?lang=ar')), mainOf(arabic));
});

test("an edit does not undo a colleague's unseen", async () => {
  const [{ textEn }] = (await shop.guest.get('/pages')).items;
  const save = (text) => shop.staff.patch('/staff/pages/terms', { textEn: text, seen: { textEn } });
  await save('First');
  await assert.rejects(save('Second'), { status: 409, code: 'edit_conflict' });
  assert.match(await html('terms'), /<p>First<\/p>/);
});
