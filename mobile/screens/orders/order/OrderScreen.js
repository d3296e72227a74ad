import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../../api/orders';
import { useWayUp } from '../../../api/rewards';
import { Card, Screen, SectionTitle, Stack, Text } from '../../../components';
import { AddressLines } from '../../../components/AddressLines';
import { LoadingScreen } from '../../../components/frames';
import { OrderTimeline } from '../../../components/OrderTimeline';
import { shownOrderStatus } from '../../../components/RecordStatus';
import { OrderPoints } from '../../../components/rewards/OrderPoints';
import { space, useLargeText } from '../../../theme';
import { Actions } from './Actions';
import { Items } from './Items';
import { Payment } from './Payment';
import { ReturnCard } from './ReturnCard';
import { StatusNotices } from './StatusNotices';

export default function OrderScreen({ route }) {
  const { t } = useTranslation();
  const query = useOrder(route.params.id);
  const order = query.data;
  // Asked for alongside the order, as OrderPoints would otherwise start only once that has come.
  useWayUp();
  const largeText = useLargeText();

  // The shopper cancels and returns from far down the page, and the outcome is at its top.
  const scroller = useRef();
  const [cancelled, returnCount] = [order?.status === 'cancelled', order?.returns.length];
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [cancelled, returnCount]);

  if (!order) return <LoadingScreen gradient title={t('support.order')} query={query} />;
  // A fifth step leaves a narrow phone no room for the names side by side.
  const vertical = largeText || order.status === 'returned';

  return (
    <Screen
      gradient
      refreshable
      scrollRef={scroller}
      title={t('orders.number', { number: order.number })}
      hero={
        <Stack gap={space.xs}>
          <Text variant="title" color="onPrimary">
            {t(`orders.headline.${shownOrderStatus(order)}`)}
          </Text>
          <Text color="onPrimaryQuiet">{t('orders.placedOn', { at: order.createdAt })}</Text>
        </Stack>
      }
    >
      <StatusNotices order={order} />
      <Card style={!vertical && { paddingHorizontal: space.xs }}>
        <OrderTimeline order={order} vertical={vertical} />
      </Card>
      {order.returns.length > 0 && <SectionTitle title={t('orders.returns.title')} />}
      {[...order.returns].reverse().map((request) => (
        <ReturnCard key={request.id} {...{ order, request }} />
      ))}
      <SectionTitle title={t('orders.items')} />
      <Items order={order} />
      <OrderPoints order={order} />
      <Actions key={order.id} order={order} />
      <SectionTitle title={t('orders.payment.title')} />
      <Payment order={order} />
      <SectionTitle title={t('orders.address')} />
      <Card gap={space.sm}>
        <AddressLines address={order.addressSnapshot} />
        {order.note && <Text color="quiet">{t('orders.note', { note: order.note })}</Text>}
      </Card>
    </Screen>
  );
}
