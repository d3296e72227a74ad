import { useTranslation } from 'react-i18next';
import { useTerms } from '../../api/terms';

/** What a review earns under the terms in force, and the words that invite one. */
export function useReviewReward() {
  const { t } = useTranslation();
  const points = useTerms()?.bonuses.review ?? 0;
  const invitation = points > 0 ? t('orders.review.earn', { points }) : t('orders.review.action');
  return { points, invitation };
}
