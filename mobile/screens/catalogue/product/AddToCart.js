import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setCartQty, useCartBusy } from '../../../api/cart';
import { useOnline } from '../../../api/connection';
import { Button, ErrorNotice, Row, Stepper, Text, toast } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { useLargeText } from '../../../theme';

/** `room` is how many more the cart can take. `inCart` is undefined until the cart is known. */
export function AddToCart({ product, inCart, room, qty, onQty }) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const online = useOnline();
  const busy = useCartBusy();
  const [error, setError] = useState(null);

  async function add() {
    setError(null);
    try {
      await setCartQty(product.id, inCart + qty);
      onQty(1);
      toast(t('shop.added'), { action: t('shop.viewCart'), onPress: () => openScreen('Cart') });
    } catch (failure) {
      setError(failure);
    }
  }

  if (product.stock === 0) return <Button disabled title={t('shop.stock.none')} />;
  const noRoom = inCart > product.stock ? 'shop.inCartOverStock' : 'shop.inCartAtLimit';
  return (
    <>
      <ErrorNotice error={error} />
      {inCart > 0 && (
        <Text variant="caption" color="quiet" align="center">
          {t(room > 0 ? 'shop.inCart' : noRoom, { inCart, stock: product.stock })}
        </Text>
      )}
      {room > 0 ? (
        <Row wrap={largeText}>
          <Stepper value={qty} max={room} onChange={onQty} />
          <Button
            style={{ flexGrow: 1, flexShrink: 1 }}
            title={t('shop.add')}
            busy={busy}
            disabled={!online || inCart === undefined}
            onPress={add}
          />
        </Row>
      ) : (
        <Button kind="secondary" title={t('shop.viewCart')} onPress={() => openScreen('Cart')} />
      )}
    </>
  );
}
