import { useTranslation } from 'react-i18next';
import { Decimal } from '../../../../rules/money.js';
import { REFERENCE_FRESH_DAYS } from '../../../../rules/savings.js';
import {
  Beside,
  Card,
  Divider,
  FigureRow,
  Pill,
  SectionTitle,
  Stack,
  Text,
} from '../../../components';
import { formatAed, isolate } from '../../../utils/format';

const freshThenCheapest = (one, other) =>
  one.outdated - other.outdated || one.priceAed - other.priceAed;

function verdictOn({ priceAed, referencePriceAed }) {
  if (!referencePriceAed) return 'allOutdated';
  const difference = new Decimal(referencePriceAed).minus(priceAed);
  if (difference.isZero()) return 'same';
  // Less than a whole percent is still a saving in dirhams.
  return difference.isPositive() ? 'saving' : 'cheaper';
}

/** Every reference price, also when it beats ours, and what the saving is measured against. */
export function PricesElsewhere({ product }) {
  const { t } = useTranslation();
  const { priceAed, referencePrices, referencePriceAed } = product;
  if (referencePrices.length === 0) return null;
  const verdict = verdictOn(product);
  return (
    <>
      <SectionTitle title={t('shop.elsewhere.title')} />
      <Card>
        <FigureRow
          strong
          label={t('shop.elsewhere.ours')}
          value={formatAed(priceAed)}
          color="link"
        />
        <Divider />
        {[...referencePrices].sort(freshThenCheapest).map((reference) => (
          <Reference key={reference.id} {...reference} />
        ))}
        <Divider />
        <Text variant="caption" color={verdict === 'saving' ? 'good' : 'quiet'}>
          {t(`shop.elsewhere.${verdict}`, {
            amount: new Decimal(referencePriceAed ?? priceAed).minus(priceAed),
            period: t('common.days', { count: REFERENCE_FRESH_DAYS }),
          })}
        </Text>
      </Card>
    </>
  );
}

function Reference({ sourceName, priceAed, checkedAt, outdated }) {
  const { t } = useTranslation();
  const color = outdated ? 'quiet' : 'text';
  return (
    <Beside
      end={
        <Stack gap={2} align="flex-end">
          <Text bold={!outdated} color={color}>
            {formatAed(priceAed)}
          </Text>
          {outdated && <Pill icon="time-outline" label={t('shop.elsewhere.outdated')} />}
        </Stack>
      }
    >
      <Text color={color}>{isolate(sourceName)}</Text>
      <Text variant="caption" color="quiet">
        {t('shop.elsewhere.checked', { checkedAt })}
      </Text>
    </Beside>
  );
}
