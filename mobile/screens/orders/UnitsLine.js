import { useTranslation } from 'react-i18next';
import { Row, Stepper, Text } from '../../components';
import { OrderLine } from '../../components/OrderLine';
import { space } from '../../theme';
import { localised } from '../../utils/format';

/** Chooses up to `max` units of an item, into a form's list `name` of {productId, qty}. */
export function UnitsLine({ form, name, item: { qty, unitPrice, ...product }, max }) {
  const { t } = useTranslation();
  const { productId } = product;
  const lines = form.values[name];
  const others = lines.filter((line) => line.productId !== productId);
  return (
    <OrderLine item={product}>
      <Row wrap gap={space.sm}>
        <Stepper
          label={localised(product, 'title')}
          min={0}
          max={max}
          value={lines.find((line) => line.productId === productId)?.qty ?? 0}
          onChange={(chosen) =>
            form.set(name, chosen ? [...others, { productId, qty: chosen }] : others)
          }
        />
        <Text variant="caption" color="quiet">
          {t('orders.returns.outOf', { qty: max })}
        </Text>
      </Row>
    </OrderLine>
  );
}
