import { useTranslation } from 'react-i18next';
import { isPositive } from '../../../rules/money.js';
import { useStanding } from '../../api/rewards';
import { useMe } from '../../api/session';
import { useWallet, useWithdrawals } from '../../api/wallet';
import {
  Card,
  EmptyState,
  ListRow,
  QueryState,
  Screen,
  SectionTitle,
  Text,
} from '../../components';
import { Balance } from '../../components/rewards/Balance';
import { HistoryCard } from '../../components/rewards/EntryCard';
import { History } from '../../components/rewards/History';
import { openScreen } from '../../navigation/open';
import { formatAed, formatDateTime } from '../../utils/format';
import { ConvertForm } from './ConvertForm';

const ICONS = { points: 'sparkles', refund: 'arrow-undo', order: 'bag-handle' };

export default function WalletScreen() {
  const { t } = useTranslation();
  const wallet = useWallet();
  const standing = useStanding();
  const hasWithdrawals = useWithdrawals().data?.items.length > 0;
  // The form needs it, and would ask only after these two.
  useMe();
  return (
    <Screen
      refreshable
      gradient
      title={t('wallet.title')}
      hero={
        wallet.data && (
          <Balance
            label={t('wallet.credit')}
            figure={formatAed(wallet.data.balanceAed)}
            detail={t('wallet.creditText')}
          />
        )
      }
    >
      <QueryState query={[standing, wallet]}>
        {() => (
          <>
            <SectionTitle title={t('wallet.convert.title')} />
            <ConvertForm standing={standing.data} />
            {(standing.data.canWithdraw || hasWithdrawals) && (
              <Card>
                <ListRow
                  icon="business"
                  tone="good"
                  title={t(
                    standing.data.canWithdraw
                      ? 'wallet.withdraw.title'
                      : 'rewards.shortcuts.Withdrawals',
                  )}
                  detail={standing.data.canWithdraw && t('wallet.withdraw.instead')}
                  onPress={() => openScreen('Withdraw')}
                />
              </Card>
            )}
            <History
              title={t('wallet.history')}
              query={wallet}
              renderItem={(transaction) => <Transaction {...transaction} />}
              empty={
                <EmptyState
                  icon="wallet-outline"
                  title={t('wallet.empty')}
                  text={t('wallet.emptyText')}
                />
              }
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Transaction({ amountAed, reason, refId, orderNumber, createdAt }) {
  const { t } = useTranslation();
  const isCredit = isPositive(amountAed);
  return (
    <HistoryCard
      icon={ICONS[reason]}
      tone={isCredit ? 'good' : 'brand'}
      title={t(`wallet.reasons.${reason === 'points' && !isCredit ? 'shortfall' : reason}`, {
        orderNumber,
      })}
      detail={formatDateTime(createdAt)}
      figure={
        <Text bold color={isCredit ? 'good' : 'text'}>
          {formatAed(amountAed, { signed: true })}
        </Text>
      }
      onPress={() => openScreen(reason === 'points' ? 'Receipt' : 'Order', { id: refId })}
    />
  );
}
