import { noteForm, requiredNoteForm } from '../../../../rules/forms/staff.js';
import { nextStatuses } from '../../../../rules/statuses.js';
import { useOnline } from '../../../api/connection';
import { staffUrl } from '../../../api/staff';
import { Button } from '../../../components';
import { TextField } from '../../../components/forms';
import { statusTone } from '../../../components/RecordStatus';
import { useDecisions } from './DecisionProvider';

/** One decision for each status that may follow the record's. `asks` holds those that ask first. */
export const statusDecisions = (t, { kind, record, steps, subject, asks = {} }) =>
  nextStatuses(steps, record.status).map((status) => ({
    label: t(`staff.steps.${status}`),
    subject,
    danger: statusTone(status) === 'bad',
    ask: asks[status],
    request: (input) => ({
      url: `${staffUrl(kind, record.id)}/status`,
      data: { ...input, status },
    }),
    done: () => `${subject}: ${t(`staff.statuses.${status}`)}`,
  }));

/** A question with a note, which the shopper will read. */
export const askWithNote = (
  t,
  text,
  { label = t('staff.note.reason'), optional = false } = {},
) => ({
  text,
  schema: optional ? noteForm : requiredNoteForm,
  initialValues: { note: '' },
  fields: (form) => (
    <TextField {...{ form, label, optional }} name="note" hint={t('staff.note.hint')} />
  ),
});

export function DecisionButton({ decision, ...button }) {
  const { decide, busy } = useDecisions();
  const online = useOnline();
  return (
    <Button
      small
      commits={!decision.ask && (decision.subject ?? true)}
      title={decision.label}
      kind={decision.danger ? 'danger' : decision.quiet ? 'secondary' : 'primary'}
      disabled={busy || !online}
      onPress={() => decide(decision)}
      {...button}
    />
  );
}

export const decisionButtons = (decisions, button) =>
  decisions.map((decision) => (
    <DecisionButton key={decision.label} decision={decision} {...button} />
  ));
