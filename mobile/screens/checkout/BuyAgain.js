import { useTranslation } from 'react-i18next';
import { useOnline } from '../../api/connection';
import { Button, ErrorNotice } from '../../components';
import { useAddToCart } from './useAddToCart';

/** Puts an order's `items` in the cart, at today's prices and as far as they are in stock. */
export function BuyAgain({ items, ...button }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { add, busy, error } = useAddToCart();
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        commits
        kind="secondary"
        icon="repeat"
        title={t('checkout.add.again')}
        busy={busy}
        disabled={!online}
        onPress={() => add(items)}
        {...button}
      />
    </>
  );
}
