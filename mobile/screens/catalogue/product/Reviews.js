import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BONUS_POINTS } from '../../../../rules/points.js';
import { Card, ListRow, Picture, Row, Sheet, Stack, Tappable, Text } from '../../../components';
import { History } from '../../../components/rewards/History';
import { Stars } from '../../../components/Stars';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';
import { formatDate, isolate, isolateLines } from '../../../utils/format';

/** `due` is the shopper's delivered, unreviewed purchase of this product, if there is one. */
export function Reviews({ product, query, due }) {
  const { t } = useTranslation();
  const [photoId, setPhotoId] = useState(null);
  return (
    <>
      {due && (
        <Card>
          <ListRow
            icon="create-outline"
            tone="points"
            title={t('shop.reviews.write')}
            detail={t('shop.reviews.earns', { points: BONUS_POINTS.review })}
            onPress={() => openScreen('Review', { orderId: due.orderId, productId: product.id })}
          />
        </Card>
      )}
      <History
        title={t('shop.reviews.title')}
        query={query}
        renderItem={(review) => <Review {...review} onPhoto={setPhotoId} />}
        empty={<Text color="quiet">{t('shop.reviews.none')}</Text>}
      />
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
      <Stack gap={0}>
        <Row>
          <Text bold grow>
            {author ? isolate(author) : t('shop.reviews.anonymous')}
          </Text>
          <Stars rating={rating} />
        </Row>
        <Text variant="caption" color="quiet">
          {t('shop.reviews.verified') + t('common.separator') + formatDate(createdAt)}
        </Text>
      </Stack>
      {Boolean(text) && <Text>{isolateLines(text)}</Text>}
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
