import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CASH_RETURN_FORMS, returnForm } from '../../../rules/forms/orders.js';
import { useOrder, useRequestReturn, useReturnEstimate } from '../../api/orders';
import { Card, EmptyState, QueryState, Screen, Stack, Text, toast } from '../../components';
import { Field, TextField, useForm } from '../../components/forms';
import { FormScreen, LoadingScreen } from '../../components/frames';
import { PhotoField } from '../../components/PhotoField';
import { RadioCard } from '../../components/RadioCard';
import { RefundFigures } from '../../components/RefundFigures';
import { serverNow } from '../../stores/clock';
import { space } from '../../theme';
import { canReturn } from './order/Actions';
import { UnitsField } from './UnitsField';

export default function ReturnScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const send = useRequestReturn(orderId);
  // Read again meanwhile, the order could show the request before the reply to it arrives.
  const isSent = send.isPending || send.isSuccess;
  const query = useOrder(orderId, { enabled: !isSent });
  const order = query.data;
  const title = t('orders.returns.action');
  const showOrder = () => navigation.popTo('Order', { id: orderId });
  if (!order) return <LoadingScreen title={title} query={query} />;
  if (isSent || canReturn(order, serverNow()))
    return <ReturnForm {...{ order, send, isSent }} onSent={showOrder} />;

  const state = order.returnUntil && order.returns.length > 0 ? 'allClaimed' : 'none';
  return (
    <Screen title={title}>
      <EmptyState
        icon="arrow-undo-outline"
        title={t(`orders.returns.${state}`)}
        text={t(`orders.returns.${state}Text`)}
        action={t('orders.returns.seeOrder')}
        onPress={showOrder}
      />
    </Screen>
  );
}

function ReturnForm({ order, send, isSent, onSent }) {
  const { t } = useTranslation();
  const [refundTo, setRefundTo] = useState(null);
  const returnable = order.items
    .map((item) => ({ ...item, qty: item.returnableQty }))
    .filter(({ qty }) => qty > 0);
  const form = useForm({
    schema: CASH_RETURN_FORMS[refundTo] ?? returnForm,
    initialValues: {
      items: returnable.length === 1 ? [{ productId: returnable[0].productId, qty: 1 }] : [],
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
  const { items } = form.values;
  const isCash = order.payMethod === 'cod';
  const missing = items.length === 0 ? 'estimateEmpty' : isCash && !refundTo && 'chooseRefundTo';
  const toBank = refundTo === 'bank';
  const estimate = useReturnEstimate(order.id, { items, toBank }, !missing && !isSent);

  return (
    <FormScreen
      title={t('orders.returns.action')}
      form={form}
      action={t('orders.returns.send')}
      disabled={items.length > 0 && (!estimate.data || estimate.isPlaceholderData)}
    >
      <UnitsField form={form} name="items" items={returnable} label={t('orders.returns.which')} />
      {isCash && <RefundChoice chosen={refundTo} onChange={setRefundTo} />}
      {toBank && <TextField form={form} name="iban" kind="code" label={t('orders.returns.iban')} />}
      <Field label={t('orders.returns.estimate')}>
        {missing ? (
          <Text color="quiet">{t(`orders.returns.${missing}`)}</Text>
        ) : (
          <Estimate query={estimate} />
        )}
      </Field>
      <TextField form={form} name="reason" label={t('orders.returns.reason')} multiline />
      <PhotoField form={form} name="photoIds" hint={t('support.photos.private')} />
    </FormScreen>
  );
}

function RefundChoice({ chosen, onChange }) {
  const { t } = useTranslation();
  const label = t('orders.returns.refundTo');
  return (
    <Field label={label}>
      <Stack role="radiogroup" aria-label={label} gap={space.sm}>
        {Object.keys(CASH_RETURN_FORMS).map((choice) => (
          <RadioCard key={choice} selected={choice === chosen} onPress={() => onChange(choice)}>
            <Text bold>{t(`orders.returns.choices.${choice}`)}</Text>
            <Text variant="caption" color="quiet">
              {t(`orders.returns.choices.${choice}Text`)}
            </Text>
          </RadioCard>
        ))}
      </Stack>
    </Field>
  );
}

function Estimate({ query }) {
  const { t } = useTranslation();
  return (
    <QueryState query={query}>
      {(figures) => (
        <Card aria-live="polite" style={query.isPlaceholderData && { opacity: 0.5 }}>
          <RefundFigures figures={figures} />
          <Text variant="caption" color="quiet">
            {figures.openReturns > 0 && `${t('orders.returns.afterOpen')} `}
            {t('orders.returns.estimateNote')}
          </Text>
        </Card>
      )}
    </QueryState>
  );
}
