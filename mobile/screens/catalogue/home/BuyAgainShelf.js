import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBuyAgain } from '../../../api/rewards';
import {
  Card,
  ErrorNotice,
  Picture,
  RoundButton,
  Row,
  SectionTitle,
  Stack,
  Tappable,
  Text,
} from '../../../components';
import { openScreen } from '../../../navigation/open';
import { radius, space, useColors, useLargeText } from '../../../theme';
import { formatPrice, isolate, localised } from '../../../utils/format';
import { useAddToCart } from '../../checkout/useAddToCart';
import { Shelf } from './Shelf';

/** Earlier purchases at today's price, each one tap from the cart. */
export function BuyAgainShelf() {
  const { t } = useTranslation();
  const colors = useColors();
  const largeText = useLargeText();
  const products = useBuyAgain().data;
  const { add, busy, error } = useAddToCart();
  if (!products?.length) return null;

  const cards = products.map((product) => {
    const { id, imageIds, priceAed } = product;
    const title = localised(product, 'title');
    return (
      <Card
        key={id}
        padding={largeText ? space.gap : space.sm}
        style={products.length > 1 && styles.card}
      >
        <Row gap={space.sm}>
          <Tappable onPress={() => openScreen('Product', { id })} style={styles.product}>
            {!largeText && <Picture id={imageIds[0]} thumb style={styles.picture} />}
            <Stack grow gap={0}>
              <Text variant="caption" numberOfLines={2}>
                {isolate(title)}
              </Text>
              <Text bold>{formatPrice(priceAed)}</Text>
            </Stack>
          </Tappable>
          <RoundButton
            commits={priceAed}
            icon="add"
            label={t('rewards.buyAgain.add', { title })}
            disabled={busy}
            style={{ backgroundColor: colors.tint }}
            onPress={() => add([{ productId: id, qty: 1 }])}
          />
        </Row>
      </Card>
    );
  });
  return (
    <>
      <SectionTitle
        title={t('rewards.buyAgain.title')}
        link={t('rewards.buyAgain.orders')}
        onPress={() => openScreen('Orders')}
      />
      {cards.length > 1 ? <Shelf>{cards}</Shelf> : cards}
      <ErrorNotice error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { width: 272, justifyContent: 'center' },
  product: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.gap },
  picture: { width: 64, borderRadius: radius.md },
});
