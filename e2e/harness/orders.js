import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export { askToReturn, buy, deliver, refund } from '../../server/demo/driver.js';

/** A product of the test's own, in a category with no campaign, so that its points are known. */
export async function addProduct(shop, priceAed, fields) {
  const category = await shop.staff.post('/staff/categories', { nameEn: randomUUID(), sort: 999 });
  return shop.staff.post('/staff/products', {
    categoryId: category.id,
    titleEn: 'Saqr wireless headphones',
    titleAr: 'سماعات صقر اللاسلكية',
    brand: 'Saqr',
    priceAed,
    stock: 100,
    ...fields,
  });
}

/** Presses the form's photo button, and picks a picture as large as a camera's, or `buffer`. */
export async function pickPhoto(app, buffer) {
  const create = { width: 2400, height: 1800, channels: 3, background: '#7fa8c9' };
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.button('support.photos.add').click(),
  ]);
  await chooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await sharp({ create }).jpeg().toBuffer()),
  });
}

export async function attachPhoto(app) {
  await Promise.all([app.page.waitForResponse('**/media'), pickPhoto(app)]);
  await app.page.getByLabel(app.t('support.photos.sending')).waitFor({ state: 'detached' });
}

/** Waits until a private photo on the page has really been fetched and drawn. */
export const seePrivatePhoto = (app) =>
  app.page.waitForFunction(
    (label) => document.querySelector(`[aria-label="${label}"] img`)?.naturalWidth > 0,
    app.t('support.photos.enlarge'),
  );
