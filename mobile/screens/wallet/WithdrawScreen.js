import { useTranslation } from 'react-i18next';
import { pointsToAed, withdrawalObstacle } from '../../../rules/points.js';
import { TIER_NAMES, canWithdraw as tierCanWithdraw } from '../../../rules/tiers.js';
import { useStanding } from '../../api/rewards';
import { useMe, useShop } from '../../api/session';
import { useWithdrawals } from '../../api/wallet';
import { EmptyState, QueryState, Screen } from '../../components';
import { Balance } from '../../components/rewards/Balance';
import { History } from '../../components/rewards/History';
import { openScreen } from '../../navigation/open';
import { formatAed } from '../../utils/format';
import { WithdrawalCard } from './WithdrawalCard';
import { WithdrawForm } from './WithdrawForm';

const WITHDRAWING_TIER = TIER_NAMES.find(tierCanWithdraw);

function mostToWithdraw(standing) {
  const worth = pointsToAed(standing.clearedPoints);
  return withdrawalObstacle(standing, worth) ? 0 : worth;
}

export default function WithdrawScreen() {
  const { t } = useTranslation();
  const standing = useStanding();
  const me = useMe();
  const withdrawals = useWithdrawals();
  const { tier, canWithdraw, clearedPoints, lifetimePoints } = standing.data ?? {};
  return (
    <Screen
      refreshable
      gradient={tier ?? true}
      title={t('wallet.withdraw.title')}
      hero={
        canWithdraw && (
          <Balance
            label={t('wallet.withdraw.available')}
            figure={formatAed(mostToWithdraw(standing.data))}
            detail={t('wallet.withdraw.from', { points: clearedPoints })}
          />
        )
      }
    >
      <QueryState query={[useShop(), standing, me]}>
        {({ terms }) => (
          <>
            {canWithdraw ? (
              <WithdrawForm standing={standing.data} name={me.data.name} />
            ) : (
              <EmptyState
                icon="lock-closed-outline"
                title={t('errors.queen_only')}
                text={t('rewards.progress.toGo', {
                  points: terms.tiers[WITHDRAWING_TIER].fromPoints - lifetimePoints,
                  tier: WITHDRAWING_TIER,
                })}
                action={t('rewards.comparison.link')}
                onPress={() => openScreen('Tiers')}
              />
            )}
            {(canWithdraw || withdrawals.data?.items.length > 0) && (
              <History
                title={t('wallet.withdraw.history')}
                query={withdrawals}
                renderItem={(withdrawal) => <WithdrawalCard withdrawal={withdrawal} />}
                empty={
                  <EmptyState
                    icon="business-outline"
                    title={t('wallet.withdraw.empty')}
                    text={t('wallet.withdraw.emptyText')}
                  />
                }
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
