import { grantForm, staffReasonForm } from '../../../../rules/forms/rewards.js';
import { MAX_STAFF_GRANT } from '../../../../rules/points.js';
import { TextField } from '../../../components/forms';

const NO_REASON = { reason: '', reasonAr: '' };

const reasonFields = (t, form) => (
  <>
    <TextField
      form={form}
      name="reason"
      dir="ltr"
      label={t('staff.grants.reason')}
      hint={t('staff.note.hint')}
    />
    <TextField form={form} name="reasonAr" dir="rtl" label={t('staff.grants.reasonAr')} optional />
  </>
);

export const grantDecision = (t, shopperUrl) => ({
  label: t('staff.grants.grant'),
  ask: {
    text: t('staff.grants.askGrant', { most: MAX_STAFF_GRANT }),
    schema: grantForm,
    initialValues: { points: '', ...NO_REASON },
    fields: (form) => (
      <>
        <TextField form={form} name="points" kind="number" label={t('staff.grants.points')} />
        {reasonFields(t, form)}
      </>
    ),
  },
  request: (data) => ({ url: `${shopperUrl}/grants`, data }),
  done: ({ points }) => t('staff.grants.granted', { points }),
});

export const takeBackDecision = (t, shopperUrl, { id, points }) => ({
  label: t('staff.grants.takeBack'),
  danger: true,
  ask: {
    text: t('staff.grants.askTakeBack', { points }),
    schema: staffReasonForm,
    initialValues: NO_REASON,
    fields: (form) => reasonFields(t, form),
  },
  request: (data) => ({ url: `${shopperUrl}/grants/${id}/reverse`, data }),
});
