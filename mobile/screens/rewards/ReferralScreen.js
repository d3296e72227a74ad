import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { BONUS_POINTS } from '../../../rules/points.js';
import { WELCOME_DISCOUNT } from '../../../rules/pricing.js';
import { withoutMarks } from '../../../rules/typed.js';
import { useFriends, useOutlook } from '../../api/rewards';
import { useMe } from '../../api/session';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  Pill,
  QueryState,
  Row,
  Screen,
  Stack,
  Text,
  Track,
  toast,
} from '../../components';
import { HistoryCard } from '../../components/rewards/EntryCard';
import { History } from '../../components/rewards/History';
import { openShareSheet } from '../../device/share';
import { radius, space, themedStyles } from '../../theme';
import { formatDate, formatNumber, formatPercent } from '../../utils/format';
import { FriendsCodeForm } from './FriendsCodeForm';

const points = BONUS_POINTS.referral;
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
  const friends = useFriends();
  // A number that has had an account before has used its first order, and earns a friend nothing.
  const mayEnterCode = useOutlook().data?.hasOrdered === false && !me.data?.firstOrderUsed;
  const steps = Object.entries(HOW).map(([name, icon]) => ({
    icon,
    state: 'current',
    label: t(`rewards.referral.how.${name}`, { points }),
  }));
  return (
    <Screen
      refreshable
      gradient
      title={t('rewards.referral.title')}
      hero={me.data && <Invitation code={me.data.referralCode} />}
    >
      <QueryState query={me}>
        {({ referredBy }) => (
          <>
            <Card style={{ paddingHorizontal: space.sm }}>
              <Track steps={steps} />
            </Card>
            {mayEnterCode &&
              (referredBy ? (
                <Notice tone="good" text={t('rewards.referral.linked', { points })} />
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

function Invitation({ code }) {
  const { t } = useTranslation();
  const styles = useStyles();

  async function copy(text, doneKey) {
    const copied = await setStringAsync(text).catch(() => false);
    if (copied) toast(t(doneKey));
    else toast(t('rewards.referral.notCopied'), { icon: 'alert-circle' });
  }

  async function share() {
    const percent = formatPercent(WELCOME_DISCOUNT.percent);
    const message = t('rewards.referral.message', { code, percent, cap: WELCOME_DISCOUNT.capAed });
    // Direction marks are for the screen, and would travel with the pasted text.
    const opened = await openShareSheet(withoutMarks(message)).catch(() => false);
    if (!opened) await copy(withoutMarks(message), 'rewards.referral.messageCopied');
  }

  return (
    <>
      <Text variant="title" color="onPrimary">
        {t('rewards.referral.headline', { points })}
      </Text>
      <Stack gap={0} align="center" style={styles.ticket}>
        <Text variant="caption" color="onPrimary">
          {t('rewards.referral.yourCode')}
        </Text>
        <Text selectable variant="figure" color="onPrimary" style={styles.code}>
          {code}
        </Text>
      </Stack>
      <Row>
        <Button
          grow
          small
          kind="glass"
          icon="copy-outline"
          title={t('rewards.referral.copy')}
          onPress={() => copy(code, 'rewards.referral.copied')}
        />
        <Button
          grow
          small
          kind="light"
          icon="share-social"
          title={t('rewards.referral.share')}
          onPress={share}
        />
      </Row>
    </>
  );
}

function Friend({ status, createdAt }) {
  const { t } = useTranslation();
  const look = FRIEND_LOOKS[status];
  return (
    <HistoryCard
      {...look}
      title={t(`rewards.referral.statuses.${status}`)}
      detail={t('rewards.referral.joinedOn', { date: formatDate(createdAt) })}
      pill={
        status === 'awarded' && <Pill tone="good" label={formatNumber(points, { signed: true })} />
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  ticket: {
    padding: space.gap,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.onPrimaryQuiet,
    backgroundColor: colors.shade,
  },
  code: { letterSpacing: 3 },
}));
