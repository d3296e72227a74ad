import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '../../../components';
import { printHtml } from '../../../device/print';
import { printable } from './printable';

export function PrintButton({ document, title }) {
  const { t } = useTranslation();
  const print = useMutation({ mutationFn: () => printHtml(printable(document)) });
  return (
    <>
      <ErrorNotice error={print.error && 'print_failed'} />
      <Button
        small
        kind="secondary"
        icon="print-outline"
        title={title ?? t('orders.invoice.print')}
        onPress={print.mutate}
      />
    </>
  );
}
