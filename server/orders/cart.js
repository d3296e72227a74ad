import { bestCampaign } from '../../rules/points.js';
import { MAX_CART_LINES, earningBase, priceOrder } from '../../rules/pricing.js';
import { TIERS, promotionByOrder, tierAfter } from '../../rules/tiers.js';
import { anyOf, anyRow, literal } from '../db/helpers.js';
import { againstRule, missing } from '../http/errors.js';
import { liveCampaigns } from '../rewards/campaigns.js';
import { whileOpen } from '../rewards/shoppers.js';
import { readSettings } from '../shop/settings.js';
import { walletBalance } from '../wallet/wallet.js';

export const removeFromCart = (db, userId, productIds) =>
  db
    .deleteFrom('cartItems')
    .where('userId', '=', userId)
    .where('productId', '=', anyOf(productIds))
    .execute();

export const emptyCart = (db, userId) =>
  db.deleteFrom('cartItems').where('userId', '=', userId).execute();

export async function setCartQty(db, userId, productId, qty) {
  if (qty === 0) return removeFromCart(db, userId, [productId]);
  const product = await db
    .selectFrom('products')
    .select(({ selectFrom }) =>
      selectFrom('cartItems')
        .select(({ fn }) => fn.countAll().as('count'))
        .where('userId', '=', userId)
        .where('productId', '<>', productId)
        .as('otherLines'),
    )
    .where('id', '=', productId)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!product) throw missing('product');
  if (product.otherLines >= MAX_CART_LINES) {
    throw againstRule('cart_full', `A cart holds at most ${MAX_CART_LINES} different products.`);
  }
  return db
    .insertInto('cartItems')
    .columns(['userId', 'productId', 'qty'])
    .expression(
      whileOpen(db, userId).select(({ val }) => [
        'userId',
        val(productId).as('productId'),
        val(qty).as('qty'),
      ]),
    )
    .onConflict((conflict) => conflict.columns(['userId', 'productId']).doUpdateSet({ qty }))
    .execute();
}

/** True once an uncancelled order holds the welcome discount, or the number has had it before. */
export const isWelcomeUsed = (db, userId) =>
  anyRow(
    db
      .selectFrom('users')
      .where('id', '=', userId)
      .where(({ or, ref, exists, selectFrom }) =>
        or([
          ref('phoneReused'),
          exists(
            selectFrom('orders')
              .select('orders.id')
              .where('userId', '=', userId)
              .where(ref('holdsWelcome'))
              .where('status', '<>', literal('cancelled')),
          ),
        ]),
      ),
  );

async function cartLines(db, { userId, now }) {
  const rows = await db
    .selectFrom('cartItems')
    .innerJoin('products', 'products.id', 'cartItems.productId')
    .innerJoin('categories', 'categories.id', 'products.categoryId')
    .select([
      'productId',
      'qty',
      'titleEn',
      'titleAr',
      'imageIds',
      'priceAed as unitPrice',
      'stock',
      'active',
      'path',
    ])
    .where('userId', '=', userId)
    .orderBy('cartItems.seq')
    .execute();
  const campaigns = rows.length > 0 ? await liveCampaigns(db, now) : [];
  return rows.map(({ path, imageIds, active, stock, ...line }) => {
    const campaign = bestCampaign(campaigns, path, now);
    return {
      ...line,
      title: line.titleEn,
      imageId: imageIds[0] ?? null,
      stock: active ? stock : 0,
      campaignMultiplier: Number(campaign?.bonusMultiplier ?? 1),
      campaignName: campaign?.name ?? null,
      campaignNameAr: campaign?.nameAr ?? null,
    };
  });
}

/** The cart as it would be ordered now. The order is made from this, so the two cannot differ. */
export async function quoteCart(db, shopper, useWallet) {
  const { userId, tier } = shopper;
  const items = await cartLines(db, shopper);
  const walletBalanceAed = await walletBalance(db, userId);
  const terms = {
    lines: items,
    firstOrder: !(await isWelcomeUsed(db, userId)),
    walletBalance: useWallet ? walletBalanceAed : 0,
    deliveryFeeAed: (await readSettings(db)).deliveryFeeAed,
  };
  const price = priceOrder({ ...terms, tier });
  const nextTier = tierAfter(tier);
  return {
    ...price,
    items,
    firstOrder: terms.firstOrder,
    walletBalanceAed,
    tier,
    tierMultiplier: TIERS[tier].multiplier,
    earningBase: earningBase(price),
    nextTier,
    nextTierPoints: nextTier && priceOrder({ ...terms, tier: nextTier }).points,
    promotesTo: promotionByOrder(shopper, price.points),
  };
}
