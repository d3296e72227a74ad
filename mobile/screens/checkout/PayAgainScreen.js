import { useTranslation } from 'react-i18next';
import { useOnline } from '../../api/connection';
import { useOrder } from '../../api/orders';
import { useShop } from '../../api/session';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  ErrorNotice,
  FigureRow,
  Notice,
  Screen,
} from '../../components';
import { LoadingScreen } from '../../components/frames';
import { OrderLine } from '../../components/OrderLine';
import { PriceBreakdown } from '../../components/PriceBreakdown';
import { useHasOpenWrite } from '../../stores/writes';
import { formatAed } from '../../utils/format';
import { BankChallenge } from './BankChallenge';
import { CardSheet } from './CardSheet';
import { usePaying } from './usePaying';

/** For an order whose card could not be charged. */
export default function PayAgainScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const url = `/orders/${encodeURIComponent(id)}/payment`;
  const online = useOnline();
  const isUnsettled = useHasOpenWrite(url);
  const queries = [useOrder(id), useShop()];
  const [order, shop] = queries.map(({ data }) => data);
  const paying = usePaying();
  const title = t('checkout.again.title');

  if (paying.challenge) return <BankChallenge title={title} paying={paying} />;
  if (!order || !shop) return <LoadingScreen title={title} query={queries} />;
  if (order.cardState !== 'declined' || order.status === 'cancelled') {
    return (
      <Screen title={title}>
        <EmptyState
          icon="card-outline"
          title={t('errors.payment_not_needed')}
          action={t('checkout.viewOrder')}
          onPress={() => navigation.popTo('Order', { id })}
        />
      </Screen>
    );
  }

  const { dueAed: amountAed, last4 } = order.card;
  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={paying.refusal} />
          <Button
            commits={amountAed}
            title={t('checkout.toCard')}
            busy={paying.busy}
            disabled={!online || isUnsettled}
            onPress={() => paying.start({ request: { url }, amountAed, byCard: true, orderId: id })}
          />
        </>
      }
    >
      <Notice
        icon="card-outline"
        title={t('checkout.again.heading', { number: order.number })}
        text={t('checkout.again.text', { last4 })}
      />
      <Card>
        {order.items.map((item) => (
          <OrderLine key={item.productId} item={item} />
        ))}
        <Divider />
        <PriceBreakdown figures={order} />
        {amountAed !== order.total && (
          <FigureRow strong label={t('checkout.again.due')} value={formatAed(amountAed)} />
        )}
      </Card>
      <CardSheet paying={paying} testCards={shop.demo?.cards} />
    </Screen>
  );
}
