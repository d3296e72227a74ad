import { useTranslation } from 'react-i18next';
import { useReviewsDue } from '../../api/orders';
import { Card, EmptyState, Icon, PagedList, Pill, Screen } from '../../components';
import { OrderLine } from '../../components/OrderLine';
import { openScreen } from '../../navigation/open';
import { space } from '../../theme';
import { useReviewReward } from './useReviewReward';

export default function ReviewsDueScreen() {
  const { t } = useTranslation();
  const { points, invitation } = useReviewReward();
  return (
    <Screen title={t('orders.review.due')} scroll={false}>
      <PagedList
        query={useReviewsDue()}
        keyExtractor={({ orderId, productId }) => orderId + productId}
        renderItem={({ orderId, productId, ...item }) => (
          <Card padding={space.gap} onPress={() => openScreen('Review', { orderId, productId })}>
            <OrderLine item={item} end={<Icon name="chevron-forward" size={18} color="quiet" />}>
              {points > 0 && <Pill tone="points" icon="sparkles" label={invitation} />}
            </OrderLine>
          </Card>
        )}
        empty={
          <EmptyState
            icon="star-outline"
            title={t('orders.review.noneDue')}
            text={t('orders.review.noneDueText')}
            action={t('orders.title')}
            onPress={() => openScreen('Orders')}
          />
        }
      />
    </Screen>
  );
}
