import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../../components';
import { formatNumber } from '../../utils/format';

/** A product's average and, unless `brief`, its number of reviews, or nothing before the first. */
export function Rating({ product: { avgRating, reviewCount }, brief }) {
  const { t } = useTranslation();
  if (reviewCount === 0) return null;
  const average = avgRating.toFixed(1);
  return (
    <Row gap={3} role="img" aria-label={t('shop.rated', { average, count: reviewCount })}>
      <Icon name="star" size={13} color="link" />
      <Text variant="caption" bold>
        {average}
      </Text>
      {!brief && (
        <Text variant="caption" color="quiet">
          ({formatNumber(reviewCount)})
        </Text>
      )}
    </Row>
  );
}
