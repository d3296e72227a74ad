import { useTranslation } from 'react-i18next';
import { WITHDRAWAL_STATUSES, WITHDRAWAL_STEPS } from '../../../../rules/statuses.js';
import { Notice } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { formatAed, formatDateTime, formatPoints } from '../../../utils/format';
import { askWithNote, statusDecisions } from '../queue/decisions';
import { Iban } from '../queue/Iban';
import { NoteRow, shopperOf } from '../queue/people';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';

function Withdrawal({ withdrawal }) {
  const { t } = useTranslation();
  const { amountAed: amount, status, openReturns } = withdrawal;
  const decisions = statusDecisions(t, {
    kind: 'withdrawals',
    record: withdrawal,
    steps: WITHDRAWAL_STEPS,
    subject: t('staff.withdrawals.of', { amount }),
    asks: {
      approved: { text: t('staff.withdrawals.askApproved') },
      paid: askWithNote(t, t('staff.withdrawals.askPaid', { amount }), {
        label: t('staff.note.reference'),
        optional: true,
      }),
      rejected: askWithNote(t, t('staff.withdrawals.askRejected', { points: withdrawal.points })),
    },
  });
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
      {openReturns > 0 && decisions.length > 0 && (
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
