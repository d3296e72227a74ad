import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card, ListRow, Pill, ProgressBar, Row, SectionTitle, Text } from '../../../components';
import { TYPE_ICONS } from '../../../components/rewards/entries';
import { useEarnStep } from '../../../components/rewards/useEarnStep';
import { space, useColors } from '../../../theme';
import { formatNumber } from '../../../utils/format';

/** The steps still open. Reviews come back as one whenever some are due, for all of them at once. */
function openSteps(steps, reviewsDue) {
  const withDue = (step) =>
    step.key === 'review' && reviewsDue > 0
      ? { key: step.key, count: reviewsDue, points: step.points * reviewsDue }
      : step;
  return steps.map(withDue).filter(({ done }) => !done);
}

/** The ways to earn that are open, apart from the one that is `leading` further up the screen. */
export function FirstSteps({ steps, reviewsDue, terms, isScout, leading }) {
  const { t } = useTranslation();
  const { take, isFollowing } = useEarnStep();
  const open = openSteps(steps, reviewsDue);
  const shown = open.filter(
    ({ key }) => key !== leading && (key !== 'order' || terms.welcomeDiscount.percent > 0),
  );
  if (shown.length === 0) return null;

  const tally = { done: steps.filter(({ done }) => done).length, total: steps.length };
  const isStarting = isScout && tally.done < tally.total;
  return (
    <>
      <SectionTitle
        title={t(isStarting ? 'rewards.firstSteps.title' : 'rewards.firstSteps.more')}
      />
      <Card>
        {isStarting && (
          <>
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
          </>
        )}
        {shown.map((step) => (
          <Step
            key={step.key}
            step={step}
            discount={terms.welcomeDiscount}
            busy={step.key === 'follow' && isFollowing}
            onPress={() => take(step.key, step.points)}
          />
        ))}
      </Card>
    </>
  );
}

function Step({ step: { key, points, count }, discount, busy, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const prize =
    key === 'order' ? (
      <Pill tone="campaign" label={t('rewards.way.firstOrder.prize', { ...discount })} />
    ) : (
      points > 0 && <Pill tone="points" label={formatNumber(points, { signed: true })} />
    );
  return (
    <ListRow
      icon={TYPE_ICONS[key]}
      title={t(`rewards.firstSteps.${key}.title`)}
      detail={
        count
          ? t('rewards.firstSteps.review.due', { count })
          : t(`rewards.firstSteps.${key}.text`, { cap: discount.capAed })
      }
      disabled={busy}
      onPress={onPress}
      tag={prize}
      end={busy ? <ActivityIndicator aria-hidden size={18} color={colors.link} /> : undefined}
    />
  );
}
