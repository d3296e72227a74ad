import { useTranslation } from 'react-i18next';
import { useFriends, useOutlook } from '../../api/rewards';
import { useMe, useShop } from '../../api/session';
import { Card, EmptyState, Notice, Pill, QueryState, Screen, Track } from '../../components';
import { HistoryCard } from '../../components/rewards/EntryCard';
import { History } from '../../components/rewards/History';
import { space } from '../../theme';
import { formatDate, formatNumber } from '../../utils/format';
import { FriendsCodeForm } from './FriendsCodeForm';
import { Invitation } from './Invitation';

const HOW = { share: 'share-social', order: 'bag-handle', earn: 'sparkles' };
const FRIEND_LOOKS = {
  joined: { icon: 'person-add', tone: 'brand' },
  ordered: { icon: 'cube', tone: 'points' },
  awarded: { icon: 'checkmark-circle', tone: 'good' },
  reversed: { icon: 'arrow-undo', tone: 'bad' },
  ineligible: { icon: 'remove-circle', tone: 'neutral' },
};

export default function ReferralScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const shop = useShop();
  const terms = shop.data?.terms;
  const points = terms?.bonuses.referral;
  const friends = useFriends();
  // A number that has had an account before has used its first order, and earns a friend nothing.
  const mayEnterCode = useOutlook().data?.hasOrdered === false && !me.data?.firstOrderUsed;
  const steps = () =>
    Object.entries(HOW).map(([name, icon]) => ({
      icon,
      state: 'current',
      label: t(`rewards.referral.how.${name}`, { points }),
    }));
  return (
    <Screen
      refreshable
      gradient
      title={t('rewards.referral.title')}
      hero={me.data && terms && <Invitation code={me.data.referralCode} terms={terms} />}
    >
      <QueryState query={[me, shop]}>
        {({ referredBy }) => (
          <>
            {points > 0 && (
              <Card style={{ paddingHorizontal: space.sm }}>
                <Track steps={steps()} />
              </Card>
            )}
            {mayEnterCode &&
              (referredBy ? (
                <Notice
                  tone="good"
                  text={t(points > 0 ? 'rewards.referral.linked' : 'rewards.referral.linkedOnly', {
                    points,
                  })}
                />
              ) : (
                <FriendsCodeForm />
              ))}
            <History
              title={t('rewards.referral.friends')}
              query={friends}
              renderItem={(friend) => <Friend {...friend} />}
              empty={
                <EmptyState
                  icon="people-outline"
                  title={t('rewards.referral.empty')}
                  text={t('rewards.referral.emptyText')}
                />
              }
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Friend({ status, points, createdAt }) {
  const { t } = useTranslation();
  const look = FRIEND_LOOKS[status];
  return (
    <HistoryCard
      {...look}
      title={t(`rewards.referral.statuses.${status}`)}
      detail={t('rewards.referral.joinedOn', { date: formatDate(createdAt) })}
      pill={
        status === 'awarded' &&
        points > 0 && <Pill tone="good" label={formatNumber(points, { signed: true })} />
      }
    />
  );
}
