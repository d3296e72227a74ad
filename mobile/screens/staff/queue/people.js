import { useTranslation } from 'react-i18next';
import { FigureRow, ListRow } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { formatPhone, isolate, ltr } from '../../../utils/format';

/** A person by name, with their phone or email under it; by that alone if they gave no name. */
export function person(t, { name, phone, email }) {
  const contact = phone ? formatPhone(phone) : email && ltr(email);
  return name
    ? { title: isolate(name), detail: contact }
    : { title: contact || t('staff.unnamed') };
}

export const shopperOf = (t, record) => ({
  detail: t('support.shopper'),
  ...person(t, { name: record.shopperName, phone: record.shopperPhone }),
});

export function ShopperLink({ record }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="person-outline"
      {...shopperOf(t, record)}
      onPress={() => openScreen('StaffShopper', { id: record.userId })}
    />
  );
}

export function OrderLink({ record }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="receipt-outline"
      title={t('staff.orders.number', { number: record.orderNumber })}
      onPress={() => openScreen('StaffOrder', { id: record.orderId })}
    />
  );
}

export function NoteRow({ record: { staffNote } }) {
  const { t } = useTranslation();
  return staffNote ? <FigureRow label={t('staff.note.label')} value={isolate(staffNote)} /> : null;
}
