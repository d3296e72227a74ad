import { noop } from '@tanstack/react-query';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../../api/hooks';
import { toast } from '../../../components';
import { QuestionSheet, RefusalSheet } from './DecisionSheets';

const Decisions = createContext(null);

/**
 * `decide(decision)` carries out {label, subject, request(input), done(reply)}. With `ask`, a sheet
 * asks first: see QuestionSheet.
 */
export const useDecisions = () => useContext(Decisions);

/** Stands above the rows, since the refresh after a refusal may take the row away. */
export function DecisionProvider({ children }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(null);
  const write = useWrite((request) => request);
  const close = () => setShown(null);

  async function carryOut(decision, input) {
    const label = [decision.subject, decision.label].filter(Boolean).join(t('common.separator'));
    const reply = await write
      .mutateAsync({ label, ...decision.request(input) })
      .catch((refusal) => {
        // An open question shows its own refusal.
        if (!refusal.isAnnounced) setShown((open) => open ?? { decision, refusal });
        throw refusal;
      });
    close();
    toast(decision.done?.(reply) ?? t('common.saved'));
  }

  function decide(decision) {
    if (decision.ask) return setShown({ decision });
    carryOut(decision).catch(noop);
  }

  const Shown = shown?.refusal ? RefusalSheet : QuestionSheet;
  return (
    <Decisions value={{ decide, busy: write.isPending }}>
      {children}
      {shown && <Shown {...shown} onSubmit={carryOut} onClose={close} />}
    </Decisions>
  );
}
