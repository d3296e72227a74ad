import { useTranslation } from 'react-i18next';
import { WITHDRAWAL_STATUSES, WITHDRAWAL_STEPS, nextStatuses } from '../../../../rules/statuses.js';
import { Notice } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { formatAed, formatDateTime, formatPoints } from '../../../utils/format';
import { askWithNote, statusDecisions } from '../queue/decisions';
import { Iban } from '../queue/Iban';
import { NoteRow, shopperOf } from '../queue/people';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';

function askPaid(t, withdrawal) {
  const { title, detail } = shopperOf(t, withdrawal);
  const shopper = withdrawal.shopperName ? `${title} (${detail})` : title;
  const text = t('staff.withdrawals.askPaid', { amount: withdrawal.amountAed, shopper });
  const ask = askWithNote(t, text, { label: t('staff.note.reference'), optional: true });
  return {
    ...ask,
    fields: (form) => (
      <>
        <Iban {...withdrawal} />
        {ask.fields(form)}
      </>
    ),
  };
}

/** One that waits cannot be marked paid, so it offers no such button. */
function withdrawalDecisions(t, withdrawal) {
  const { amountAed: amount, points, status, waitsFor } = withdrawal;
  const offered = nextStatuses(WITHDRAWAL_STEPS, status).filter((to) => to !== 'paid' || !waitsFor);
  return statusDecisions(t, {
    kind: 'withdrawals',
    record: withdrawal,
    steps: { [status]: offered },
    subject: t('staff.withdrawals.of', { amount }),
    asks: {
      approved: { text: t(`staff.withdrawals.${waitsFor ? 'askApprovedEarly' : 'askApproved'}`) },
      paid: askPaid(t, withdrawal),
      rejected: askWithNote(t, t('staff.withdrawals.askRejected', { points })),
    },
  });
}

function Withdrawal({ withdrawal }) {
  const { t } = useTranslation();
  const { amountAed: amount, status, openReturns, waitsFor, payableAt } = withdrawal;
  const decisions = withdrawalDecisions(t, withdrawal);
  return (
    <QueueCard
      title={formatAed(amount)}
      detail={formatDateTime(withdrawal.createdAt)}
      facts={[
        shopperOf(t, withdrawal),
        {
          title: formatPoints(withdrawal.clearedPoints),
          detail: t('staff.withdrawals.balance'),
          color: withdrawal.clearedPoints < 0 ? 'bad' : 'points',
        },
      ]}
      {...{ status, decisions }}
      onPress={() => openScreen('StaffShopper', { id: withdrawal.userId })}
    >
      <Iban {...withdrawal} />
      {Boolean(waitsFor) && (
        <Notice
          icon="time"
          title={t(`staff.withdrawals.waits.${waitsFor}.title`, { payableAt })}
          text={t(`staff.withdrawals.waits.${waitsFor}.text`)}
        />
      )}
      {openReturns > 0 && decisions.length > 0 && !waitsFor && (
        <Notice
          icon="warning"
          title={t('staff.withdrawals.openReturns', { openReturns })}
          text={t('staff.withdrawals.openReturnsText')}
        />
      )}
      {withdrawal.rejectionReason === 'points_reversed' && (
        <Notice tone="neutral" text={t('staff.withdrawals.pointsReversed')} />
      )}
      <NoteRow record={withdrawal} />
    </QueueCard>
  );
}

export function Withdrawals() {
  return (
    <Queue
      tab="withdrawals"
      statuses={WITHDRAWAL_STATUSES}
      renderItem={(withdrawal) => <Withdrawal withdrawal={withdrawal} />}
    />
  );
}
