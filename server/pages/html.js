import escape from 'escape-html';
import { pageBlocks } from '../../rules/pages.js';
import { dubaiDay } from '../../rules/time.js';

const LANGUAGES = {
  en: {
    suffix: 'En',
    dir: 'ltr',
    name: 'English',
    other: 'ar',
    shop: 'Open the shop',
    updated: 'Updated',
    trn: 'TRN',
  },
  ar: {
    suffix: 'Ar',
    dir: 'rtl',
    name: 'العربية',
    other: 'en',
    shop: 'افتح المتجر',
    updated: 'آخر تحديث',
    trn: 'رقم التسجيل الضريبي',
  },
};

const STYLE = `
:root { color-scheme: light dark }
body { margin: 0; font: 1rem/1.7 system-ui, sans-serif; overflow-wrap: anywhere;
  background: light-dark(#fbf7ff, #140a1f); color: light-dark(#241433, #f6effc) }
header { background: linear-gradient(90deg, #5c0099, #9d00ff); border-radius: 0 0 26px 26px }
header, header a { color: #fff }
header > div, main, footer { max-width: 40rem; margin: auto; padding: 1rem }
nav { display: flex; flex-wrap: wrap; gap: 0 1.25rem; justify-content: space-between }
nav a { padding: 0.6rem 0 }
h1 { margin: 0.5rem 0; line-height: 1.2 }
h2 { margin: 1.5rem 0 0; font-size: 1.2rem }
p, ul { margin: 0.5rem 0 }
footer { border-top: 1px solid light-dark(#e9e0f2, #3a2950); font-size: 0.9rem }
footer a { color: light-dark(#7b00cc, #d4a0ff) }`;

const TAGS = {
  heading: (text) => `<h2>${text}</h2>`,
  item: (text) => `<ul><li>${text}</li></ul>`,
  paragraph: (text) => `<p>${text}</p>`,
};

const textHtml = (text) =>
  pageBlocks(text)
    .map((block) => TAGS[block.kind](escape(block.text)))
    .join('')
    .replaceAll('</ul><ul>', '');

/** One of the pages as a document that needs no script, for the app stores and for links. */
export function pageHtml({ items, company }, slug, language) {
  const { suffix, dir, other, ...words } = LANGUAGES[language];
  const page = items.find((one) => one.slug === slug);
  const title = escape(page[`title${suffix}`]);
  const ofCompany = (field) => company[`${field}${suffix}`] ?? company[field];
  const smallPrint = [
    ofCompany('legalName'),
    ofCompany('legalAddress'),
    company.trn && `${words.trn} ${company.trn}`,
    page.updatedAt && `${words.updated} ${dubaiDay(page.updatedAt)}`,
  ].filter(Boolean);
  const links = items
    .filter((one) => one !== page)
    .map((one) => `<a href="${one.slug}?lang=${language}">${escape(one[`title${suffix}`])}</a>`);
  return `<!doctype html>
<html lang="${language}" dir="${dir}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<header><div>
<nav><a href="/app/">${words.shop}</a><a href="?lang=${other}" lang="${other}">${LANGUAGES[other].name}</a></nav>
<h1>${title}</h1>
</div></header>
<main>${textHtml(page[`text${suffix}`])}</main>
<footer>${smallPrint.map((line) => `<p><bdi>${escape(line)}</bdi></p>`).join('')}<nav>${links.join('')}</nav></footer>
</html>`;
}
