import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useOnline } from '../../../api/connection';
import { useWrite } from '../../../api/hooks';
import { Button, ErrorNotice, Notice, Sheet, Text, toast } from '../../../components';
import { useForm } from '../../../components/forms';
import { RefundFigures } from '../../../components/RefundFigures';

// A decided row leaves its list, so the second half of a double click would land on the next one.
const SETTLE_MS = 600;
const NO_INPUT = z.object({});
const OVERTAKEN = [
  'status_changed',
  'campaign_changed',
  'campaign_ended',
  'refund_changed',
  'already_reversed',
];

const Decisions = createContext(null);

/**
 * `decide(decision)` carries out {label, subject, request(input), done(reply)}. With `ask`
 * ({text, schema, initialValues, errorFields, fields(form), action}) a sheet asks first.
 */
export const useDecisions = () => useContext(Decisions);

/** Stands above the rows, since the refresh after a refusal may take the row away. */
export function DecisionProvider({ children }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(null);
  const [busy, setBusy] = useState(false);
  const write = useWrite((request) => request);

  async function carryOut(decision, input) {
    try {
      const reply = await write.mutateAsync(decision.request(input));
      setShown(null);
      toast(decision.done?.(reply) ?? t('common.saved'));
    } catch (error) {
      if (decision.ask && !OVERTAKEN.includes(error.code)) throw error;
      setShown({ decision, refusal: error });
    }
  }

  async function decide(decision) {
    if (decision.ask) return setShown({ decision });
    setBusy(true);
    await carryOut(decision);
    setTimeout(() => setBusy(false), SETTLE_MS);
  }

  return (
    <Decisions value={{ decide, busy }}>
      {children}
      {shown && <DecisionSheet {...shown} onSubmit={carryOut} onClose={() => setShown(null)} />}
    </Decisions>
  );
}

function DecisionSheet({ decision, refusal, onSubmit, onClose }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { label, subject, danger, ask = {} } = decision;
  const form = useForm({
    schema: ask.schema ?? NO_INPUT,
    initialValues: ask.initialValues ?? {},
    errorFields: ask.errorFields,
    onSubmit: (input) => onSubmit(decision, input),
  });

  const footer = refusal ? (
    <Button kind="secondary" title={t('staff.understood')} onPress={onClose} />
  ) : (
    <>
      <ErrorNotice error={form.error} />
      <Button
        title={ask.action ?? label}
        kind={danger ? 'danger' : 'primary'}
        busy={form.busy}
        disabled={!online}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet title={subject ?? label} onClose={() => form.leave(onClose)} footer={footer}>
      {refusal ? (
        <Refusal error={refusal} />
      ) : (
        <>
          {Boolean(ask.text) && <Text>{ask.text}</Text>}
          {ask.fields?.(form)}
        </>
      )}
    </Sheet>
  );
}

function Refusal({ error }) {
  const { t } = useTranslation();
  if (!OVERTAKEN.includes(error.code)) return <ErrorNotice error={error} />;
  if (error.code === 'refund_changed') {
    return (
      <>
        <ErrorNotice error={error} />
        <RefundFigures figures={error.values} />
      </>
    );
  }
  const { status } = error.values;
  const text = status
    ? t('staff.overtaken.text', { status: t(`staff.statuses.${status}`) })
    : t(`errors.${error.code}`);
  return <Notice role="alert" icon="people" title={t('staff.overtaken.title')} text={text} />;
}
