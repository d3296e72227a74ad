// Pictures that find their product by the SKU in their file's name.
import { z } from 'zod';
import { MAX_PRODUCT_PICTURES, pictureName } from '../../rules/forms/catalogue.js';
import { id } from '../../rules/forms/fields.js';
import { againstRule, found } from '../http/errors.js';
import { done, idParams } from '../http/schemas.js';
import { publishNamedPicture } from '../media/photos.js';
import { lockCatalogue } from './locks.js';
import { productsWith, skuKey } from './store.js';

const MAX_PARTS = 12;
const SHORTEST_BARCODE = 8;

/** Each run of a name's parts. A short number counts only at the start: IMG_1234 is no SKU 1234. */
function possibleSkus(fileName) {
  const name = skuKey(fileName.replace(/\.[a-z]{3,4}$/i, ''));
  const parts = [...name.matchAll(/[\p{L}\p{N}]+/gu)].slice(0, MAX_PARTS);
  const runs = parts.flatMap((first, at) =>
    parts
      .slice(at)
      .map((last) => name.slice(first.index, last.index + last[0].length))
      .filter((run) => at === 0 || /\p{L}/u.test(run) || run.length >= SHORTEST_BARCODE),
  );
  // A file's name cannot hold a slash.
  return [...new Set([name, ...runs, ...runs.map((run) => run.replace(/[_-]/g, '/'))])];
}

async function productNamedIn(db, fileName) {
  const products = await productsWith(db, 'sku_key', possibleSkus(fileName));
  const [longest, next] = products.sort((a, b) => b.sku.length - a.sku.length);
  if (!longest) throw againstRule('picture_unmatched', 'No product has a SKU in this name.');
  if (next?.sku.length === longest.sku.length) {
    throw againstRule('picture_ambiguous', 'The name holds the SKUs of several products.');
  }
  return longest;
}

/** Adds the picture last, or in place of the product's picture of the same name. */
async function addPicture(trx, staffId, productId, { imageId, fileName }) {
  await lockCatalogue(trx);
  const { imageIds } = found((await productsWith(trx, 'id', [productId]))[0], 'product');
  const replacedId = await publishNamedPicture(trx, staffId, imageId, fileName, imageIds);
  const pictures = new Set([
    ...imageIds.map((old) => (old === replacedId ? imageId : old)),
    imageId,
  ]);
  if (pictures.size > MAX_PRODUCT_PICTURES) {
    const limit = MAX_PRODUCT_PICTURES;
    throw againstRule('pictures_full', `A product has at most ${limit} pictures.`, { limit });
  }
  await trx
    .updateTable('products')
    .set({ imageIds: [...pictures] })
    .where('id', '=', productId)
    .execute();
}

export function namedPictureRoutes(app, { db }) {
  app.get(
    '/staff/products/for-picture',
    {
      schema: {
        summary: 'The product whose SKU is in the name of this file',
        querystring: z.object({ fileName: pictureName }),
        response: { 200: z.object({ id: z.string(), sku: z.string() }) },
      },
    },
    ({ query }) => productNamedIn(db, query.fileName),
  );

  app.post(
    '/staff/products/:id/pictures',
    {
      config: { logAs: 'product_picture_added' },
      schema: {
        params: idParams,
        body: z.object({ imageId: id, fileName: pictureName }),
        response: { 200: done },
      },
    },
    (request) =>
      request.commit((trx) => addPicture(trx, request.user.id, request.params.id, request.body)),
  );
}
