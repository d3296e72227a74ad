import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useOnline } from '../../../api/connection';
import { Button, ErrorNotice, Notice, Sheet, Text } from '../../../components';
import { useForm } from '../../../components/forms';
import { editedFields } from '../../../components/forms/useEdits';
import { errorText } from '../../../i18n/errorText';

const NO_INPUT = z.object({});

// After these, asking again could only be refused again.
const OVERTAKEN = ['status_changed', 'campaign_ended', 'already_reversed'];
const isOvertaken = (error) => OVERTAKEN.includes(error?.code);

/**
 * Puts a decision's `ask`: {text, schema, initialValues, fields(form), action, editing, draft, seen,
 * again}. `editing` and `draft` are useForm's. `seen` is sent with the answer, for the server to check against the record. If the record has changed,
 * `again[code](values)` gives the question anew. No refusal takes away what was typed.
 */
export function QuestionSheet({ decision, onSubmit, onClose }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { label, subject, danger } = decision;
  const [ask, setAsk] = useState(decision.ask);
  const form = useForm({
    schema: ask.schema ?? NO_INPUT,
    initialValues: ask.initialValues ?? {},
    editing: ask.editing,
    draft: ask.draft,
    async onSubmit(input, typed) {
      try {
        await onSubmit(decision, { ...input, ...ask.seen });
      } catch (error) {
        if (error.isDone) onClose();
        const anew = ask.again?.[error.code]?.(error.values);
        if (anew) askAgain(anew, editedFields(ask.initialValues, typed));
        throw error;
      }
    },
  });

  function askAgain(anew, edited) {
    setAsk(anew);
    for (const [name, value] of Object.entries(anew.initialValues))
      if (!edited.includes(name)) form.set(name, value);
  }

  const overtaken = isOvertaken(form.error);
  if (overtaken && !form.dirty)
    return <RefusalSheet {...{ decision, onClose }} refusal={form.error} />;

  const leave = () => form.leave(onClose);
  const footer = (
    <>
      <Refusal error={form.error ?? (form.incomplete && 'fields_to_fix')} />
      {overtaken ? (
        <Button kind="secondary" title={t('staff.understood')} onPress={leave} />
      ) : (
        <Button
          title={ask.action ?? label}
          kind={danger ? 'danger' : 'primary'}
          commits={[ask.text, ask.seen]}
          busy={form.busy}
          disabled={!online}
          onPress={form.submit}
        />
      )}
    </>
  );
  return (
    <Sheet title={subject ?? label} onClose={leave} footer={footer}>
      {Boolean(ask.text) && !overtaken && <Text>{ask.text}</Text>}
      {ask.fields?.(form)}
    </Sheet>
  );
}

export function RefusalSheet({ decision: { label, subject }, refusal, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={subject ?? label}
      onClose={onClose}
      footer={<Button kind="secondary" title={t('staff.understood')} onPress={onClose} />}
    >
      <Refusal error={refusal} />
    </Sheet>
  );
}

function Refusal({ error }) {
  const { t } = useTranslation();
  if (!isOvertaken(error)) return <ErrorNotice error={error} />;
  const { status } = error.values;
  const text = status
    ? t('staff.overtaken.text', { status: t(`staff.statuses.${status}`) })
    : errorText(error);
  return <Notice role="alert" icon="people" title={t('staff.overtaken.title')} text={text} />;
}
