import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

/** Says which of the typed words the search changed or dropped. */
export function SearchNotice({ changedWords, droppedWords }) {
  const { t } = useTranslation();
  const dropped = droppedWords.join(t('common.comma'));
  const sentences = [
    ...changedWords.map(({ to }) => t('shop.changedWord', { to })),
    dropped && t('shop.droppedWords', { dropped }),
  ];
  return <Notice role="status" icon="search" text={sentences.filter(Boolean).join(' ')} />;
}
