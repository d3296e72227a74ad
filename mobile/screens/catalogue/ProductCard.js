import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bestCampaign } from '../../../rules/campaigns.js';
import { pointsAtListPrice } from '../../../rules/points.js';
import { useShownTier } from '../../api/rewards';
import { useShop } from '../../api/session';
import { Card, Icon, Picture, Pill, Row, Stack, Text } from '../../components';
import { openScreen } from '../../navigation/open';
import { useNow } from '../../stores/clock';
import { radius, space } from '../../theme';
import {
  formatMultiplier,
  formatPercent,
  formatPoints,
  formatPrice,
  isolate,
  localised,
} from '../../utils/format';
import { Rating } from './Rating';

/** Gives a list its `renderItem`, so that its cards share one read of the tier and campaigns. */
export function useProductCards() {
  const tier = useShownTier();
  const { campaigns, terms } = useShop().data ?? {};
  const now = useNow();
  return function renderCard(product) {
    const campaign =
      campaigns &&
      tier &&
      bestCampaign(campaigns, { categoryPath: product.categoryPath, tier, now });
    return (
      <ProductCard
        product={product}
        tier={terms && tier}
        terms={terms}
        boost={campaign?.bonusMultiplier}
      />
    );
  };
}

const ProductCard = memo(function ProductCard({ product, tier, terms, boost }) {
  const { t } = useTranslation();
  const { id, imageIds, brand, priceAed, stock, savingsPercent, referencePriceAed } = product;
  const line = { unitPrice: priceAed, qty: 1, campaignMultiplier: boost ?? 1 };
  return (
    <Card padding={6} gap={0} onPress={() => openScreen('Product', { id })} style={styles.card}>
      <View>
        <Picture id={imageIds[0]} thumb style={[styles.picture, stock === 0 && styles.faded]} />
        {boost && (
          <Pill tone="campaign" icon="flash" label={formatMultiplier(boost)} style={styles.boost} />
        )}
      </View>
      <Stack gap={2} style={styles.words}>
        <Row gap={space.xs}>
          <Text variant="caption" color="quiet" numberOfLines={1} grow>
            {brand}
          </Text>
          <Rating product={product} brief />
        </Row>
        <Text numberOfLines={2} style={styles.title}>
          {isolate(localised(product, 'title'))}
        </Text>
        {savingsPercent > 0 && (
          <Text variant="caption" color="quiet" style={styles.elsewhere}>
            {t('shop.elsewhere.from', { price: referencePriceAed })}
          </Text>
        )}
        <Text variant="large" bold>
          {formatPrice(priceAed)}
        </Text>
        {tier && (
          <Row gap={space.xs}>
            <Icon name="sparkles" size={13} color="points" />
            <Text variant="caption" bold color="points" grow>
              {formatPoints(pointsAtListPrice(terms, tier, line), { signed: true })}
            </Text>
          </Row>
        )}
      </Stack>
      <Row wrap gap={space.xs} style={styles.tags}>
        {stock === 0 ? (
          <Pill label={t('shop.stock.none')} />
        ) : (
          savingsPercent > 0 && (
            <Pill tone="good" label={t('shop.save', { percent: formatPercent(savingsPercent) })} />
          )
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  picture: { borderRadius: radius.lg - 5 },
  faded: { opacity: 0.45 },
  words: { flexGrow: 1, padding: 6, paddingTop: space.sm },
  title: { marginBottom: 'auto' },
  elsewhere: { fontSize: 11 },
  boost: { position: 'absolute', bottom: 6, start: 6 },
  tags: { position: 'absolute', top: space.gap, start: space.gap, end: space.gap },
});
