import { useTranslation } from 'react-i18next';
import { differencesFor } from '../../../../rules/terms.js';
import { useShop } from '../../../api/session';
import { Notice, Text } from '../../../components';
import { differenceText } from '../../../components/rewards/differences';

/** Each scheduled change of terms that matters to a shopper of this tier, with its date. */
export function ComingTerms({ tier, hasOrdered }) {
  const { t } = useTranslation();
  const { terms, comingTerms = [] } = useShop().data ?? {};
  return comingTerms.map((coming, index) => {
    const before = comingTerms[index - 1] ?? terms;
    const differences = differencesFor(tier, before, coming, { hasOrdered });
    if (differences.length === 0) return null;
    return (
      <Notice
        key={coming.id}
        icon="calendar-outline"
        title={t('rewards.terms.coming', { at: coming.startsAt })}
      >
        {differences.map((difference) => (
          <Text key={difference.path}>{differenceText(t, difference)}</Text>
        ))}
        <Text variant="caption" color="quiet">
          {t('rewards.terms.kept')}
        </Text>
      </Notice>
    );
  });
}
