import { useTranslation } from 'react-i18next';
import { POINTS_PER_AED } from '../../../../rules/points.js';
import { Card, ListRow, Track } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';

/** Shop, wait, spend: the programme in three steps, by the figures of one tier. */
export function HowPointsWork({ figures: { multiplier, clearingDays } }) {
  const { t } = useTranslation();
  const step = (name, icon, values) => ({
    icon,
    state: 'current',
    label: t(`rewards.how.${name}.title`),
    detail: t(`rewards.how.${name}.text`, values),
  });
  return (
    <Card style={{ paddingHorizontal: space.sm }}>
      <Track
        steps={[
          step('shop', 'bag-handle', { points: multiplier, amount: 1 }),
          step('wait', 'time', { days: clearingDays }),
          step('spend', 'wallet', { points: POINTS_PER_AED, amount: 1 }),
        ]}
      />
    </Card>
  );
}

export function HelpLink() {
  const { t } = useTranslation();
  return (
    <Card padding={space.gap}>
      <ListRow
        icon="help-circle"
        title={t('rewards.help.title')}
        detail={t('rewards.help.detail')}
        onPress={() => openScreen('HowRewardsWork')}
      />
    </Card>
  );
}
