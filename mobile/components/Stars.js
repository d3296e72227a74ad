import { useTranslation } from 'react-i18next';
import { useLanguage } from '../stores/language';
import { space } from '../theme';
import { Tappable } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';

const RATINGS = [1, 2, 3, 4, 5];

/** A rating, to the nearest half star. With `onChange` it is a choice. */
export function Stars({ rating, size = 14, onChange, label }) {
  const { t } = useTranslation();
  const { isRtl } = useLanguage();
  const shown = Math.round(rating * 2) / 2;
  const words = (value) => t('orders.review.outOf', { rating: value, best: RATINGS.length });
  const star = (value) => (
    <Icon
      key={value}
      name={shown >= value ? 'star' : shown > value - 1 ? 'star-half' : 'star-outline'}
      size={size}
      color={shown > value - 1 ? 'link' : 'fieldLine'}
      style={isRtl && { transform: [{ scaleX: -1 }] }}
    />
  );
  if (!onChange) {
    return (
      <Row accessible role="img" aria-label={words(Number(Number(rating).toFixed(1)))} gap={1}>
        {RATINGS.map(star)}
      </Row>
    );
  }
  return (
    <Row role="radiogroup" aria-label={label} gap={0}>
      {RATINGS.map((value) => (
        <Tappable
          key={value}
          role="radio"
          label={words(value)}
          aria-checked={value === rating}
          onPress={() => onChange(value)}
          style={{ padding: space.sm }}
        >
          {star(value)}
        </Tappable>
      ))}
    </Row>
  );
}
