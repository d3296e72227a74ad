import { useTranslation } from 'react-i18next';
import { isOpenTo, isRunning } from '../../../rules/campaigns.js';
import { TIER_NAMES } from '../../../rules/tiers.js';
import { useCategories } from '../../api/catalogue';
import { openScreen } from '../../navigation/open';
import { useNow } from '../../stores/clock';
import { radius, space, themedStyles, useLargeText } from '../../theme';
import { formatMultiplier, formatTime, formatTimeLeft, localised } from '../../utils/format';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { nextTurn, timeOn } from './campaignTimes';

const isNight = (time) => time >= '18:00' || time < '04:00';

/** The daily hours and the tiers, of a campaign that is limited to some. */
function limitsOf(t, campaign, now) {
  const { dailyFrom, dailyUntil } = campaign;
  const tiers = TIER_NAMES.filter((tier) => isOpenTo(campaign, tier));
  const clock = (time) => formatTime(timeOn(now, time)).replace(':00', '');
  return [
    dailyFrom &&
      t(isNight(dailyFrom) ? 'rewards.campaign.nightly' : 'rewards.campaign.daily', {
        from: clock(dailyFrom),
        until: clock(dailyUntil),
      }),
    tiers.length < TIER_NAMES.length &&
      t(tiers.length === 1 ? 'rewards.campaign.oneTier' : 'rewards.campaign.twoTiers', {
        tier: tiers[0],
        other: tiers[1],
      }),
  ].filter(Boolean);
}

/** A campaign that runs or is to come, with its time left. It leaves by itself when it ends. */
export function CampaignCard({ campaign, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const largeText = useLargeText();
  const now = useNow();
  const { bonusMultiplier } = campaign;
  const categoryIds = campaign.categoryIds ?? [];
  const categories = useCategories().data ?? [];
  const turnsAt = nextTurn(campaign, now);
  if (!turnsAt) return null;

  const running = isRunning(campaign, now);
  // With daily hours, only the last stop is the campaign's end.
  const stopping = nextTurn(campaign, turnsAt) ? 'pausesIn' : 'endsIn';
  const names = categories
    .filter(({ id }) => categoryIds.includes(id))
    .map((category) => localised(category, 'name'));
  const scope = categoryIds.length === 0 ? 'everything' : names.length > 0 ? 'named' : 'some';
  const openProducts = () =>
    categoryIds.length > 1
      ? openScreen('Categories')
      : openScreen('Products', { categoryId: categoryIds[0] });

  return (
    <Card tone="campaign" padding={space.gap} onPress={openProducts} style={style}>
      <Row>
        {!largeText && (
          <Stack gap={0} align="center" justify="center" style={styles.tile}>
            <Icon name="flash" size={16} color="card" />
            <Text variant="heading" color="card">
              {formatMultiplier(bonusMultiplier)}
            </Text>
          </Stack>
        )}
        <Stack grow gap={0}>
          <Text bold>{localised(campaign, 'name')}</Text>
          <Text variant="caption" numberOfLines={largeText ? 4 : 2}>
            {t(`rewards.campaign.${scope}`, {
              multiplier: bonusMultiplier,
              categories: names.join(t('common.comma')),
            })}
          </Text>
          {limitsOf(t, campaign, now).map((limit) => (
            <Text key={limit} variant="caption">
              {limit}
            </Text>
          ))}
          <Row gap={space.xs}>
            <Icon name={running ? 'time-outline' : 'calendar-outline'} size={13} color="campaign" />
            <Text variant="caption" bold color="campaign" grow>
              {t(`rewards.campaign.${running ? stopping : 'startsIn'}`, {
                time: formatTimeLeft(turnsAt, now),
              })}
            </Text>
          </Row>
        </Stack>
        <Icon name="chevron-forward" size={18} color="campaign" />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    minWidth: 60,
    minHeight: 60,
    paddingHorizontal: 6,
    borderRadius: radius.md,
    backgroundColor: colors.campaign,
  },
}));
