import { useTranslation } from 'react-i18next';
import { PRODUCT_SORTS } from '../../../../rules/forms/catalogue.js';
import { Sheet, Stack, Text } from '../../../components';
import { RadioCard } from '../../../components/RadioCard';
import { space } from '../../../theme';

const [USUAL_SORT] = PRODUCT_SORTS;

/** `sort` is undefined while the list is in its usual order. */
export function SortSheet({ sort = USUAL_SORT, onChange, onClose }) {
  const { t } = useTranslation();

  function pick(chosen) {
    onChange(chosen === USUAL_SORT ? undefined : chosen);
    onClose();
  }

  return (
    <Sheet title={t('shop.sort.title')} onClose={onClose}>
      <Stack role="radiogroup" aria-label={t('shop.sort.title')} gap={space.sm}>
        {PRODUCT_SORTS.map((option) => (
          <RadioCard key={option} selected={option === sort} onPress={() => pick(option)}>
            <Text bold={option === sort}>{t(`shop.sort.${option}`)}</Text>
          </RadioCard>
        ))}
      </Stack>
    </Sheet>
  );
}
