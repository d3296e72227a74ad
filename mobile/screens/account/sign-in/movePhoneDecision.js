import { phoneMoveForm } from '../../../../rules/forms/account.js';
import { TextField } from '../../../components/forms';

/** For the staff console's page of a shopper. */
export const movePhoneDecision = (t, shopperUrl) => ({
  label: t('staff.movePhone.action'),
  danger: true,
  ask: {
    text: t('staff.movePhone.text'),
    schema: phoneMoveForm,
    initialValues: { phone: '', reason: '' },
    fields: (form) => (
      <>
        <TextField form={form} name="phone" kind="phone" label={t('account.phone.new')} />
        <TextField form={form} name="reason" label={t('staff.movePhone.reason')} />
      </>
    ),
  },
  request: (data) => ({ url: `${shopperUrl}/phone`, data }),
  done: () => t('staff.movePhone.done'),
});
