import { useTranslation } from 'react-i18next';
import { conversionForm } from '../../../rules/forms/rewards.js';
import {
  POINTS_PER_AED,
  conversionObstacle,
  convertiblePoints,
  pointsToAed,
} from '../../../rules/points.js';
import { readWhole } from '../../../rules/typed.js';
import { useConvert } from '../../api/wallet';
import { Card, ErrorNotice, FigureRow, Notice, Text, toast } from '../../components';
import { TextField, useForm } from '../../components/forms';
import { radius, space } from '../../theme';
import { formatAed, formatPoints } from '../../utils/format';
import { AllButton, SpendButton, withObstacle } from './spending';

export function ConvertForm({ standing }) {
  const { t } = useTranslation();
  const convert = useConvert();
  const { clearedPoints, pendingPoints } = standing;
  const schema = withObstacle(conversionForm, 'points', (points) =>
    conversionObstacle(standing, points),
  );
  const form = useForm({
    schema,
    initialValues: { points: '' },
    guard: false,
    clears: true,
    async onSubmit(conversion) {
      const { amountAed } = await convert.mutateAsync(conversion);
      toast(t('wallet.convert.done', { amount: amountAed }));
    },
  });

  const most = convertiblePoints(clearedPoints);
  if (clearedPoints < 0) return <ErrorNotice error="balance_negative" />;
  if (most === 0) {
    return (
      <Notice
        tone="points"
        title={t('wallet.convert.tooFew', { points: POINTS_PER_AED - clearedPoints })}
        text={
          pendingPoints > 0
            ? t('wallet.convert.pending', { points: pendingPoints })
            : t('wallet.convert.rate', { amount: 1 })
        }
      />
    );
  }

  function type(typed) {
    form.set('points', typed);
    // Typing on can mend a number that is not yet a multiple, but not one that is too large.
    if (readWhole(typed).value > clearedPoints) form.reveal('points');
  }

  const points = schema.safeParse(form.values).data?.points ?? 0;
  return (
    <Card>
      <TextField
        form={form}
        name="points"
        kind="number"
        icon="sparkles-outline"
        label={t('wallet.convert.label')}
        hint={t('wallet.convert.steps', { amount: 1 })}
        end={<AllButton onPress={() => form.set('points', String(most))} />}
        onChangeText={type}
        onSubmitEditing={() => form.reveal('points')}
      />
      <Card tone="brand" gap={space.xs} padding={space.gap} style={{ borderRadius: radius.md }}>
        <FigureRow
          label={t(points ? 'wallet.pointsLeft' : 'rewards.clearedPoints')}
          value={formatPoints(clearedPoints - points)}
        />
        <FigureRow
          strong
          label={t('wallet.convert.youGet')}
          value={formatAed(pointsToAed(points))}
          color="link"
        />
      </Card>
      <SpendButton form={form} title={t('wallet.convert.action')} />
      <Text variant="caption" color="quiet" align="center">
        {t('wallet.convert.terms')}
      </Text>
    </Card>
  );
}
