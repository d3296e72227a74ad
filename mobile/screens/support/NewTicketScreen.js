import { useTranslation } from 'react-i18next';
import { TICKET_TOPICS, ticketForm } from '../../../rules/forms/support.js';
import { useOrder, useOrders } from '../../api/orders';
import { useOpenTicket } from '../../api/support';
import { Chips } from '../../components';
import { Field, SelectField, TextField, useForm } from '../../components/forms';
import { FormScreen } from '../../components/frames';
import { PhotoField } from '../../components/PhotoField';
import { formatShortDate } from '../../utils/format';

export default function NewTicketScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId = '' } = route.params ?? {};
  const open = useOpenTicket();
  const form = useForm({
    schema: ticketForm,
    initialValues: { topic: orderId && 'order', orderId, text: '', photoId: '' },
    draft: '/tickets',
    async onSubmit(ticket) {
      const { id } = await open.mutateAsync(ticket);
      navigation.replace('Ticket', { id });
    },
  });

  // The order that the shopper came from may be older than the first page.
  const given = useOrder(orderId).data;
  const recent = useOrders().data?.items.filter(({ id }) => id !== given?.id) ?? [];
  const orders = given ? [given, ...recent] : recent;

  return (
    <FormScreen title={t('support.new')} form={form} action={t('support.send')}>
      <Field label={t('support.topic')} error={form.errorOf('topic') && t('support.chooseTopic')}>
        <Chips
          wrap
          label={t('support.topic')}
          options={TICKET_TOPICS.map((value) => ({ value, label: t(`support.topics.${value}`) }))}
          value={form.values.topic}
          onChange={(topic) => form.set('topic', topic)}
        />
      </Field>
      {orders.length > 0 && (
        <SelectField
          form={form}
          name="orderId"
          optional
          label={t('support.order')}
          placeholder={t('support.noOrder')}
          options={orders.map(({ id, number, createdAt }) => ({
            value: id,
            label:
              t('orders.number', { number }) + t('common.separator') + formatShortDate(createdAt),
          }))}
        />
      )}
      <TextField form={form} name="text" label={t('support.message')} multiline />
      <PhotoField form={form} name="photoId" hint={t('support.photos.private')} />
    </FormScreen>
  );
}
