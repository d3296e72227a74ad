import { useTranslation } from 'react-i18next';
import { countUnits, useAddItems } from '../../api/cart';
import { toast } from '../../components';
import { openScreen } from '../../navigation/open';
import { useSignInFirst } from '../../navigation/useSignInFirst';

/** `add([{productId, qty}])` asks a guest to sign in first, and says how much really went in. */
export function useAddToCart(onAdded) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useAddItems();

  function onSuccess({ items }) {
    const wanted = countUnits({ items });
    const added = items.reduce((units, item) => units + item.added, 0);
    toast(t(added === wanted ? 'checkout.add.all' : 'checkout.add.some', { added, wanted }), {
      icon: added === wanted ? undefined : 'alert-circle',
      action: t('checkout.add.viewCart'),
      onPress: () => openScreen('Cart'),
    });
    onAdded?.();
  }

  const add = useSignInFirst((items) =>
    mutate(
      items.map(({ productId, qty }) => ({ productId, qty })),
      { onSuccess },
    ),
  );
  return { add, busy: isPending, error };
}
