import { useTranslation } from 'react-i18next';
import { readIban } from '../../../rules/forms/banking.js';
import { returnForm } from '../../../rules/forms/orders.js';
import { useOrder, useRequestReturn, useReturnEstimate } from '../../api/orders';
import { Card, EmptyState, QueryState, Screen, Text, toast } from '../../components';
import { Field, TextField, useForm } from '../../components/forms';
import { FormScreen, LoadingScreen } from '../../components/frames';
import { PhotoField } from '../../components/PhotoField';
import { RefundFigures } from '../../components/RefundFigures';
import { serverNow } from '../../stores/clock';
import { space } from '../../theme';
import { canReturn } from './order/Actions';
import { UnitsLine } from './UnitsLine';

export default function ReturnScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const title = t('orders.returns.action');
  if (!query.data) return <LoadingScreen title={title} query={query} />;
  if (!canReturn(query.data, serverNow())) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="arrow-undo-outline"
          title={t('orders.returns.none')}
          text={t('orders.returns.noneText')}
        />
      </Screen>
    );
  }
  return (
    <ReturnForm order={query.data} onSent={() => navigation.popTo('Order', { id: orderId })} />
  );
}

function ReturnForm({ order, onSent }) {
  const { t } = useTranslation();
  const send = useRequestReturn(order.id);
  const lines = order.items.filter(({ returnableQty }) => returnableQty > 0);
  const form = useForm({
    schema: returnForm,
    initialValues: {
      items: lines.length === 1 ? [{ productId: lines[0].productId, qty: 1 }] : [],
      reason: '',
      photoIds: [],
      iban: '',
    },
    async onSubmit(request) {
      await send.mutateAsync(request);
      toast(t('orders.returns.sent'));
      onSent();
    },
  });
  const { items, iban } = form.values;
  const estimate = useReturnEstimate(order.id, items, readIban(iban).value);

  return (
    <FormScreen
      title={t('orders.returns.action')}
      form={form}
      action={t('orders.returns.send')}
      disabled={items.length > 0 && (!estimate.data || estimate.isPlaceholderData)}
    >
      <Units form={form} lines={lines} />
      <Field label={t('orders.returns.estimate')}>
        {items.length === 0 ? (
          <Text color="quiet">{t('orders.returns.estimateEmpty')}</Text>
        ) : (
          <QueryState query={estimate}>
            {(figures) => (
              <Card aria-live="polite" style={estimate.isPlaceholderData && { opacity: 0.5 }}>
                <RefundFigures figures={figures} />
                <Text variant="caption" color="quiet">
                  {t('orders.returns.estimateNote')}
                </Text>
              </Card>
            )}
          </QueryState>
        )}
      </Field>
      {order.payMethod === 'cod' && (
        <TextField
          form={form}
          name="iban"
          kind="code"
          optional
          label={t('orders.returns.iban')}
          hint={t('orders.returns.ibanHint')}
        />
      )}
      <TextField form={form} name="reason" label={t('orders.returns.reason')} multiline />
      <PhotoField form={form} name="photoIds" hint={t('support.photos.private')} />
    </FormScreen>
  );
}

function Units({ form, lines }) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('orders.returns.which')}
      error={form.errorOf('items') && t('orders.returns.chooseUnits')}
    >
      <Card padding={space.gap}>
        {lines.map((item) => (
          <UnitsLine
            key={item.productId}
            {...{ form, item }}
            name="items"
            max={item.returnableQty}
          />
        ))}
      </Card>
    </Field>
  );
}
