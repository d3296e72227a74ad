// The fields that outside clients rely on, in real replies.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refund } from './demo/driver.js';
import { busyShopper } from './testing/records.js';
import { useTestShop } from './testing/shop.js';

const shop = useTestShop();
const MONEY = /Aed$|^(?:subtotal|total|welcomeDiscount|deliveryFee|walletUsed|unitPrice)$/;

function assertFields(record, names) {
  for (const name of names.split(' ')) {
    const value = record[name];
    assert.notEqual(value, undefined, `${name} of ${names}`);
    if (value === null) continue;
    if (MONEY.test(name)) assert.match(value, /^-?\d+\.\d\d$/, name);
    if (/^id$|Id$/.test(name)) assert.equal(typeof value, 'string', name);
    if (/At$/.test(name)) assert.ok(new Date(value).toISOString().startsWith(value), name);
    if (/points$|multiplier$/i.test(name)) assert.equal(typeof value, 'number', name);
  }
}

test('each record has the fields of the data model, in their agreed types', async () => {
  const { staff, guest } = shop;
  const referencePrices = [{ sourceName: 'Souq One', priceAed: '120', checkedAt: '2027-01-05' }];
  const { id: productId, ...product } = await shop.addProduct('100', { referencePrices });
  const { shopper, delivered, request, withdrawal, ticket, application } = await busyShopper(shop, {
    id: productId,
    ...product,
  });
  const first = async (url) => {
    const list = await shopper.get(url);
    assertFields(list, 'items nextCursor');
    return list.items[0];
  };
  const order = await shopper.get(`/orders/${delivered.id}`);
  const shown = await guest.get(`/products/${productId}`);
  const cart = await shopper.put(`/cart/items/${productId}`, { qty: 1 });
  await shopper.post('/wallet/convert', { points: 100 });
  const campaign = {
    name: 'Eid',
    bonusMultiplier: 1.25,
    startsAt: '2030-01-01T00:00:00Z',
    endsAt: '2030-01-02T00:00:00Z',
  };

  for (const [record, ...names] of [
    [
      await shopper.get('/me'),
      'id authId phone phoneVerified email name birthday gender locale role referralCode',
      'referredBy lifetimePoints tier firstOrderUsed createdAt',
    ],
    [await first('/addresses'), 'id userId emirate area street building lat lng phone isDefault'],
    [await first('/categories'), 'id nameAr nameEn parentId sort'],
    [await first('/products'), 'id categoryId sellerId titleAr titleEn brand priceAed stock'],
    [
      shown,
      'id categoryId sellerId titleAr titleEn descAr descEn brand priceAed stock imageIds',
      'active avgRating reviewCount savingsPercent',
    ],
    [shown.referencePrices[0], 'id productId sourceName priceAed checkedAt'],
    [cart, 'subtotal welcomeDiscount deliveryFee walletUsed total points'],
    [cart.items[0], 'userId productId qty'],
    [
      order,
      'id userId addressSnapshot subtotal welcomeDiscount walletUsed total payMethod paymentRef',
      'status deliveredAt createdAt deliveryFee points',
    ],
    [order.items[0], 'productId title unitPrice qty'],
    [
      await refund(staff, request),
      'id orderId itemIds reason photoIds status refundAed shortfallAed',
    ],
    [await first('/points'), 'id userId type points multiplier orderId status clearsAt createdAt'],
    [
      await shopper.post('/rewards/follow'),
      'tier lifetimePoints clearedPoints pendingPoints nextTier pointsToNextTier canWithdraw',
    ],
    [await shopper.get('/wallet'), 'balanceAed'],
    [await first('/wallet'), 'id userId amountAed reason refId createdAt'],
    [withdrawal, 'id userId iban amountAed points status'],
    [
      await shopper.post('/reviews', { orderId: order.id, productId, rating: 5, text: 'Good' }),
      'id userId productId orderId rating text photoIds createdAt',
    ],
    [
      await staff.post('/staff/campaigns', campaign),
      'id name nameAr bonusMultiplier startsAt endsAt categoryIds',
    ],
    [
      await staff.patch('/staff/settings', { deliveryFeeAed: '12' }),
      'launchPeriodEndsAt deliveryFeeAed',
    ],
    [application, 'id userId company licenceNo categories contact status'],
    [ticket, 'id userId orderId topic status'],
    [ticket.messages[0], 'ticketId fromStaff text photoId createdAt'],
  ])
    assertFields(record, names.join(' '));
});
