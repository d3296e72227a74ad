import { useTranslation } from 'react-i18next';
import { REVIEW_STATUSES, REVIEW_STEPS } from '../../../../rules/statuses.js';
import { Pill, Row, Text } from '../../../components';
import { PrivatePictures } from '../../../components/PrivatePicture';
import { Stars } from '../../../components/Stars';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';
import { formatDateTime, isolate, isolateLines, localised } from '../../../utils/format';
import { statusDecisions } from '../queue/decisions';
import { shopperOf } from '../queue/people';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';

export function Reviews() {
  return (
    <Queue
      tab="reviews"
      statuses={REVIEW_STATUSES}
      renderItem={(review) => <ReviewCard review={review} />}
    />
  );
}

function ReviewCard({ review }) {
  const { t } = useTranslation();
  const { status, rating, text, photoIds, reports } = review;
  const title = isolate(localised(review, 'title'));
  const decisions = statusDecisions(t, {
    kind: 'reviews',
    record: review,
    steps: REVIEW_STEPS,
    subject: t('staff.reviews.of', { title }),
    asks: { hidden: { text: t('staff.reviews.askHidden') } },
  }).map((decision) =>
    decision.ask
      ? { ...decision, danger: true }
      : {
          ...decision,
          quiet: true,
          ...(status === 'hidden' && { label: t('staff.reviews.showAgain') }),
        },
  );
  return (
    <QueueCard
      {...{ title, status, decisions }}
      detail={formatDateTime(review.createdAt)}
      facts={[shopperOf(t, review)]}
      onPress={() => openScreen('StaffShopper', { id: review.userId })}
    >
      <Stars rating={rating} />
      {Boolean(text) && <Text selectable>{isolateLines(text)}</Text>}
      <PrivatePictures ids={photoIds} />
      {reports.length > 0 && (
        <Row wrap gap={space.sm}>
          {reports.map(({ reason, count }) => (
            <Pill
              key={reason}
              tone="bad"
              icon="flag"
              label={t('staff.counted', {
                name: t(`orders.report.reasons.${reason}`),
                waiting: count,
              })}
            />
          ))}
        </Row>
      )}
    </QueueCard>
  );
}
