import { useTranslation } from 'react-i18next';
import { reviewForm } from '../../../rules/forms/orders.js';
import { BONUS_POINTS } from '../../../rules/points.js';
import { useOrder, useWriteReview } from '../../api/orders';
import { Card, Divider, EmptyState, Notice, Screen, Stack, Text, toast } from '../../components';
import { TextField, useForm } from '../../components/forms';
import { FormScreen, LoadingScreen } from '../../components/frames';
import { OrderLine } from '../../components/OrderLine';
import { PhotoField } from '../../components/PhotoField';
import { Stars } from '../../components/Stars';

const points = BONUS_POINTS.review;

export default function ReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId, productId } = route.params;
  const query = useOrder(orderId);
  const title = t('orders.review.action');
  if (!query.data) return <LoadingScreen title={title} query={query} />;
  const item = query.data.items.find((line) => line.productId === productId && line.canReview);
  if (!item) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="star-outline"
          title={t('orders.review.closed')}
          text={t('orders.review.closedText')}
        />
      </Screen>
    );
  }
  return <ReviewForm orderId={orderId} item={item} onSent={() => navigation.goBack()} />;
}

function ReviewForm({ orderId, item: { qty, unitPrice, ...product }, onSent }) {
  const { t } = useTranslation();
  const send = useWriteReview();
  const form = useForm({
    schema: reviewForm,
    initialValues: { orderId, productId: product.productId, rating: 0, text: '', photoIds: [] },
    async onSubmit(review) {
      await send.mutateAsync(review);
      toast(t('orders.review.sent', { points }), { icon: 'sparkles' });
      onSent();
    },
  });
  const { rating } = form.values;

  return (
    <FormScreen title={t('orders.review.action')} form={form} action={t('orders.review.send')}>
      <Card>
        <OrderLine item={product} />
        <Divider />
        <Stack gap={0} align="center">
          <Stars
            rating={rating}
            size={34}
            label={t('orders.review.rating')}
            onChange={(chosen) => form.set('rating', chosen)}
          />
          <Text
            bold={rating > 0}
            color={form.errorOf('rating') ? 'bad' : 'quiet'}
            aria-live="polite"
          >
            {t(rating ? `orders.review.verdicts.${rating}` : 'orders.review.chooseRating')}
          </Text>
        </Stack>
      </Card>
      <TextField form={form} name="text" label={t('orders.review.text')} optional multiline />
      <PhotoField form={form} name="photoIds" hint={t('orders.review.public')} />
      <Notice tone="points" text={t('orders.review.reward', { points })} />
    </FormScreen>
  );
}
