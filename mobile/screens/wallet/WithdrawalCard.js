import { useTranslation } from 'react-i18next';
import { WITHDRAWAL_STEPS, openStatuses } from '../../../rules/statuses.js';
import { Beside, Card, Notice, Pill, Stack, Text, Track } from '../../components';
import { formatAed, formatDate, formatShortDate, isolate, ltr } from '../../utils/format';

const PATH = [...openStatuses(WITHDRAWAL_STEPS), 'paid'];
const LOOKS = {
  requested: { icon: 'time-outline', tone: 'brand' },
  approved: { icon: 'thumbs-up', tone: 'brand' },
  paid: { icon: 'checkmark-circle', tone: 'good' },
  rejected: { icon: 'close-circle', tone: 'bad' },
};

export function WithdrawalCard({ withdrawal }) {
  const { t } = useTranslation();
  const { amountAed, iban, status, points, rejectionReason, staffNote, waitsFor, payableAt } =
    withdrawal;
  const reached = PATH.indexOf(status);
  const steps = PATH.map((name, index) => ({
    label: t(`wallet.withdraw.steps.${name}`),
    state: index <= reached ? 'done' : index === reached + 1 ? 'current' : 'todo',
    detail: index === reached && formatShortDate(withdrawal.updatedAt),
  }));
  return (
    <Card edge={LOOKS[status].tone}>
      <Stack gap={0}>
        <Beside end={<Pill label={t(`wallet.withdraw.statuses.${status}`)} {...LOOKS[status]} />}>
          <Text variant="heading">{formatAed(amountAed)}</Text>
        </Beside>
        <Text variant="caption" color="quiet">
          {ltr(iban) + t('common.separator') + formatDate(withdrawal.createdAt)}
        </Text>
      </Stack>
      {status === 'rejected' ? (
        <Notice
          tone="neutral"
          text={t(`wallet.withdraw.rejections.${rejectionReason}`, { points })}
        />
      ) : (
        status !== 'paid' && <Track steps={steps} />
      )}
      {waitsFor && (
        <Notice
          icon="time-outline"
          text={t(`wallet.withdraw.waits.${waitsFor}`, { at: payableAt })}
        />
      )}
      {Boolean(staffNote) && (
        <Text variant="caption">{t('wallet.withdraw.note', { note: isolate(staffNote) })}</Text>
      )}
    </Card>
  );
}
