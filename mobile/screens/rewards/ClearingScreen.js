import { useTranslation } from 'react-i18next';
import { pointsToAed } from '../../../rules/points.js';
import { useEntries, useOutlook, useStanding } from '../../api/rewards';
import { useShop } from '../../api/session';
import { EmptyState, Notice, QueryState, Screen } from '../../components';
import { Balance } from '../../components/rewards/Balance';
import { EntryCard } from '../../components/rewards/EntryCard';
import { History } from '../../components/rewards/History';
import { openReceipt } from '../../components/rewards/open';
import { openScreen } from '../../navigation/open';
import { formatNumber } from '../../utils/format';
import { ClearingSchedule } from './ClearingSchedule';
import { MonthChart } from './MonthChart';

export default function ClearingScreen() {
  const { t } = useTranslation();
  const standingQuery = useStanding();
  const outlookQuery = useOutlook();
  const entries = useEntries({ status: 'pending' });
  const { tier, pendingPoints } = standingQuery.data ?? {};
  return (
    <Screen
      refreshable
      title={t('rewards.clearing.title')}
      gradient={tier ?? true}
      hero={
        tier && (
          <Balance
            label={t('rewards.clearing.pendingPoints')}
            figure={formatNumber(pendingPoints)}
            detail={pendingPoints > 0 && t('rewards.worth', { amount: pointsToAed(pendingPoints) })}
          />
        )
      }
    >
      <QueryState query={[outlookQuery, useShop(), standingQuery]}>
        {(outlook, { terms }) => (
          <>
            {pendingPoints > 0 ? (
              <ClearingSchedule outlook={outlook} />
            ) : (
              <EmptyState
                icon="checkmark-done"
                tone="good"
                title={t('rewards.clearing.empty')}
                text={t('rewards.clearing.emptyText')}
                action={t('rewards.startShopping')}
                onPress={() => openScreen('Categories')}
              />
            )}
            <Notice
              text={t('rewards.clearing.why', { tier, days: terms.tiers[tier].clearingDays })}
            />
            {pendingPoints > 0 && (
              <History
                title={t('rewards.clearing.byOrder')}
                query={entries}
                renderItem={(entry) => <EntryCard entry={entry} onOpen={openReceipt} />}
              />
            )}
            <MonthChart months={outlook.months} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
