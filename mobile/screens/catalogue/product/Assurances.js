import { useTranslation } from 'react-i18next';
import { isPositive } from '../../../../rules/money.js';
import { WELCOME_DISCOUNT, priceOrder } from '../../../../rules/pricing.js';
import { TIERS } from '../../../../rules/tiers.js';
import { Card, ListRow } from '../../../components';
import { formatPercent } from '../../../utils/format';

/** The discount and delivery on `qty` of this product alone, its returns, and its seller. */
export function Assurances({ product, qty, tier, shop, firstOrder }) {
  const { t } = useTranslation();
  if (!tier || !shop) return null;
  const { deliveryFee, welcomeDiscount } = priceOrder({
    lines: [{ unitPrice: product.priceAed, qty, campaignMultiplier: 1 }],
    tier,
    firstOrder,
    walletBalance: 0,
    deliveryFeeAed: shop.deliveryFeeAed,
  });
  return (
    <Card>
      {firstOrder && (
        <ListRow
          icon="gift-outline"
          title={t('shop.welcome', { welcomeDiscount })}
          detail={t('shop.welcomeText', {
            percent: formatPercent(WELCOME_DISCOUNT.percent),
            cap: WELCOME_DISCOUNT.capAed,
          })}
        />
      )}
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
