import i18next from 'i18next';
import { openScreen } from '../../../navigation/open';

// By a code, or else by its first word.
const LOOKS = {
  order_shipped: { icon: 'car', tone: 'brand' },
  order_delivered: { icon: 'home', tone: 'good' },
  order_cancelled: { icon: 'close-circle', tone: 'bad' },
  points_reversed: { icon: 'remove-circle', tone: 'bad' },
  order: { icon: 'cube', tone: 'brand' },
  return: { icon: 'arrow-undo', tone: 'brand' },
  points: { icon: 'sparkles', tone: 'points' },
  referral: { icon: 'people', tone: 'points' },
  tier: { icon: 'ribbon', tone: 'brand' },
  withdrawal: { icon: 'cash', tone: 'brand' },
  ticket: { icon: 'chatbubbles', tone: 'brand' },
  application: { icon: 'storefront', tone: 'brand' },
};

/** A message's {title, text, icon, tone}. A newer server may send a code that this app lacks. */
export function describeMessage({ code, facts }) {
  const { t } = i18next;
  const key = `inbox.codes.${i18next.exists(`inbox.codes.${code}.title`) ? code : 'other'}`;
  const replace = { ...facts, tier: facts.tier && t(`common.tiers.${facts.tier}`) };
  return {
    title: t(`${key}.title`, { replace }),
    text: t(`${key}.text`, { replace }),
    ...(LOOKS[code] ?? LOOKS[code.split('_')[0]] ?? { icon: 'notifications', tone: 'brand' }),
  };
}

/** The {screen, params} that a message is about. */
export function targetOf({ code, facts, orderId, entryId }) {
  if (orderId) return { screen: 'Order', params: { id: orderId } };
  if (facts.ticketId) return { screen: 'Ticket', params: { id: facts.ticketId } };
  if (facts.withdrawalId) return { screen: 'Withdraw' };
  if (facts.applicationId) return { screen: 'Seller' };
  if (code === 'tier_rose') return { screen: 'Tiers' };
  return entryId ? { screen: 'Receipt', params: { id: entryId } } : { screen: 'Inbox' };
}

export const openTarget = ({ screen, params }) => openScreen(screen, params);
