import { useTranslation } from 'react-i18next';
import { reviewForm } from '../../../rules/forms/orders.js';
import { useOrder, useWriteReview } from '../../api/orders';
import { Card, Divider, EmptyState, Notice, Screen, Stack, Text, toast } from '../../components';
import { TextField, useForm } from '../../components/forms';
import { FormScreen, LoadingScreen } from '../../components/frames';
import { OrderLine } from '../../components/OrderLine';
import { PhotoField } from '../../components/PhotoField';
import { Stars } from '../../components/Stars';
import { useReviewReward } from './useReviewReward';

export default function ReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId, productId } = route.params;
  const send = useWriteReview();
  const query = useOrder(orderId);
  const title = t('orders.review.action');
  if (!query.data) return <LoadingScreen title={title} query={query} />;
  const item = query.data.items.find((line) => line.productId === productId);
  // The order may show the review before the reply to it arrives.
  if (item?.canReview || send.isPending || send.isSuccess)
    return <ReviewForm {...{ orderId, item, send }} onSent={() => navigation.goBack()} />;

  const isWritten = query.data.status === 'delivered' && item?.refundedQty < item?.qty;
  const state = isWritten ? 'written' : 'closed';
  return (
    <Screen title={title}>
      <EmptyState
        icon="star-outline"
        title={t(`orders.review.${state}`)}
        text={t(`orders.review.${state}Text`)}
      />
    </Screen>
  );
}

function ReviewForm({ orderId, item: { qty, unitPrice, ...product }, send, onSent }) {
  const { t } = useTranslation();
  const { points } = useReviewReward();
  const form = useForm({
    schema: reviewForm,
    initialValues: { orderId, productId: product.productId, rating: 0, text: '', photoIds: [] },
    async onSubmit(review) {
      const written = await send.mutateAsync(review);
      if (written.points > 0)
        toast(t('orders.review.sent', { points: written.points }), { icon: 'sparkles' });
      else toast(t('orders.review.thanks'));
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
      {points > 0 && <Notice tone="points" text={t('orders.review.reward', { points })} />}
    </FormScreen>
  );
}
