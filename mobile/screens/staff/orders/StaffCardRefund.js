import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { CardRefundNotice } from '../../orders/order/CardRefundNotice';

/** Where a refund to the card stands. A declined one is paid another way from the Cards tab. */
export function StaffCardRefund({ refund }) {
  const { t } = useTranslation();
  return (
    <CardRefundNotice refund={refund} words="staff.orders.cardRefund">
      <Button
        small
        title={t('staff.orders.cardRefund.payAnotherWay')}
        onPress={() => openScreen('Staff', { tab: 'cards' })}
      />
    </CardRefundNotice>
  );
}
