import { useTranslation } from 'react-i18next';
import { isPositive } from '../../../../rules/money.js';
import { aedToPoints } from '../../../../rules/points.js';
import { useEntries, useGains } from '../../../api/rewards';
import { EmptyState, QueryState, Screen, SectionTitle, Text } from '../../../components';
import { Balance } from '../../../components/rewards/Balance';
import { EntryCard, HistoryCard } from '../../../components/rewards/EntryCard';
import { History } from '../../../components/rewards/History';
import { openReceipt } from '../../../components/rewards/open';
import { openScreen } from '../../../navigation/open';
import { formatAed, formatDate } from '../../../utils/format';
import { GAINS, GainTiles } from './GainTiles';

export default function GainsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useGains();
  const entries = useEntries({ status: 'cleared', effect: 'tier' });
  const part = Object.keys(GAINS).find((name) => name === route.params?.part) ?? 'points';
  const nothing = <EmptyState {...GAINS[part]} title={t('rewards.gains.nothing')} />;
  const title = t('rewards.gains.madeOf');
  return (
    <Screen
      refreshable
      gradient
      title={t('rewards.gains.title')}
      hero={
        query.data && (
          <Balance label={t('rewards.gains.total')} figure={formatAed(query.data.totalAed)} />
        )
      }
    >
      <QueryState query={query}>
        {(gains) => (
          <>
            <GainTiles
              gains={gains}
              chosen={part}
              onChoose={(chosen) => navigation.setParams({ part: chosen })}
            />
            <Text color="quiet">{explanation(t, part, gains)}</Text>
            {part === 'points' ? (
              <History
                title={title}
                query={entries}
                renderItem={(entry) => <EntryCard dated entry={entry} onOpen={openReceipt} />}
                empty={nothing}
              />
            ) : (
              <>
                <SectionTitle title={title} />
                {isPositive(gains[`${part}Aed`]) ? <Orders {...{ gains, part }} /> : nothing}
              </>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function explanation(t, part, { pointsAed, pendingPoints, limitedToOrders }) {
  const caveat =
    part === 'points'
      ? pendingPoints > 0 && t('rewards.gains.points.pending', { points: pendingPoints })
      : limitedToOrders && t('rewards.gains.limited', { orders: limitedToOrders });
  return [t(`rewards.gains.${part}.text`, { points: aedToPoints(pointsAed) }), caveat]
    .filter(Boolean)
    .join(' ');
}

function Orders({ gains, part }) {
  const { t } = useTranslation();
  return gains.orders
    .filter((order) => isPositive(order[`${part}Aed`]))
    .map((order) => (
      <HistoryCard
        key={order.id}
        {...GAINS[part]}
        title={t('rewards.entries.order.title', { orderNumber: order.number })}
        detail={formatDate(order.createdAt)}
        figure={<Text bold>{formatAed(order[`${part}Aed`])}</Text>}
        onPress={() => openScreen('Order', { id: order.id })}
      />
    ));
}
