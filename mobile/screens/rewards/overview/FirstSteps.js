import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { BONUS_POINTS } from '../../../../rules/points.js';
import { WELCOME_DISCOUNT } from '../../../../rules/pricing.js';
import { useFollow } from '../../../api/rewards';
import {
  Card,
  ErrorNotice,
  ListRow,
  Pill,
  ProgressBar,
  Row,
  SectionTitle,
  Text,
  toast,
} from '../../../components';
import { TYPE_ICONS } from '../../../components/rewards/entries';
import { openScreen } from '../../../navigation/open';
import { space, useColors } from '../../../theme';
import { formatNumber, formatPercent } from '../../../utils/format';

// Following has no screen: its row does it.
const DONE_AT = {
  phone: 'VerifyPhone',
  profile: 'Profile',
  order: 'Categories',
  review: 'ReviewsDue',
  referral: 'Referral',
};

/** The ways to earn that are still open. With `showDone`, those behind the shopper as well. */
export function FirstSteps({ steps, showDone }) {
  const { t } = useTranslation();
  const follow = useFollow();
  const open = steps.filter(({ done }) => !done);
  if (open.length === 0) return null;

  const tally = { done: steps.length - open.length, total: steps.length };
  const announce = () => toast(t('rewards.firstSteps.followed', { points: BONUS_POINTS.follow }));
  const take = (key) =>
    key === 'follow' ? follow.mutate(null, { onSuccess: announce }) : openScreen(DONE_AT[key]);

  return (
    <>
      <SectionTitle title={t(showDone ? 'rewards.firstSteps.title' : 'rewards.firstSteps.more')} />
      <Card>
        <Row wrap justify="space-between" style={{ marginBottom: -space.xs, rowGap: 0 }}>
          <Text variant="caption" bold color="quiet">
            {t('rewards.firstSteps.tally', tally)}
          </Text>
          <Text variant="caption" bold color="points">
            {t('rewards.firstSteps.waiting', {
              points: open.reduce((sum, { points }) => sum + (points ?? 0), 0),
            })}
          </Text>
        </Row>
        <ProgressBar
          label={t('rewards.firstSteps.tally', tally)}
          value={tally.done / tally.total}
          height={6}
        />
        {(showDone ? steps : open).map((step) => (
          <Step
            key={step.key}
            step={step}
            busy={step.key === 'follow' && follow.isPending}
            onPress={() => take(step.key)}
          />
        ))}
        <ErrorNotice error={follow.error} />
      </Card>
    </>
  );
}

function Step({ step: { key, done, points }, busy, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const title = t(`rewards.firstSteps.${key}.title`);
  const percent = formatPercent(WELCOME_DISCOUNT.percent);
  const prize = points
    ? formatNumber(points, { signed: true })
    : t('rewards.firstSteps.off', { percent });
  if (done) {
    return (
      <ListRow
        icon="checkmark"
        tone="good"
        title={title}
        tag={<Pill tone="good" label={t('common.done')} />}
      />
    );
  }
  return (
    <ListRow
      icon={TYPE_ICONS[key]}
      title={title}
      detail={t(`rewards.firstSteps.${key}.text`, { cap: WELCOME_DISCOUNT.capAed })}
      disabled={busy}
      onPress={onPress}
      tag={<Pill tone={points ? 'points' : 'campaign'} label={prize} />}
      end={busy ? <ActivityIndicator aria-hidden size={18} color={colors.link} /> : undefined}
    />
  );
}
