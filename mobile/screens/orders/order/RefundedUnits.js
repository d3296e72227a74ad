import { useTranslation } from 'react-i18next';
import { qtysByItem } from '../../../../rules/returns.js';
import { Pill } from '../../../components';

/** How many units of an order's item could not be supplied, and how many came back. */
export function RefundedUnits({ order, item }) {
  const { t } = useTranslation();
  const takenOff = order.returns.filter(({ kind }) => kind === 'unsupplied');
  const [unsupplied] = qtysByItem(
    { items: [item] },
    takenOff.flatMap(({ items }) => items),
  );
  const returned = item.refundedQty - unsupplied;
  return (
    <>
      {unsupplied > 0 && <Pill tone="bad" label={t('orders.unsuppliedQty', { qty: unsupplied })} />}
      {returned > 0 && <Pill label={t('orders.refundedQty', { qty: returned })} />}
    </>
  );
}
