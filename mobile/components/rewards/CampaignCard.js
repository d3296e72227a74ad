import { useTranslation } from 'react-i18next';
import { useCategories } from '../../api/catalogue';
import { openScreen } from '../../navigation/open';
import { useNow } from '../../stores/clock';
import { radius, space, themedStyles, useLargeText } from '../../theme';
import { formatMultiplier, formatTimeLeft, localised } from '../../utils/format';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row, Stack } from '../layout';
import { Text } from '../Text';

/** A campaign that runs or is to come, with its time left. It leaves by itself when it ends. */
export function CampaignCard({ campaign, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const largeText = useLargeText();
  const now = useNow();
  const { bonusMultiplier, startsAt, endsAt } = campaign;
  const categoryIds = campaign.categoryIds ?? [];
  const categories = useCategories().data ?? [];
  if (now >= new Date(endsAt)) return null;

  const running = now >= new Date(startsAt);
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
          <Row gap={space.xs}>
            <Icon name={running ? 'time-outline' : 'calendar-outline'} size={13} color="campaign" />
            <Text variant="caption" bold color="campaign" grow>
              {t(running ? 'rewards.campaign.endsIn' : 'rewards.campaign.startsIn', {
                time: formatTimeLeft(running ? endsAt : startsAt, now),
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
