import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import { openScreen } from '../../navigation/open';

export function EmptyCart() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bag-handle-outline"
      title={t('checkout.cart.empty')}
      text={t('checkout.cart.emptyText')}
      action={t('checkout.cart.browse')}
      onPress={() => openScreen('Home')}
    />
  );
}
