import { grantForm, staffReasonForm } from '../../../../rules/forms/rewards.js';
import { GRANT_PERIOD_DAYS, MAX_STAFF_GRANT } from '../../../../rules/points.js';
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
    text: t('staff.grants.askGrant', { most: MAX_STAFF_GRANT, days: GRANT_PERIOD_DAYS }),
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

const askReason = (t, text) => ({
  text,
  schema: staffReasonForm,
  initialValues: NO_REASON,
  fields: (form) => reasonFields(t, form),
});

export const takeBackDecision = (t, shopperUrl, { id, points }) => ({
  label: t('staff.grants.takeBack'),
  danger: true,
  ask: askReason(t, t('staff.grants.askTakeBack', { points })),
  request: (data) => ({ url: `${shopperUrl}/grants/${id}/reverse`, data }),
});

export const suspendDecision = (t, shopperUrl) => ({
  label: t('staff.suspension.suspend'),
  danger: true,
  ask: askReason(t, t('staff.suspension.askSuspend')),
  request: (data) => ({ url: `${shopperUrl}/suspension`, data }),
  done: () => t('staff.suspension.suspendedNow'),
});

export const restoreDecision = (t, shopperUrl) => ({
  label: t('staff.suspension.restore'),
  ask: { text: t('staff.suspension.askRestore') },
  request: () => ({ method: 'delete', url: `${shopperUrl}/suspension` }),
  done: () => t('staff.suspension.restored'),
});

export const cashOnDecision = (t, shopperUrl) => ({
  label: t('staff.cash.turnOn'),
  request: () => ({ url: `${shopperUrl}/cash` }),
  done: () => t('staff.cash.on'),
});
