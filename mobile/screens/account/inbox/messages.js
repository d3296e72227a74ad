import i18next from 'i18next';
import { differenceText } from '../../../components/rewards/differences';
import { openScreen } from '../../../navigation/open';
import { localised } from '../../../utils/format';

// By a code, or else by its first word.
const LOOKS = {
  order_shipped: { icon: 'car', tone: 'brand' },
  order_delivered: { icon: 'home', tone: 'good' },
  order_cancelled: { icon: 'close-circle', tone: 'bad' },
  points_reversed: { icon: 'remove-circle', tone: 'bad' },
  account_suspended: { icon: 'pause-circle', tone: 'bad' },
  milestone_lost: { icon: 'flag-outline', tone: 'neutral' },
  milestone: { icon: 'flag', tone: 'points' },
  terms: { icon: 'calendar', tone: 'brand' },
  campaign: { icon: 'flash', tone: 'campaign' },
  order: { icon: 'cube', tone: 'brand' },
  return: { icon: 'arrow-undo', tone: 'brand' },
  points: { icon: 'sparkles', tone: 'points' },
  referral: { icon: 'people', tone: 'points' },
  tier: { icon: 'ribbon', tone: 'brand' },
  withdrawal: { icon: 'cash', tone: 'brand' },
  review: { icon: 'star', tone: 'brand' },
  card: { icon: 'card', tone: 'brand' },
  refund: { icon: 'arrow-undo', tone: 'brand' },
  ticket: { icon: 'chatbubbles', tone: 'brand' },
  application: { icon: 'storefront', tone: 'brand' },
};

const WENT_WRONG = /_(declined|lapsed|rejected)$/;

/** A message's {title, text, icon, tone}. A newer server may send a code that this app lacks. */
export function describeMessage({ code, facts }) {
  const { t } = i18next;
  const key = `inbox.codes.${i18next.exists(`inbox.codes.${code}.title`) ? code : 'other'}`;
  const look = LOOKS[code] ?? LOOKS[code.split('_')[0]] ?? { icon: 'notifications', tone: 'brand' };
  const replace = {
    ...facts,
    tier: facts.tier && t(`common.tiers.${facts.tier}`),
    name: localised(facts, 'name'),
    differences: facts.differences?.map((one) => differenceText(t, one)).join('\n'),
  };
  return {
    title: t(`${key}.title`, { replace }),
    text: t(`${key}.text`, { replace }),
    icon: look.icon,
    tone: WENT_WRONG.test(code) ? 'bad' : look.tone,
  };
}

/** The {screen, params} that a message is about. */
export function targetOf({ code, facts, orderId, entryId }) {
  if (orderId) return { screen: 'Order', params: { id: orderId } };
  if (facts.ticketId) return { screen: 'Ticket', params: { id: facts.ticketId } };
  if (facts.withdrawalId) return { screen: 'Withdraw' };
  if (facts.applicationId) return { screen: 'Seller' };
  if (code === 'tier_rose') return { screen: 'Tiers' };
  if (facts.termsId) return { screen: 'HowRewardsWork' };
  if (facts.campaignId || /^account_/.test(code)) return { screen: 'Rewards' };
  return entryId ? { screen: 'Receipt', params: { id: entryId } } : { screen: 'Inbox' };
}

export const openTarget = ({ screen, params }) => openScreen(screen, params);
