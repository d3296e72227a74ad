import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { instant } from '../../../../rules/forms/fields.js';
import { mergeTerms } from '../../../../rules/terms.js';
import { Chips, Notice } from '../../../components';
import { DateField } from '../../../components/forms';
import { serverNow } from '../../../stores/clock';
import { Differences } from './Differences';

const startForm = z.discriminatedUnion('when', [
  z.object({ when: z.literal('now') }),
  z.object({ when: z.literal('later'), startsAt: instant }),
]);

/** Among `timeline`, latest first, the terms that new ones would follow, and the next after them. */
function neighbours(timeline, startsAt) {
  const at = timeline.findIndex(
    (terms) => terms.status === 'in_force' || new Date(terms.startsAt) <= (startsAt ?? serverNow()),
  );
  return { before: timeline[at], after: timeline[at - 1] };
}

function StartFields({ form, timeline, changes }) {
  const { t } = useTranslation();
  const { when } = form.values;
  const { before, after } = neighbours(timeline, startForm.safeParse(form.values).data?.startsAt);
  return (
    <>
      <Chips
        label={t('staff.terms.starts')}
        options={['now', 'later'].map((value) => ({ value, label: t(`staff.terms.${value}`) }))}
        value={when}
        onChange={(value) => form.set('when', value)}
      />
      {when === 'later' && (
        <DateField form={form} name="startsAt" withTime label={t('staff.terms.starts')} />
      )}
      <Differences from={before} to={mergeTerms(before, changes)} />
      <Notice text={t(`staff.terms.${when}Text`)} />
      {after && <Notice tone="neutral" icon="calendar" text={t('staff.terms.keptLater', after)} />}
    </>
  );
}

/** Only the `changes` are sent, so that terms which start before them keep their own. */
export const publishDecision = (t, timeline, changes, onPublished) => ({
  label: t('staff.terms.publish'),
  ask: {
    schema: startForm,
    initialValues: { when: 'now', startsAt: '' },
    fields: (form) => <StartFields {...{ form, timeline, changes }} />,
  },
  request: ({ startsAt }) => ({
    url: '/staff/terms',
    data: { ...changes, startsAt, basedOnId: neighbours(timeline, startsAt).before.id },
  }),
  done() {
    onPublished();
    return t('staff.terms.published');
  },
});

export const withdrawDecision = (t, { id, startsAt }) => ({
  label: t('staff.terms.withdraw'),
  danger: true,
  ask: { text: t('staff.terms.askWithdraw', { startsAt }) },
  request: () => ({ url: `/staff/terms/${id}/withdraw` }),
});
