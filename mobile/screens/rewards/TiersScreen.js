import { useTranslation } from 'react-i18next';
import { outranks } from '../../../rules/tiers.js';
import { useStanding, useTierChanges } from '../../api/rewards';
import { Card, ListRow, QueryState, Screen, SectionTitle, Text, TierBadge } from '../../components';
import { History } from '../../components/rewards/History';
import { openReceipt } from '../../components/rewards/open';
import { space } from '../../theme';
import { formatDate } from '../../utils/format';
import { TierTable } from './TierTable';

const NAMED_CAUSES = ['order', 'signup', 'referral', 'campaign', 'reversal'];
const RULES = { counts: 'trending-up', spending: 'shield-checkmark', returns: 'arrow-undo' };

export default function TiersScreen() {
  const { t } = useTranslation();
  const changes = useTierChanges();
  return (
    <Screen refreshable title={t('rewards.tiers.title')}>
      <QueryState query={useStanding()}>
        {({ tier, lifetimePoints }) => (
          <>
            <TierTable current={tier} />
            <Text variant="caption" color="quiet" align="center">
              {t('rewards.tiers.footnote')}
            </Text>
            <SectionTitle title={t('rewards.tiers.rules.title')} />
            <Card>
              {Object.entries(RULES).map(([name, icon]) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={t(`rewards.tiers.rules.${name}.title`)}
                  detail={t(`rewards.tiers.rules.${name}.text`, { points: lifetimePoints })}
                />
              ))}
            </Card>
            <History
              title={t('rewards.tiers.history')}
              query={changes}
              renderItem={(change) => <TierChange change={change} />}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function TierChange({ change: { fromTier, toTier, cause, entryId, lifetimePoints, createdAt } }) {
  const { t } = useTranslation();
  const move = !fromTier ? 'joined' : outranks(toTier, fromTier) ? 'rose' : 'dropped';
  const why = fromTier
    ? t('rewards.tiers.because', {
        cause: t(`rewards.tiers.causes.${NAMED_CAUSES.includes(cause) ? cause : 'bonus'}`),
        points: lifetimePoints,
      })
    : t('rewards.tiers.everyoneStarts');
  return (
    <Card padding={space.gap}>
      <ListRow
        start={<TierBadge tier={toTier} size={40} />}
        title={t(`rewards.tiers.${move}`, { tier: toTier })}
        detail={`${formatDate(createdAt)}\n${why}`}
        onPress={entryId ? () => openReceipt({ id: entryId }) : undefined}
      />
    </Card>
  );
}
