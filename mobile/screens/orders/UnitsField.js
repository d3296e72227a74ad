import { useTranslation } from 'react-i18next';
import { Card, Row, Stepper, Text } from '../../components';
import { Field } from '../../components/forms';
import { OrderLine } from '../../components/OrderLine';
import { space } from '../../theme';
import { localised } from '../../utils/format';

/** Chooses up to `qty` units of each of `items`, into a form's list `name` of {productId, qty}. */
export function UnitsField({ form, name, items, ...field }) {
  const { t } = useTranslation();
  return (
    <Field error={form.errorOf(name) && t('orders.returns.chooseUnits')} {...field}>
      <Card padding={space.gap}>
        {items.map((item) => (
          <UnitsLine key={item.productId} {...{ form, name, item }} />
        ))}
      </Card>
    </Field>
  );
}

function UnitsLine({ form, name, item: { qty: max, unitPrice, ...product } }) {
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
