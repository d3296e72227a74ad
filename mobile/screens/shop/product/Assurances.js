import { useTranslation } from 'react-i18next';
import { isPositive } from '../../../../rules/money.js';
import { priceOrder } from '../../../../rules/pricing.js';
import { TIERS } from '../../../../rules/tiers.js';
import { Card, ListRow } from '../../../components';

/** What delivering this product alone costs the shopper, returns, and who sells it. */
export function Assurances({ product, tier, shop }) {
  const { t } = useTranslation();
  if (!tier || !shop) return null;
  const { deliveryFee } = priceOrder({
    lines: [{ unitPrice: product.priceAed, qty: 1, campaignMultiplier: 1 }],
    tier,
    walletBalance: 0,
    deliveryFeeAed: shop.deliveryFeeAed,
  });
  return (
    <Card>
      <ListRow
        icon="cube-outline"
        title={t(isPositive(deliveryFee) ? 'shop.delivery.paid' : 'shop.delivery.free', {
          deliveryFee,
          from: TIERS[tier].freeDeliveryFromAed,
        })}
        detail={t('shop.delivery.where')}
      />
      <ListRow icon="refresh-outline" title={t('shop.returns')} detail={t('shop.returnsText')} />
      {Boolean(product.sellerName) && (
        <ListRow
          icon="storefront-outline"
          title={t('shop.soldBy', { seller: product.sellerName })}
        />
      )}
    </Card>
  );
}
