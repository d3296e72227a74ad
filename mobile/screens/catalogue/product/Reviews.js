import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnblockAuthors } from '../../../api/orders';
import {
  Button,
  Card,
  ErrorNotice,
  Icon,
  ListRow,
  Picture,
  Row,
  Sheet,
  Stack,
  Tappable,
  Text,
} from '../../../components';
import { History } from '../../../components/rewards/History';
import { Stars } from '../../../components/Stars';
import { openScreen } from '../../../navigation/open';
import { useSignInFirst } from '../../../navigation/useSignInFirst';
import { size, space } from '../../../theme';
import { formatDate, isolate, isolateLines } from '../../../utils/format';
import { ReviewActions } from '../../orders/ReviewActions';
import { useReviewReward } from '../../orders/useReviewReward';

/** `due` is the shopper's delivered, unreviewed purchase of this product, if there is one. */
export function Reviews({ product, query, due }) {
  const { t } = useTranslation();
  const [photoId, setPhotoId] = useState(null);
  const [reportedId, setReportedId] = useState(null);
  const report = useSignInFirst(setReportedId);
  const unblock = useUnblockAuthors(product.id);
  const { points } = useReviewReward();
  const hasBlocked = query.data?.hasBlockedAuthors;
  return (
    <>
      {due && (
        <Card>
          <ListRow
            icon="create-outline"
            tone="points"
            title={t('shop.reviews.write')}
            detail={points > 0 && t('shop.reviews.earns', { points })}
            onPress={() => openScreen('Review', { orderId: due.orderId, productId: product.id })}
          />
        </Card>
      )}
      <History
        title={t('shop.reviews.title')}
        query={query}
        renderItem={(review) => (
          <Review {...review} onPhoto={setPhotoId} onReport={() => report(review.id)} />
        )}
        empty={!hasBlocked && <Text color="quiet">{t('shop.reviews.none')}</Text>}
      />
      <ErrorNotice error={unblock.error} />
      {hasBlocked && (
        <Button
          small
          commits
          kind="plain"
          title={t('orders.report.unblock')}
          busy={unblock.isPending}
          onPress={unblock.mutate}
        />
      )}
      {reportedId && <ReviewActions reviewId={reportedId} onClose={() => setReportedId(null)} />}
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

function Review({ author, rating, text, photoIds, createdAt, isOwn, onPhoto, onReport }) {
  const { t } = useTranslation();
  return (
    <Card gap={space.sm}>
      <Row gap={0} align="flex-start">
        <Stack grow gap={0}>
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
        {!isOwn && (
          <Tappable label={t('orders.report.title')} onPress={onReport} style={styles.report}>
            <Icon name="ellipsis-vertical" size={18} color="quiet" />
          </Tappable>
        )}
      </Row>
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

const styles = StyleSheet.create({
  report: {
    width: size.target,
    height: size.target,
    marginTop: -space.gap,
    marginEnd: -space.gap,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
