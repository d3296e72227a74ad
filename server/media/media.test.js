import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY_MS } from '../../rules/time.js';
import { askToReturn, buy, deliver } from '../demo/driver.js';
import { useTestShop } from '../testing/shop.js';
import { picture, sendFile, uploadPhoto } from '../testing/uploads.js';
import { SIZES, reencode } from './encoding.js';
import { attachPhotos } from './photos.js';
import { MAX_DAILY_UPLOADS, fileName, sweepMedia } from './pictures.js';

const shop = useTestShop();

const view = (id, client) =>
  shop.app.inject({
    url: `/media/${id}`,
    headers: client?.token && { authorization: `Bearer ${client.token}` },
  });
const statuses = (id, ...clients) =>
  Promise.all(clients.map(async (client) => (await view(id, client)).statusCode));
const fileCount = async (id) =>
  (await Promise.all(SIZES.map((size) => shop.gateways.media.read(fileName(id, size))))).filter(
    Boolean,
  ).length;

async function shopperWithOrder() {
  const shopper = await shop.signUp();
  const product = await shop.addProduct('40');
  const order = await deliver(shop.staff, await buy(shopper, [[product]]));
  const review = (photoIds) =>
    shopper.post('/reviews', { orderId: order.id, productId: product.id, rating: 5, photoIds });
  return { shopper, product, order, review };
}

test('a photo comes back upright, smaller and with no metadata', async () => {
  const original = await picture(3200, 1600)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 12/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { id } = (await sendFile(shop, shop.staff, '/media', original)).json();
  for (const [query, size] of [
    ['', [800, 1600]],
    ['?size=thumb', [200, 400]],
  ]) {
    const { rawPayload } = await view(id + query, shop.staff);
    const { width, height, exif, xmp } = await sharp(rawPayload).metadata();
    assert.deepEqual([width, height, exif, xmp], [...size, undefined, undefined]);
  }
});

test('a large picture that must be held whole is shrunk too, or refused if it is cut short', async () => {
  const png = await picture(2400, 1500).png().toBuffer();
  const send = async (bytes) => (await sendFile(shop, shop.staff, '/media', bytes)).json();
  for (const bytes of [png, Buffer.concat([png], 3e6)]) {
    const { rawPayload } = await view((await send(bytes)).id, shop.staff);
    const { width, height } = await sharp(rawPayload).metadata();
    assert.deepEqual([width, height], [1600, 1000]);
  }
  assert.equal((await send(png.subarray(0, png.length / 2))).error.code, 'not_an_image');
});

test('files that have been taken, or refused, no longer count as waiting', async () => {
  for (let sent = 0; sent < 210; sent++) {
    assert.equal((await sendFile(shop, shop.staff, '/media', 'x')).statusCode, 422);
    await assert.rejects(shop.staff.post('/media', {}), { code: 'file_required' });
  }
});

test('photos that are encoded at the same time do not disturb each other', async () => {
  const bytes = await picture(64, 64).png().toBuffer();
  const outcomes = await Promise.allSettled(Array.from({ length: 300 }, () => reencode(bytes)));
  assert.deepEqual(
    outcomes.filter(({ status }) => status === 'rejected'),
    [],
  );
});

test('what is not a whole photo of a sane size is refused', async () => {
  const jpeg = await picture(600, 600).jpeg().toBuffer();
  const cases = [
    ['hello', 422, 'not_an_image'],
    ['', 422, 'not_an_image'],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 422, 'not_an_image'],
    [jpeg.subarray(0, jpeg.length / 2), 422, 'not_an_image'],
    [await picture(5000, 3600).png().toBuffer(), 422, 'photo_too_many_pixels'],
    [
      await picture(5000, 3600).jpeg({ progressive: true }).toBuffer(),
      422,
      'photo_too_many_pixels',
    ],
    [await picture(20_000, 8).png().toBuffer(), 422, 'photo_too_many_pixels'],
    [Buffer.concat([jpeg], 10 * 1024 * 1024 + 1), 413, 'too_large'],
  ];
  for (const [bytes, status, code] of cases) {
    const reply = await sendFile(shop, shop.staff, '/media', bytes);
    assert.deepEqual([reply.statusCode, reply.json().error.code], [status, code]);
  }
  await assert.rejects(shop.staff.post('/media', {}), { code: 'file_required' });
  await assert.rejects(shop.guest.post('/media', {}), { status: 401 });
});

test('a return’s photo is for its owner and staff only', async () => {
  const { shopper, product, order } = await shopperWithOrder();
  const id = await uploadPhoto(shop, shopper);
  await askToReturn(shopper, order, [[product]], { photoIds: [id] });
  assert.deepEqual(
    await statuses(id, shopper, shop.staff, await shop.signUp(), shop.guest, { token: 'stale' }),
    [200, 200, 404, 404, 404],
  );
  assert.equal((await view(id, shopper)).headers['cache-control'], 'private, no-store');
  await assert.rejects(shop.addProduct('5', { imageIds: [id] }), { code: 'photo_unknown' });
});

test('staff can show a private photo to one shopper', async () => {
  const [shopper, id] = [await shop.signUp(), await uploadPhoto(shop, shop.staff)];
  await attachPhotos(shop.db, shop.staff.user.id, [id], { shownTo: shopper.user.id });
  assert.deepEqual(await statuses(id, shopper, await shop.signUp()), [200, 404]);
});

test('a product or a category makes its picture public', async () => {
  const uses = [
    (id) => shop.addProduct('5', { imageIds: [id] }),
    (id) => shop.addCategory({ imageId: id }),
  ];
  for (const use of uses) {
    const id = await uploadPhoto(shop, shop.staff);
    assert.equal((await view(id)).statusCode, 404);
    await use(id);
    assert.match((await view(id)).headers['cache-control'], /^public.*immutable/);
  }
});

test('a picture finds its product by the SKU in its name, and replaces its namesake', async () => {
  for (const sku of ['KT-1', 'KT-1-RED', '1234', 'AB/9']) await shop.addProduct('5', { sku });
  const productFor = (name) =>
    shop.staff.get(`/staff/products/for-picture?fileName=${encodeURIComponent(name)}`);
  const names = {
    'kt-1.JPG': 'KT-1',
    'KT-1 (2).png': 'KT-1',
    'side_KT-1-RED_2.jpg': 'KT-1-RED',
    '1234-3.jpg': '1234',
    'AB_9.webp': 'AB/9',
  };
  for (const [name, sku] of Object.entries(names)) assert.equal((await productFor(name)).sku, sku);
  for (const name of ['IMG_1234.jpg', 'KT-10.jpg'])
    await assert.rejects(productFor(name), { code: 'picture_unmatched' });

  const { id } = await productFor('KT-1.jpg');
  const sent = [];
  for (const fileName of ['KT-1.jpg', 'KT-1-2.jpg', 'KT-1.jpg']) {
    sent.push(await uploadPhoto(shop, shop.staff));
    await shop.staff.post(`/staff/products/${id}/pictures`, { fileName, imageId: sent.at(-1) });
  }
  assert.deepEqual((await shop.guest.get(`/products/${id}`)).imageIds, [sent[2], sent[1]]);
  assert.deepEqual(await statuses(sent[2], shop.guest), [200]);
});

test('a deleted account’s photos go at once, and their files with the next sweep', async () => {
  const { shopper, review } = await shopperWithOrder();
  const id = await uploadPhoto(shop, shopper);
  await assert.rejects(review([await uploadPhoto(shop, shop.staff)]), { code: 'photo_unknown' });
  await review([id]);
  assert.deepEqual(await statuses(id, shop.guest), [200]);
  await shopper.delete('/me');
  assert.deepEqual(await statuses(id, shop.guest, shop.staff), [404, 404]);
  await sweepMedia(shop);
  assert.equal(await fileCount(id), 0);
});

test('a shopper’s uploads are limited by the day, also when sent at once', async () => {
  const shopper = await shop.signUp();
  const send = () => uploadPhoto(shop, shopper);
  const ids = await Promise.all(Array.from({ length: MAX_DAILY_UPLOADS + 3 }, send));
  assert.equal(ids.filter(Boolean).length, MAX_DAILY_UPLOADS);
  assert.equal((await sendFile(shop, shopper, '/media', 'x')).statusCode, 429);
  shop.clock.advanceWallTime(DAY_MS);
  assert.ok(await send());
});

test('an upload that nothing takes up is swept after a day', async () => {
  const [used, loose] = [await uploadPhoto(shop, shop.staff), await uploadPhoto(shop, shop.staff)];
  await shop.addProduct('5', { imageIds: [used] });
  await sweepMedia(shop);
  assert.equal(await fileCount(loose), 2);
  shop.clock.advanceWallTime(DAY_MS + 1);
  await sweepMedia(shop);
  assert.deepEqual([await fileCount(used), await fileCount(loose)], [2, 0]);
  await assert.rejects(shop.addProduct('5', { imageIds: [loose] }), { code: 'photo_unknown' });
});
