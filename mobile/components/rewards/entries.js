import { formatTimeLeft, localised } from '../../utils/format';

/** Pending, cleared and void differ by icon and word as well as by colour. */
export const STATUS_LOOKS = {
  pending: { icon: 'time-outline', tone: 'points' },
  cleared: { icon: 'checkmark-circle', tone: 'good' },
  void: { icon: 'close-circle', tone: 'neutral' },
};

export const TYPE_ICONS = {
  order: 'bag-handle',
  redeem: 'wallet',
  reversal: 'arrow-undo',
  withdraw: 'business',
  referral: 'people',
  review: 'star',
  campaign: 'ribbon',
  signup: 'gift',
  install: 'phone-portrait',
  phone: 'call',
  follow: 'heart',
  profile: 'person',
};

export function entryTone({ type, status, points }) {
  if (type === 'reversal') return 'bad';
  return points < 0 ? 'brand' : STATUS_LOOKS[status].tone;
}

export const entryIcon = ({ type, reason }) => (reason === 'milestone' ? 'flag' : TYPE_ICONS[type]);

/** An entry's `title`, or the `text` that explains it. A reason says more than a type. */
export const entryWords = (t, { type, reason, facts, withdrawal }, part) =>
  t(`rewards.entries.${reason ?? type}.${part}`, {
    context: withdrawal?.status,
    ...facts,
    product: localised(facts, 'title'),
    note: localised(facts, 'note'),
  });

/** When a pending entry clears, or why a void one never will. Nothing for a cleared one. */
export function entryOutlook(t, { status, clearsAt, voidReason }, now) {
  if (status === 'void') return t(`rewards.voids.${voidReason}.title`);
  if (status === 'cleared') return null;
  return clearsAt
    ? t('rewards.clearsIn', { time: formatTimeLeft(clearsAt, now) })
    : t('rewards.awaitingDelivery');
}
