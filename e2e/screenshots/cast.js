// The people and records that the scenes show: the demo's own, and rarer lives made through the API.
import { busyShopper } from '../../server/testing/records.js';
import { signInByEmail } from '../harness/api.js';
import { DEMO_CODE, newPhone } from '../harness/index.js';
import { askToReturn, buy, deliver, grant, newQueen, refund } from '../harness/rewards.js';
import { addAddress, uploadPicture } from '../harness/store.js';

const itemsOf = async (client, path) => (await client.get(path)).items;

/** A demo account, with its `entries` and `orders`. */
async function member(shop, role) {
  const account = await shop.account(role);
  const entries = await itemsOf(account, '/points');
  return { ...account, entries, orders: await itemsOf(account, '/orders') };
}

export async function demoCast(shop) {
  const [scout, guard, queen] = await Promise.all(
    ['scout', 'guard', 'queen'].map((role) => member(shop, role)),
  );
  const products = await itemsOf(shop.api, '/products?featured=true');
  const [campaign] = (await shop.api.get('/shop')).campaigns;
  const [boosted] = await itemsOf(shop.api, `/products?categoryId=${campaign.categoryIds[0]}`);
  const product = products.find(({ reviewCount }) => reviewCount > 0) ?? products[0];
  return { staff: shop.staff, scout, guard, queen, products, product, boosted };
}

/** Reviews two products, spends every point and returns the goods, at a cost to the referrer too. */
async function spentThenReturned(shop, goods) {
  const referrer = await shop.newShopper();
  const { referralCode } = referrer.user;
  const returner = await shop.newShopper({ afterLaunch: true, referralCode });
  const lines = goods.map((product) => [product]);
  const order = await deliver(shop.staff, await buy(returner, lines));
  for (const { id } of goods)
    await returner.post('/reviews', {
      orderId: order.id,
      productId: id,
      rating: 4,
      text: 'Works well.',
    });
  for (const shopper of [returner, referrer]) {
    const { clearedPoints } = await shopper.get('/rewards');
    await shopper.post('/wallet/convert', { points: clearedPoints });
  }
  await refund(shop.staff, await askToReturn(returner, order, lines));
  return { referrer, returner, returned: order };
}

async function reusedPhone(shop) {
  const phone = newPhone();
  await (await shop.newShopper({ phone })).delete('/me');
  const shopper = await signInByEmail(shop.origin, 'second@example.com');
  await shop.api.post('/auth/otp/request', { phone });
  await shopper.post('/me/phone', { phone, code: DEMO_CODE });
  return shopper;
}

async function dropped(shop) {
  const shopper = await shop.newShopper({ afterLaunch: true });
  const gift = await grant(shop, shopper, 4700);
  await shopper.post('/rewards/seen', { tier: 'guard' });
  await shop.staff.post(`/staff/shoppers/${shopper.user.id}/grants/${gift.id}/reverse`, {
    reason: 'Given twice',
  });
  return shopper;
}

async function fillCart(shopper, products) {
  for (const { id } of products) await shopper.put(`/cart/items/${id}`, { qty: 1 });
  return shopper;
}

export async function wholeCast(shop) {
  const demo = await demoCast(shop);
  const { guard, products, product, boosted } = demo;
  const wellStocked = products.filter(({ stock }) => stock > 10);
  await fillCart(guard, [product, boosted]);

  const busy = await busyShopper(
    { staff: shop.staff, signUp: shop.newShopper },
    wellStocked[2],
    (shopper) => uploadPicture(shop, shopper),
  );
  await shop.staff.post(`/staff/tickets/${busy.ticket.id}/messages`, {
    text: 'It left our warehouse this morning.',
  });
  const firstBuyer = await fillCart(await shop.newShopper({ afterLaunch: true }), [boosted]);
  await addAddress(firstBuyer);
  const promoted = await newQueen(shop);
  await promoted.post('/rewards/seen', { tier: 'guard' });

  return {
    ...demo,
    ...(await spentThenReturned(shop, wellStocked.slice(0, 2))),
    busy,
    customer: busy.shopper,
    firstBuyer,
    promoted,
    demoted: await dropped(shop),
    reuser: await reusedPhone(shop),
    phoneless: await signInByEmail(shop.origin, 'shopper@example.com'),
    newcomer: await shop.newShopper({ afterLaunch: true }),
    welcomedScout: await shop.newShopper({ afterLaunch: true }),
    welcomedGuard: await shop.newShopper(),
  };
}
