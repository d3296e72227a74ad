import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../../api/hooks';
import { toast } from '../../../components';
import { QuestionSheet, RefusalSheet } from './DecisionSheets';

// A double click's second half would land on the next row, or agree to figures that nobody has read.
const SETTLE_MS = 600;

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
  const [busy, setBusy] = useState(false);
  const write = useWrite((request) => request);
  const close = () => setShown(null);

  async function carryOut(decision, input) {
    setBusy(true);
    try {
      const reply = await write.mutateAsync(decision.request(input));
      close();
      toast(decision.done?.(reply) ?? t('common.saved'));
    } finally {
      setTimeout(() => setBusy(false), SETTLE_MS);
    }
  }

  function decide(decision) {
    if (decision.ask) return setShown({ decision });
    carryOut(decision).catch((refusal) => setShown({ decision, refusal }));
  }

  const Shown = shown?.refusal ? RefusalSheet : QuestionSheet;
  return (
    <Decisions value={{ decide, busy }}>
      {children}
      {shown && <Shown {...shown} settling={busy} onSubmit={carryOut} onClose={close} />}
    </Decisions>
  );
}
