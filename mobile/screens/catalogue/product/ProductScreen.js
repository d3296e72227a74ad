import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_QTY } from '../../../../rules/pricing.js';
import { STARTING_TIER } from '../../../../rules/tiers.js';
import { countUnits, useCart } from '../../../api/cart';
import { knownCard } from '../../../api/catalogue';
import { useRead, usePaged } from '../../../api/hooks';
import { useStanding } from '../../../api/rewards';
import { useShop } from '../../../api/session';
import {
  Card,
  EmptyState,
  Notice,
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
import { useSignedIn } from '../../../stores/session';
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
import { ShareButton } from './ShareButton';

// As a heading, a longer title would push the price off the screen.
const LONG_TITLE = 90;

export default function ProductScreen({ route }) {
  return <Product key={route.params.id} id={route.params.id} />;
}

function Product({ id }) {
  const { t } = useTranslation();
  const query = useRead(`/products/${id}`);
  // Read beside the product, not after it, so that the screen takes one round of requests.
  const reviews = usePaged(`/products/${id}/reviews`);
  const signedIn = useSignedIn();
  const due = useRead('/reviews/due', { enabled: signedIn }).data?.items.find(
    ({ productId }) => productId === id,
  );
  const standing = useStanding().data;
  const tier = signedIn ? standing?.tier : STARTING_TIER;
  const shop = useShop().data;
  const cart = useCart({ enabled: signedIn }).data;
  const [card] = useState(() => knownCard(id));
  const [chosenQty, setQty] = useState(1);

  const gone = [400, 404].includes(query.error?.status);
  const product = gone ? undefined : (query.data ?? card);
  const isOffline = !query.data && query.isPaused;
  const inCart = cart && (cart.items.find(({ productId }) => productId === id)?.qty ?? 0);
  const room = Math.max(0, Math.min(MAX_QTY, product?.stock ?? 0) - (inCart ?? 0));
  const qty = Math.max(1, Math.min(chosenQty, room));

  return (
    <Screen
      refreshable
      title={product?.brand}
      actions={
        <>
          {product && <ShareButton product={product} />}
          <RoundButton
            icon="bag-handle-outline"
            label={t('common.tabs.Cart')}
            count={cart && countUnits(cart)}
            onPress={() => openScreen('Cart')}
          />
        </>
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
        <>
          {product && (
            <>
              <Gallery
                imageIds={isOffline ? product.imageIds.slice(0, 1) : product.imageIds}
                thumb={isOffline}
                title={localised(product, 'title')}
              />
              <Headline product={product} />
              <EarnPreview product={product} qty={qty} />
              <PricesElsewhere product={product} />
              <Assurances
                {...{ product, qty, tier, shop }}
                firstOrder={!signedIn || cart?.firstOrder}
              />
            </>
          )}
          {product && isOffline ? (
            <Notice icon="cloud-offline-outline" text={t('shop.restWhenOnline')} />
          ) : (
            <QueryState query={query}>
              {() => (
                <>
                  <Description text={localised(product, 'desc')} />
                  <Reviews product={product} query={reviews} due={due} />
                </>
              )}
            </QueryState>
          )}
        </>
      )}
    </Screen>
  );
}

function Headline({ product }) {
  const { t } = useTranslation();
  const { priceAed, savingsPercent, referencePriceAed, stock } = product;
  const title = localised(product, 'title');
  const [stockKey, stockColor] =
    stock === 0 ? ['none', 'bad'] : stock < MAX_QTY ? ['few', 'bad'] : ['plenty', 'good'];
  return (
    <Stack gap={space.xs}>
      <Text
        variant={title.length > LONG_TITLE ? 'body' : 'heading'}
        bold
        role="heading"
        aria-level={2}
      >
        {isolate(title)}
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
