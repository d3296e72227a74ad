import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_QTY } from '../../../../rules/pricing.js';
import { countUnits, useCart } from '../../../api/cart';
import { useRead, usePaged } from '../../../api/hooks';
import { useStanding } from '../../../api/rewards';
import { useShop } from '../../../api/session';
import {
  Card,
  EmptyState,
  Pill,
  QueryState,
  RoundButton,
  Row,
  Screen,
  SectionTitle,
  Stack,
  Text,
} from '../../../components';
import { EarnPreview } from '../../../components/rewards/EarnPreview';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';
import {
  formatPercent,
  formatPrice,
  isolate,
  isolateLines,
  localised,
} from '../../../utils/format';
import { Rating } from '../Rating';
import { AddToCart } from './AddToCart';
import { Assurances } from './Assurances';
import { Gallery } from './Gallery';
import { PricesElsewhere } from './PricesElsewhere';
import { Reviews } from './Reviews';

export default function ProductScreen({ route }) {
  return <Product key={route.params.id} id={route.params.id} />;
}

function Product({ id }) {
  const { t } = useTranslation();
  const query = useRead(`/products/${id}`);
  // Read beside the product, not after it, so that the screen takes one round of requests.
  const reviews = usePaged(`/products/${id}/reviews`);
  const due = useRead('/reviews/due').data?.items.find(({ productId }) => productId === id);
  const tier = useStanding().data?.tier;
  const shop = useShop().data;
  const cart = useCart().data;
  const [chosenQty, setQty] = useState(1);

  const gone = [400, 404].includes(query.error?.status);
  const product = gone ? undefined : query.data;
  const inCart = cart && (cart.items.find(({ productId }) => productId === id)?.qty ?? 0);
  const room = Math.max(0, Math.min(MAX_QTY, product?.stock ?? 0) - (inCart ?? 0));
  const qty = Math.max(1, Math.min(chosenQty, room));

  return (
    <Screen
      refreshable
      title={product?.brand}
      actions={
        <RoundButton
          icon="bag-handle-outline"
          label={t('common.tabs.Cart')}
          count={cart && countUnits(cart)}
          onPress={() => openScreen('Cart')}
        />
      }
      footer={product && <AddToCart {...{ product, inCart, room, qty }} onQty={setQty} />}
    >
      {gone ? (
        <EmptyState
          icon="pricetag-outline"
          title={t('shop.gone')}
          action={t('shop.allProducts')}
          onPress={() => openScreen('Products')}
        />
      ) : (
        <QueryState query={query}>
          {() => (
            <>
              <Gallery imageIds={product.imageIds} title={localised(product, 'title')} />
              <Headline product={product} />
              <EarnPreview product={product} qty={qty} />
              <PricesElsewhere product={product} />
              <Assurances {...{ product, qty, tier, shop }} firstOrder={cart?.firstOrder} />
              <Description text={localised(product, 'desc')} />
              <Reviews product={product} query={reviews} due={due} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}

function Headline({ product }) {
  const { t } = useTranslation();
  const { priceAed, savingsPercent, referencePriceAed, stock } = product;
  const [stockKey, stockColor] =
    stock === 0 ? ['none', 'bad'] : stock < MAX_QTY ? ['few', 'bad'] : ['plenty', 'good'];
  return (
    <Stack gap={space.xs}>
      <Text variant="heading" role="heading" aria-level={2}>
        {isolate(localised(product, 'title'))}
      </Text>
      <Row wrap>
        <Rating product={product} />
        <Text variant="caption" bold color={stockColor}>
          {t(`shop.stock.${stockKey}`, { stock })}
        </Text>
      </Row>
      <Text variant="figure">{formatPrice(priceAed)}</Text>
      {savingsPercent > 0 && (
        <Row wrap gap={space.sm}>
          <Pill tone="good" label={t('shop.save', { percent: formatPercent(savingsPercent) })} />
          <Text variant="caption" color="quiet" style={{ flexShrink: 1 }}>
            {t('shop.elsewhere.from', { price: referencePriceAed })}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

function Description({ text }) {
  const { t } = useTranslation();
  if (!text) return null;
  return (
    <>
      <SectionTitle title={t('shop.about')} />
      <Card>
        <Text>{isolateLines(text)}</Text>
      </Card>
    </>
  );
}
