import { useTranslation } from 'react-i18next';
import { REPORT_REASONS } from '../../../rules/forms/orders.js';
import { useBlockAuthor, useReportReview } from '../../api/orders';
import { Divider, ErrorNotice, ListRow, Sheet, Text, toast } from '../../components';

/** What a shopper can do about someone else's review: report it, or stop seeing its author. */
export function ReviewActions({ reviewId, onClose }) {
  const { t } = useTranslation();
  const report = useReportReview();
  const block = useBlockAuthor();
  const disabled = report.isPending || block.isPending;

  const sending = (write, input, outcome) => () =>
    write.mutate(
      { reviewId, ...input },
      {
        onSuccess() {
          toast(t(`orders.report.${outcome}`));
          onClose();
        },
      },
    );

  return (
    <Sheet title={t('orders.report.title')} onClose={onClose}>
      <Text color="quiet">{t('orders.report.text')}</Text>
      <ErrorNotice error={report.error ?? block.error} />
      {REPORT_REASONS.map((reason) => (
        <ListRow
          key={reason}
          commits
          disabled={disabled}
          title={t(`orders.report.reasons.${reason}`)}
          onPress={sending(report, { reason }, 'sent')}
        />
      ))}
      <Divider />
      <ListRow
        commits
        disabled={disabled}
        icon="eye-off-outline"
        title={t('orders.report.block')}
        detail={t('orders.report.blockText')}
        onPress={sending(block, {}, 'blocked')}
      />
    </Sheet>
  );
}
