import { useTranslation } from 'react-i18next';
import { bestCampaign } from '../../../rules/campaigns.js';
import { lineValue } from '../../../rules/money.js';
import { pointsAtListPrice, pointsToAed } from '../../../rules/points.js';
import { canBeBought } from '../../../rules/pricing.js';
import { promotionByOrder } from '../../../rules/standing.js';
import { tierAfter } from '../../../rules/tiers.js';
import { useKnownStanding, useShownTier } from '../../api/rewards';
import { useShop } from '../../api/session';
import { useNow } from '../../stores/clock';
import { radius, space, useLargeText } from '../../theme';
import { formatAed, formatMultiplier, isolate, localised } from '../../utils/format';
import { Card } from '../Card';
import { IconTile } from '../Icon';
import { Row, Stack } from '../layout';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { TierBadge } from '../TierBadge';
import { workingOfOrder } from './arithmetic';
import { Working, leftOutText } from './Working';

/** The points of a `cart` as GET /cart gives it, or of a `product` and `qty` at list price. */
export function EarnPreview({ cart, product, qty = 1 }) {
  const { data: shop } = useShop();
  if (!shop) return null;
  if (product) return <ProductPreview {...{ product, qty, shop }} />;
  const items = cart.items.filter(canBeBought);
  return items.length > 0 ? <Preview quote={{ ...cart, items }} terms={shop.terms} /> : null;
}

/** A guest sees what a new Scout would earn. */
function ProductPreview({ product, qty, shop: { terms, campaigns } }) {
  const { data: standing } = useKnownStanding();
  const tier = useShownTier();
  const now = useNow();
  if (!tier) return null;

  const nextTier = tierAfter(tier);
  const campaign = bestCampaign(campaigns, { categoryPath: product.categoryPath, tier, now });
  const line = {
    unitPrice: product.priceAed,
    qty,
    campaignMultiplier: campaign?.bonusMultiplier ?? 1,
    campaignName: campaign?.name,
    campaignNameAr: campaign?.nameAr,
  };
  const points = pointsAtListPrice(terms, tier, line);
  if (points === 0) return null;

  const quote = {
    items: [line],
    subtotal: lineValue(line),
    total: lineValue(line),
    deliveryFee: 0,
    tier,
    tierMultiplier: terms.tiers[tier].multiplier,
    points,
    nextTier,
    nextTierPoints: nextTier && pointsAtListPrice(terms, nextTier, line),
    promotesTo: standing && promotionByOrder({ ...standing, terms }, points),
  };
  return <Preview quote={quote} terms={terms} atListPrice />;
}

function formula(t, { base, tierMultiplier, groups: [group], exact }, tier) {
  const factors = [
    formatAed(base),
    `${tierMultiplier} (${t(`common.tiers.${tier}`)})`,
    group.campaignMultiplier > 1 &&
      `${group.campaignMultiplier} (${isolate(localised(group, 'campaignName'))})`,
  ];
  const product = factors.filter(Boolean).join(' × ');
  return exact.isInteger() ? product : t('rewards.earn.roundedDown', { product });
}

function Preview({ quote, terms, atListPrice }) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const { tier, points, nextTier, nextTierPoints, promotesTo } = quote;
  if (points === 0) {
    return (
      <Card tone="neutral" gap={space.xs}>
        <Text bold>{t('rewards.earn.nothing')}</Text>
        <Text variant="caption" color="quiet">
          {t('rewards.earn.nothingText')}
        </Text>
      </Card>
    );
  }
  const working = workingOfOrder(quote);
  const boost = working.plain ? working.groups[0].campaignMultiplier : 1;
  const note = atListPrice ? t('rewards.earn.atListPrice') : leftOutText(t, quote);
  return (
    <Card>
      <Row>
        {!largeText && <IconTile name="sparkles" tone="points" />}
        <Stack grow gap={0}>
          <Row wrap justify="space-between" gap={space.xs}>
            <Text variant="heading" color="points" style={{ flexShrink: 1 }}>
              {t('rewards.earn.title', { points })}
            </Text>
            {boost > 1 && !largeText && (
              <Pill tone="campaign" icon="flash" label={formatMultiplier(boost)} />
            )}
          </Row>
          <Text variant="caption" color="quiet">
            {t('rewards.earn.worth', {
              amount: pointsToAed(points),
              days: terms.tiers[tier].clearingDays,
            })}
          </Text>
        </Stack>
      </Row>
      <Card tone="neutral" padding={space.gap} gap={2} style={{ borderRadius: radius.md }}>
        {working.plain ? (
          <>
            <Text variant="caption" bold>
              {formula(t, working, tier)}
            </Text>
            {Boolean(note) && (
              <Text variant="caption" color="quiet">
                {note}
              </Text>
            )}
          </>
        ) : (
          <Working working={working} order={quote} />
        )}
      </Card>
      {nextTier && nextTierPoints > points && (
        <TierLine tier={nextTier}>
          {t('rewards.earn.nextTier', { tier: nextTier, points: nextTierPoints })}
        </TierLine>
      )}
      {promotesTo && (
        <TierLine tier={promotesTo} bold>
          {t(atListPrice ? 'rewards.earn.couldPromote' : 'rewards.earn.promotes', {
            tier: promotesTo,
          })}
        </TierLine>
      )}
    </Card>
  );
}

function TierLine({ tier, bold, children }) {
  return (
    <Row gap={space.sm}>
      <TierBadge tier={tier} size={22} />
      <Text variant="caption" bold={bold} grow>
        {children}
      </Text>
    </Row>
  );
}
