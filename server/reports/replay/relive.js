// One shopper's history, lived again under other terms. Every figure comes from rules/.
import {
  countsForMilestones,
  milestoneReached,
  milestonesLost,
} from '../../../rules/milestones.js';
import { priceOrder } from '../../../rules/pricing.js';
import { qtysByItem, refundOf } from '../../../rules/returns.js';
import {
  afterEarning,
  afterTermsStart,
  clearingTime,
  inLedgerOrder,
  newStanding,
} from '../../../rules/standing.js';

/** An award is {kind, points, clearsAt, seq, cleared}, with its points net of what was taken back. */
class Life {
  orders = [];
  awards = [];
  #bonuses = new Map();
  #pending = new Set();
  #milestones = [];
  #countedOrders = 0;

  constructor(history, { timeline, bonuses }) {
    Object.assign(this, { history, timeline, bonuses });
    this.standing = newStanding(timeline[0]);
    this.comingTerms = timeline.slice(1);
  }

  /** Clears what is due and starts new terms, as the server does whenever it locks a shopper. */
  settle(at, mark = Infinity) {
    const due = [...this.#pending].filter(({ clearsAt }) => clearsAt <= at);
    const starting = this.comingTerms.filter(
      ({ startsAt, entryMark }) => (startsAt - at || entryMark - mark) < 0,
    );
    this.comingTerms = this.comingTerms.slice(starting.length);
    for (const { entry, terms } of inLedgerOrder(due, starting)) {
      if (entry) this.#clear(entry);
      else this.standing = afterTermsStart(this.standing, terms);
    }
  }

  place({ order }) {
    const { tier } = this.standing;
    // Its own terms are missing only if they started while the replay ran.
    const terms = this.timeline.find(({ id }) => id === order.termsId) ?? this.standing.terms;
    const price = priceOrder({
      terms,
      tier,
      lines: order.items,
      firstOrder: order.holdsWelcome,
      walletBalance: order.walletUsed,
      deliveryFeeAed: order.usualFeeAed,
    });
    order.relived = Object.assign(price, {
      usualFeeAed: order.usualFeeAed,
      terms,
      tier,
      tierMultiplier: terms.tiers[tier].multiplier,
      items: order.items.map((item) => Object.assign({}, item, { refundedQty: 0 })),
      award: this.#award({ kind: 'order', points: price.points, seq: order.placedMark }),
    });
    this.orders.push(order.relived);
  }

  deliver({ order: { relived: order }, at, mark }) {
    const clearsAt = +clearingTime(order.terms, at, order.tier, this.standing.tier);
    this.#pending.add(Object.assign(order.award, { clearsAt }));
    order.counts = countsForMilestones(order.terms, order);
    if (!order.counts) return;
    const progress = { order, countedOrders: ++this.#countedOrders, held: this.#milestones };
    const milestone = !this.history.phoneReused && milestoneReached(this.standing.terms, progress);
    if (!milestone) return;
    const award = this.#award({ kind: 'milestone', ...milestone, clearsAt, seq: mark });
    this.#milestones.push(award);
    this.#pending.add(award);
  }

  refund({ order: { relived: order }, items, mark }) {
    this.#takeBack(order.award, refundOf(order, { items }).pointsLost);
    // Pending points are posted anew for what is kept.
    order.award.seq = mark;
    qtysByItem(order, items).forEach((qty, index) => (order.items[index].refundedQty += qty));
    if (!order.counts || countsForMilestones(order.terms, order)) return;
    order.counts = false;
    for (const award of milestonesLost(this.#milestones, --this.#countedOrders))
      this.#revoke(award);
  }

  bonus({ id, kind, points }) {
    const award = this.#award({ kind, points: this.bonuses[kind] ?? points });
    this.#bonuses.set(id, award);
    this.#clear(award);
  }

  reverse({ reversesId, milestoneOrders }) {
    const milestone = this.#milestones.find(({ orders }) => orders === milestoneOrders);
    const award = this.#bonuses.get(reversesId) ?? milestone;
    if (award) this.#revoke(award);
  }

  close() {
    for (const award of this.#pending) this.#revoke(award);
  }

  #award(award) {
    this.awards.push(award);
    return award;
  }

  #clear(award) {
    award.cleared = true;
    this.#pending.delete(award);
    this.standing = afterEarning(this.standing, award.points);
  }

  #revoke(award) {
    this.#takeBack(award, award.points);
    this.#milestones = this.#milestones.filter((held) => held !== award);
  }

  #takeBack(award, points) {
    award.points -= points;
    if (award.cleared) this.standing = afterEarning(this.standing, -points);
  }
}

function eventsOfOrder(order) {
  // An order from before marks were kept comes late in its instant, but before its own refunds.
  const unmarked = order.refunds[0]?.mark ?? Number.MAX_SAFE_INTEGER;
  const later = [
    ...(order.deliveredAt
      ? [{ step: 'deliver', at: order.deliveredAt, mark: order.deliveredMark ?? unmarked }]
      : []),
    ...order.refunds.map((refund) => ({ step: 'refund', ...refund })),
  ];
  return [
    { step: 'place', order, at: order.placedAt, mark: order.placedMark ?? unmarked },
    // Two servers' clocks may differ a little.
    ...later.map((event) => ({ order, ...event, at: Math.max(event.at, order.placedAt) })),
  ];
}

/**
 * The {tier, lifetimePoints, orders, awards} that `history` would have had at `now`. The `scenario`
 * has the `timeline` of terms, and the `bonuses` that differ from those given.
 */
export function relive(history, scenario, now) {
  const events = [
    ...history.orders.flatMap(eventsOfOrder),
    ...history.entries.map((entry) => ({ step: entry.reversesId ? 'reverse' : 'bonus', ...entry })),
    ...history.voidedMilestones.map((entry) => ({ step: 'reverse', ...entry })),
  ].sort((a, b) => a.at - b.at || a.mark - b.mark);
  if (history.closedAt) {
    const after = events.findLastIndex(({ at }) => at <= history.closedAt);
    events.splice(after + 1, 0, { step: 'close', at: history.closedAt });
  }
  const life = new Life(history, scenario);
  for (const event of events) {
    life.settle(event.at, event.mark);
    life[event.step](event);
  }
  life.settle(now);
  const { tier, lifetimePoints } = life.standing;
  return { tier, lifetimePoints, orders: life.orders, awards: life.awards };
}
