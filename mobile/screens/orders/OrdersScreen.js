import { useTranslation } from 'react-i18next';
import { orderValue } from '../../../rules/returns.js';
import { countUnits } from '../../api/cart';
import { useOrders } from '../../api/orders';
import { Card, EmptyState, PagedList, Picture, Row, Screen, Stack, Text } from '../../components';
import { RecordStatus, shownOrderStatus, statusTone } from '../../components/RecordStatus';
import { openScreen } from '../../navigation/open';
import { space } from '../../theme';
import { formatAed, isolate, localised } from '../../utils/format';

export default function OrdersScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('orders.title')} scroll={false}>
      <PagedList
        query={useOrders()}
        byDay="createdAt"
        renderItem={(order) => <OrderCard order={order} />}
        empty={
          <EmptyState
            icon="cube-outline"
            title={t('orders.empty')}
            text={t('orders.emptyText')}
            action={t('checkout.cart.browse')}
            onPress={() => openScreen('Home')}
          />
        }
      />
    </Screen>
  );
}

function OrderCard({ order }) {
  const { t } = useTranslation();
  const { id, number, items } = order;
  const status = shownOrderStatus(order);
  const count = countUnits({ items });
  return (
    <Card
      edge={statusTone(status)}
      gap={space.sm}
      padding={space.gap}
      onPress={() => openScreen('Order', { id })}
    >
      <Row justify="space-between" gap={space.xs} wrap>
        <Text bold>{t('orders.number', { number })}</Text>
        <RecordStatus kind="order" status={status} />
      </Row>
      <Row>
        <Picture id={items[0].imageId} size={56} thumb />
        <Stack grow gap={2}>
          <Text numberOfLines={2}>
            {items.map((item) => isolate(localised(item, 'title'))).join(t('common.separator'))}
          </Text>
          <Row justify="space-between" gap={space.xs} wrap>
            <Text variant="caption" color="quiet">
              {t('common.items', { count }) +
                t('common.separator') +
                t(`checkout.methods.${order.payMethod}`)}
            </Text>
            <Text bold>{formatAed(orderValue(order))}</Text>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
