import { Fragment } from 'react';
import { OPEN_ORDER_STATUSES } from '../../../../rules/statuses.js';
import { Button, Card, Divider } from '../../../components';
import { OrderLine } from '../../../components/OrderLine';
import { openScreen } from '../../../navigation/open';
import { BuyAgain } from '../../checkout/BuyAgain';
import { useReviewReward } from '../useReviewReward';
import { RefundedUnits } from './RefundedUnits';

export function Items({ order }) {
  const reward = useReviewReward();
  return (
    <Card>
      {order.items.map((item, index) => {
        const { productId, canReview } = item;
        return (
          <Fragment key={productId}>
            {index > 0 && <Divider />}
            <OrderLine item={item} onPress={() => openScreen('Product', { id: productId })}>
              <RefundedUnits {...{ order, item }} />
            </OrderLine>
            {canReview && (
              <Button
                small
                kind="secondary"
                icon="star-outline"
                title={reward.invitation}
                onPress={() => openScreen('Review', { orderId: order.id, productId })}
              />
            )}
          </Fragment>
        );
      })}
      {!OPEN_ORDER_STATUSES.includes(order.status) && (
        <>
          <Divider />
          <BuyAgain small kind="primary" items={order.items} />
        </>
      )}
    </Card>
  );
}
