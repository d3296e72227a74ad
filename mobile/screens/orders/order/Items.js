import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { BONUS_POINTS } from '../../../../rules/points.js';
import { Button, Card, Divider, Pill } from '../../../components';
import { OrderLine } from '../../../components/OrderLine';
import { openScreen } from '../../../navigation/open';

export function Items({ order }) {
  const { t } = useTranslation();
  return (
    <Card>
      {order.items.map((item, index) => {
        const { productId, refundedQty, canReview } = item;
        return (
          <Fragment key={productId}>
            {index > 0 && <Divider />}
            <OrderLine item={item} onPress={() => openScreen('Product', { id: productId })}>
              {refundedQty > 0 && <Pill label={t('orders.refundedQty', { qty: refundedQty })} />}
            </OrderLine>
            {canReview && (
              <Button
                small
                kind="secondary"
                icon="star-outline"
                title={t('orders.review.earn', { points: BONUS_POINTS.review })}
                onPress={() => openScreen('Review', { orderId: order.id, productId })}
              />
            )}
          </Fragment>
        );
      })}
    </Card>
  );
}
