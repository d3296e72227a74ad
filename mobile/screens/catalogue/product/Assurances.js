import { useTranslation } from 'react-i18next';
import { isPositive } from '../../../../rules/money.js';
import { priceOrder } from '../../../../rules/pricing.js';
import { Card, ListRow } from '../../../components';
import { formatPercent } from '../../../utils/format';

/** The discount and delivery on `qty` of this product alone, its returns, and its seller. */
export function Assurances({ product, qty, tier, shop, firstOrder }) {
  const { t } = useTranslation();
  if (!tier || !shop) return null;
  const { terms } = shop;
  const { deliveryFee, welcomeDiscount } = priceOrder({
    terms,
    lines: [{ unitPrice: product.priceAed, qty, campaignMultiplier: 1 }],
    tier,
    firstOrder,
    walletBalance: 0,
    deliveryFeeAed: shop.deliveryFeeAed,
  });
  return (
    <Card>
      {isPositive(welcomeDiscount) && (
        <ListRow
          icon="gift-outline"
          title={t('shop.welcome', { welcomeDiscount })}
          detail={t('shop.welcomeText', {
            percent: formatPercent(terms.welcomeDiscount.percent),
            cap: terms.welcomeDiscount.capAed,
          })}
        />
      )}
      <ListRow
        icon="cube-outline"
        title={t(isPositive(deliveryFee) ? 'shop.delivery.paid' : 'shop.delivery.free', {
          deliveryFee,
          from: terms.tiers[tier].freeDeliveryFromAed,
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
