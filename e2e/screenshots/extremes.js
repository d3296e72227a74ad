// Long names, large figures and last units, for the scenes of several areas.
import { receive } from '../../server/testing/rewards.js';
import { grant, newQueen } from '../harness/rewards.js';
import { addAddress, addProduct, shopperWithCart } from '../harness/store.js';
import { scene } from './steps.js';

const LONG_NAMES = {
  titleEn: 'Professional dual-boiler espresso machine with conical grinder, brushed steel, 2.8 L',
  titleAr: 'ماكينة إسبريسو احترافية بغلايتين مع مطحنة مخروطية، فولاذ مصقول، سعة 2.8 لتر',
  brand: 'Northern Emirates Coffee Works',
};

const stock = (shop, { boosted: { categoryId, imageIds } }, price, fields) =>
  addProduct(shop, price, { categoryId, imageIds, ...fields });

/** A Queen with six-figure points, and a costly cart of long names. */
async function bigSpender(shop, cast) {
  const costly = await stock(shop, cast, '12499.75', LONG_NAMES);
  const shopper = await newQueen(shop);
  await receive(shop, shopper, [[costly, 10]]);
  await grant(shop, shopper, 150_000);
  await shopper.post('/wallet/convert', { points: 12_300 });
  await addAddress(shopper, {
    area: 'Mohammed Bin Rashid City, District One West',
    building: 'The Residences, Tower 12, apartment 4507',
    recipient: 'Reception, ground floor',
  });
  await shopper.put(`/cart/items/${costly.id}`, { qty: 10 });
  await shopper.put(`/cart/items/${cast.product.id}`, { qty: 1 });
  return { shopper, costly };
}

export const large = (name, screen, more) =>
  scene(`${name}-large`, screen, 'shopper', { arrange: bigSpender, ...more });

/** A new Guard with one cheap product, the last of its kind, in the cart. */
export async function lastUnit(shop, cast) {
  const scarce = await stock(shop, cast, '39', { stock: 1 });
  const shopper = await shopperWithCart(shop, scarce);
  const sellOut = () =>
    shop.staff.patch(`/staff/products/${scarce.id}`, { stock: 0, stockSeen: 1 });
  return { shopper, scarce, sellOut };
}

export async function soldOut(shop, cast) {
  const arranged = await lastUnit(shop, cast);
  await arranged.sellOut();
  return arranged;
}
