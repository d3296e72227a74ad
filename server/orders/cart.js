import { bestCampaign } from '../../rules/points.js';
import { MAX_CART_LINES, earningBase, priceOrder } from '../../rules/pricing.js';
import { TIERS, promotionByOrder, tierAfter } from '../../rules/tiers.js';
import { stockOf } from '../catalogue/stock.js';
import { anyOf, anyRow, literal } from '../db/helpers.js';
import { param, params, prepared, preparedRow } from '../db/prepared.js';
import { againstRule, found } from '../http/errors.js';
import { liveCampaigns, unendedCampaigns } from '../rewards/campaigns.js';
import { whileOpen } from '../rewards/members.js';

const deleteLines = prepared((db) =>
  db
    .deleteFrom('cartItems')
    .where('userId', '=', param('userId'))
    .where('productId', '=', anyOf(param('productIds'))),
);

export const removeFromCart = (db, userId, productIds) => deleteLines(db, { userId, productIds });

export const emptyCart = (db, userId) =>
  db.deleteFrom('cartItems').where('userId', '=', userId).execute();

/** Saves the line if the cart has room, and tells whether it had. No row for a product not on sale. */
const saveLine = preparedRow((db) => {
  const { userId, productId, qty } = params(['userId', 'productId', 'qty']);
  const otherLines = db
    .selectFrom('cartItems')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('userId', '=', userId)
    .where('productId', '<>', productId);
  return db
    .with('product', () =>
      db
        .selectFrom('products')
        .select((eb) => eb(otherLines, '<', MAX_CART_LINES).as('hasRoom'))
        .where('id', '=', productId)
        .where('active', '=', true),
    )
    .with('saved', () =>
      db
        .insertInto('cartItems')
        .columns(['userId', 'productId', 'qty'])
        .expression(
          whileOpen(db, userId)
            .select(['userId', productId.as('productId'), qty.as('qty')])
            .where(({ selectFrom }) => selectFrom('product').select('hasRoom')),
        )
        .onConflict((conflict) => conflict.columns(['userId', 'productId']).doUpdateSet({ qty })),
    )
    .selectFrom('product')
    .select('hasRoom');
});

export async function setCartQty(db, userId, productId, qty) {
  if (qty === 0) {
    await removeFromCart(db, userId, [productId]);
  } else if (!found(await saveLine(db, { userId, productId, qty }), 'product').hasRoom) {
    throw againstRule('cart_full', `A cart holds at most ${MAX_CART_LINES} different products.`);
  }
}

const usedWelcome = (db, userId) =>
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
    );

/** True once an uncancelled order holds the welcome discount, or the number has had it before. */
export const isWelcomeUsed = (db, userId) => anyRow(usedWelcome(db, userId));

/** A row for each line, with what else prices the cart. An empty cart has one row, and no product. */
const cartRows = prepared((db) =>
  db
    .selectFrom('wallets')
    .leftJoin('cartItems', 'cartItems.userId', 'wallets.userId')
    .leftJoin('products', 'products.id', 'cartItems.productId')
    .select([
      'wallets.userId',
      'productId',
      'qty',
      'titleEn',
      'titleAr',
      'imageIds',
      'priceAed',
      stockOf('products').as('stock'),
      'active',
      'categoryPath',
    ])
    .select(({ exists, selectFrom }) => [
      'balanceAed',
      selectFrom('settings').select('deliveryFeeAed').as('deliveryFeeAed'),
      exists(usedWelcome(db, param('userId')).select('id')).as('welcomeUsed'),
      exists(unendedCampaigns(db, param('now')).select('id')).as('hasCampaigns'),
    ])
    .where('wallets.userId', '=', param('userId'))
    .orderBy('cartItems.seq'),
);

function cartLine(row, campaigns, now) {
  const { userId, productId, qty, titleEn, titleAr } = row;
  const campaign = bestCampaign(campaigns, row.categoryPath, now);
  return {
    userId,
    productId,
    qty,
    titleEn,
    titleAr,
    unitPrice: row.priceAed,
    title: titleEn,
    imageId: row.imageIds[0] ?? null,
    stock: row.active ? row.stock : 0,
    campaignMultiplier: Number(campaign?.bonusMultiplier ?? 1),
    campaignName: campaign?.name ?? null,
    campaignNameAr: campaign?.nameAr ?? null,
  };
}

/** The cart as it would be ordered now. The order is made from this, so the two cannot differ. */
export async function quoteCart(db, member, useWallet) {
  const { userId, tier, now } = member;
  const rows = await cartRows(db, { userId, now });
  const [{ balanceAed: walletBalanceAed, deliveryFeeAed, welcomeUsed, hasCampaigns }] = rows;
  const campaigns = hasCampaigns ? await liveCampaigns(db, now) : [];
  const items = rows.filter((row) => row.productId).map((row) => cartLine(row, campaigns, now));
  const terms = {
    lines: items,
    firstOrder: !welcomeUsed,
    walletBalance: useWallet ? walletBalanceAed : 0,
    deliveryFeeAed: deliveryFeeAed ?? undefined,
  };
  const price = priceOrder({ tier, ...terms });
  const nextTier = tierAfter(tier);
  return {
    items,
    ...price,
    firstOrder: terms.firstOrder,
    walletBalanceAed,
    tier,
    tierMultiplier: TIERS[tier].multiplier,
    earningBase: earningBase(price),
    nextTier,
    nextTierPoints: nextTier && priceOrder({ tier: nextTier, ...terms }).points,
    promotesTo: promotionByOrder(member, price.points),
  };
}
