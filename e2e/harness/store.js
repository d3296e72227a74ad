import { randomUUID } from 'node:crypto';
import { picture } from '../../server/testing/uploads.js';

export const ADDRESS = {
  emirate: 'sharjah',
  area: 'Al Majaz',
  street: 'Corniche Street',
  building: 'Tower 4',
};

/** A category that no campaign covers, with a name that no other has. */
export function addCategory(shop, fields) {
  const tag = randomUUID().slice(0, 4);
  return shop.staff.post('/staff/categories', {
    nameEn: `Aisle ${tag}`,
    nameAr: `قسم ${tag}`,
    sort: 1000,
    ...fields,
  });
}

export const addProduct = async (shop, priceAed, fields = {}) =>
  shop.staff.post('/staff/products', {
    categoryId: fields.categoryId ?? (await addCategory(shop)).id,
    titleEn: 'Brass dallah',
    titleAr: 'دلة نحاسية',
    brand: 'Saqr',
    priceAed,
    stock: 50,
    ...fields,
  });

export async function uploadPicture(shop, { token }) {
  const body = new FormData();
  body.append('file', new Blob([await picture().jpeg().toBuffer()]), 'picture.jpg');
  const reply = await fetch(`${shop.origin}/media`, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${token}` },
  });
  return (await reply.json()).id;
}

export const addAddress = (shopper, fields) =>
  shopper.post('/addresses', { ...ADDRESS, phone: shopper.user.phone, ...fields });

/** A new Guard with an address and one of each of `products` in the cart. */
export async function shopperWithCart(shop, ...products) {
  const shopper = await shop.newShopper();
  await addAddress(shopper);
  for (const { id } of products) await shopper.put(`/cart/items/${id}`, { qty: 1 });
  return shopper;
}

/** A role's element whose name holds `text`, for cards and choices that say more than one thing. */
export const holding = (app, role, text) => app.page.getByRole(role, { name: text });

export const payMethod = (app, method) =>
  app.page
    .getByRole('radio')
    .filter({ has: app.page.getByText(app.t(`checkout.methods.${method}`), { exact: true }) });

/** Waits until a line of the price breakdown shows `value`. */
export const seeFigure = (app, line, value) =>
  app.page
    .getByText(app.t(`checkout.price.${line}`), { exact: true })
    .filter({ visible: true })
    .locator('../..')
    .getByText(value, { exact: true })
    .waitFor();

export async function typeAddress(app, { emirate, ...lines } = ADDRESS) {
  await app.field('addresses.fields.emirate').selectOption(emirate);
  for (const [name, text] of Object.entries(lines))
    await app.field(`addresses.fields.${name}`).fill(text);
}

/** Opens the card sheet and fills in one of the demo's cards. Gives the button that pays. */
export async function enterCard(app, total, outcome = 'approved') {
  await app.button('checkout.toCard').click();
  await app.button(`checkout.card.${outcome}`).click();
  return app.button('checkout.card.pay', { total });
}

/** Waits for the Order screen, and gives its order's id. */
export async function orderShown({ page }) {
  await page.waitForURL(/\/orders\/[\w-]+$/);
  return page.url().split('/').at(-1);
}
