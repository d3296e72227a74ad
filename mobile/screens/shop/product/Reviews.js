import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BONUS_POINTS } from '../../../../rules/points.js';
import {
  Button,
  Card,
  ErrorNotice,
  ListRow,
  Picture,
  QueryState,
  Row,
  SectionTitle,
  Sheet,
  Stack,
  Tappable,
  Text,
} from '../../../components';
import { Stars } from '../../../components/Stars';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';
import { formatDate, isolate } from '../../../utils/format';

/** `due` is the shopper's delivered, unreviewed purchase of this product, if there is one. */
export function Reviews({ product, query, due }) {
  const { t } = useTranslation();
  const [photoId, setPhotoId] = useState(null);
  return (
    <>
      <SectionTitle title={t('shop.reviews.title')} />
      {due && (
        <Card padding={space.gap}>
          <ListRow
            icon="create-outline"
            tone="points"
            title={t('shop.reviews.write')}
            detail={t('shop.reviews.earns', { points: BONUS_POINTS.review })}
            onPress={() => openScreen('Review', { orderId: due.orderId, productId: product.id })}
          />
        </Card>
      )}
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="quiet">{t('shop.reviews.none')}</Text>
          ) : (
            items.map((review) => <Review key={review.id} {...review} onPhoto={setPhotoId} />)
          )
        }
      </QueryState>
      <ErrorNotice error={query.isFetchNextPageError && query.error} />
      {query.hasNextPage && (
        <Button
          small
          kind="secondary"
          title={t('shop.reviews.more')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      <Sheet
        visible={Boolean(photoId)}
        title={t('shop.reviews.photo')}
        onClose={() => setPhotoId(null)}
      >
        <Picture id={photoId} fit="contain" label={t('shop.reviews.photo')} />
      </Sheet>
    </>
  );
}

function Review({ author, rating, text, photoIds, createdAt, onPhoto }) {
  const { t } = useTranslation();
  return (
    <Card gap={space.sm}>
      <Row align="flex-start">
        <Stack grow gap={0}>
          <Text bold>{author ? isolate(author) : t('shop.reviews.anonymous')}</Text>
          <Text variant="caption" color="quiet">
            {t('shop.reviews.verified')} · {formatDate(createdAt)}
          </Text>
        </Stack>
        <Stars rating={rating} />
      </Row>
      {Boolean(text) && <Text>{isolate(text)}</Text>}
      {photoIds.length > 0 && (
        <Row wrap gap={space.sm}>
          {photoIds.map((id) => (
            <Tappable key={id} label={t('shop.reviews.photo')} onPress={() => onPhoto(id)}>
              <Picture id={id} size={64} thumb />
            </Tappable>
          ))}
        </Row>
      )}
    </Card>
  );
}
