import { useTranslation } from 'react-i18next';
import { isolateLines } from '../utils/format';
import { Notice } from './Notice';

/** What staff wrote with a decision, as the shopper reads it. */
export function StaffNote({ note }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon="chatbubble"
      title={t('orders.returns.staffNote')}
      text={isolateLines(note)}
    />
  );
}
