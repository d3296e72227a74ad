import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../api/connection';
import { Button, ErrorNotice, Row, Stepper, Text } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { useLargeText } from '../../../theme';
import { useAddToCart } from '../../checkout/useAddToCart';

/** `room` is how many more the cart can take. `inCart` is undefined while the cart is not known. */
export function AddToCart({ product, inCart, room, qty, onQty }) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const online = useOnline();
  const { add, busy, error } = useAddToCart(() => onQty(1));

  const isSoldOut = product.stock === 0;
  const noRoom = inCart > product.stock ? 'shop.inCartOverStock' : 'shop.inCartAtLimit';
  return (
    <>
      <ErrorNotice error={error} />
      {inCart > 0 && !isSoldOut && (
        <Text variant="caption" color="quiet" align="center">
          {t(room > 0 ? 'shop.inCart' : noRoom, { inCart, stock: product.stock })}
        </Text>
      )}
      {isSoldOut && <Button disabled title={t('shop.stock.none')} />}
      {!isSoldOut && room === 0 && (
        <Button kind="secondary" title={t('shop.viewCart')} onPress={() => openScreen('Cart')} />
      )}
      {room > 0 && (
        <Row wrap={largeText}>
          <Stepper value={qty} max={room} onChange={onQty} />
          <Button
            commits={product.id}
            style={{ flexGrow: 1, flexShrink: 1 }}
            title={t('shop.add')}
            busy={busy}
            disabled={!online}
            onPress={() => add([{ productId: product.id, qty }])}
          />
        </Row>
      )}
    </>
  );
}
