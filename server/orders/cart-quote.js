// The cart as it would be ordered now. The order is made from this, so the two cannot differ.
import { sql } from 'kysely';
import { bestCampaign } from '../../rules/campaigns.js';
import { milestoneProspect } from '../../rules/milestones.js';
import { isPositive, sum } from '../../rules/money.js';
import { pointsToAed, pointsToCover } from '../../rules/points.js';
import {
  DEFAULT_DELIVERY_FEE_AED,
  canBeBought,
  earningBase,
  priceOrder,
} from '../../rules/pricing.js';
import { promotionByOrder } from '../../rules/standing.js';
import { tierAfter } from '../../rules/tiers.js';
import { dubaiDay } from '../../rules/time.js';
import { stockOf } from '../catalogue/stock.js';
import { param, prepared } from '../db/prepared.js';
import { digest } from '../digest.js';
import { liveCampaigns, unendedCampaigns } from '../rewards/campaigns.js';
import { milestoneProgress } from '../rewards/milestones.js';
import { usedWelcome } from './cart.js';
import { cashObstacleOf } from './cash.js';

/** A row for each line, with what else prices the cart. An empty cart has one row, and no product. */
const cartRows = prepared((db) =>
  db
    .selectFrom('wallets')
    .leftJoin('cartItems', 'cartItems.userId', 'wallets.userId')
    .leftJoin('products', 'products.id', 'cartItems.productId')
    .select(({ exists, selectFrom }) => [
      'cartItems.productId',
      'qty',
      'sku',
      'titleEn',
      'titleAr',
      'imageIds',
      'priceAed',
      'active',
      'categoryPath',
      stockOf('products').as('stock'),
      sql`saving_prices[width_bucket(${param('today')}::date, saving_ends) + 1]`.as(
        'referencePriceAed',
      ),
      'balanceAed',
      selectFrom('settings').select('deliveryFeeAed').as('deliveryFeeAed'),
      cashObstacleOf(param('userId')).as('cashObstacle'),
      exists(usedWelcome(db, param('userId')).select('id')).as('welcomeUsed'),
      exists(unendedCampaigns(db, param('now')).select('id')).as('hasCampaigns'),
    ])
    .where('wallets.userId', '=', param('userId'))
    .orderBy('cartItems.seq'),
);

function cartLine(row, campaigns, { userId, tier, now }) {
  const { productId, qty, sku, titleEn, titleAr, categoryPath, referencePriceAed } = row;
  const campaign = bestCampaign(campaigns, { categoryPath, tier, now });
  return {
    userId,
    productId,
    qty,
    sku,
    titleEn,
    titleAr,
    title: titleEn,
    imageId: row.imageIds[0] ?? null,
    unitPrice: row.priceAed,
    referencePriceAed,
    stock: row.active ? row.stock : 0,
    campaignId: campaign?.id ?? null,
    campaignMultiplier: Number(campaign?.bonusMultiplier ?? 1),
    campaignName: campaign?.name ?? null,
    campaignNameAr: campaign?.nameAr ?? null,
  };
}

/** `items` are all the cart's lines, and `lines` those that can be bought. */
export async function readCart(db, member) {
  const { userId, now } = member;
  const rows = await cartRows(db, { userId, now, today: dubaiDay(now) });
  const [{ balanceAed, deliveryFeeAed, cashObstacle, welcomeUsed, hasCampaigns }] = rows;
  const campaigns = hasCampaigns ? await liveCampaigns(db, now) : [];
  const items = rows.filter((row) => row.productId).map((row) => cartLine(row, campaigns, member));
  return {
    items,
    lines: items.filter(canBeBought),
    firstOrder: !welcomeUsed,
    walletBalanceAed: balanceAed,
    deliveryFeeAed: deliveryFeeAed ?? DEFAULT_DELIVERY_FEE_AED,
    cashObstacle,
  };
}

/** Paying with points turns the wallet on, and adds the points that cover the rest. */
export function priceCart(
  { terms, tier, clearedPoints },
  cart,
  { payMethod, useWallet, usePoints },
) {
  const { lines, firstOrder, deliveryFeeAed } = cart;
  const priceWith = (walletBalance) =>
    priceOrder({ terms, tier, lines, firstOrder, deliveryFeeAed, walletBalance });
  const credit = useWallet || usePoints || payMethod === 'wallet' ? cart.walletBalanceAed : 0;
  const price = priceWith(credit);
  const pointsUsed = usePoints ? pointsToCover(clearedPoints, price.total) : 0;
  if (pointsUsed === 0) return { ...price, pointsUsed };
  return { ...priceWith(sum([credit, pointsToAed(pointsUsed)])), pointsUsed };
}

/** Changes whenever the goods, their prices or the way that they are paid for does. */
export const quoteIdOf = ({ items }, { total, walletUsed, pointsUsed }) =>
  digest(
    JSON.stringify([
      items.map((line) => [line.productId, line.qty, line.unitPrice, canBeBought(line)]),
      [total, walletUsed, pointsUsed],
    ]),
  );

function describePrice(member, cart, progress, choice) {
  const { terms, tier } = member;
  const price = priceCart(member, cart, choice);
  const base = earningBase(price);
  const nextTier = tierAfter(tier);
  return {
    ...price,
    quoteId: quoteIdOf(cart, price),
    earningBase: base,
    nextTierPoints: nextTier && priceCart({ ...member, tier: nextTier }, cart, choice).points,
    promotesTo: promotionByOrder(member, price.points),
    milestone: cart.lines.length > 0 ? milestoneProspect(terms, progress, base) : null,
  };
}

/** The cart priced for `choice`, and as it would be with the wallet and with points. */
export async function describeCart(db, member, choice) {
  const { terms, tier } = member;
  const [cart, progress] = await Promise.all([readCart(db, member), milestoneProgress(db, member)]);
  const priced = (how) => describePrice(member, cart, progress, how);
  const withPoints = priced({ usePoints: true });
  return {
    ...cart,
    ...priced(choice),
    tier,
    tierMultiplier: terms.tiers[tier].multiplier,
    nextTier: tierAfter(tier),
    suspension: member.suspension,
    withWallet: isPositive(cart.walletBalanceAed) ? priced({ useWallet: true }) : null,
    withPoints: withPoints.pointsUsed > 0 ? withPoints : null,
  };
}
