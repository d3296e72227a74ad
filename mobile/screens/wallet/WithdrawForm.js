import { useTranslation } from 'react-i18next';
import { UAE_IBAN_LENGTH, readIban, withdrawalForm } from '../../../rules/forms/banking.js';
import { text } from '../../../rules/forms/fields.js';
import {
  MIN_WITHDRAWAL_AED,
  aedToPoints,
  pointsToAed,
  withdrawalObstacle,
} from '../../../rules/points.js';
import { compact, readAmount } from '../../../rules/typed.js';
import { useWithdraw } from '../../api/wallet';
import { Card, ErrorNotice, Icon, Notice, Text, toast } from '../../components';
import { TextField, useForm } from '../../components/forms';
import { AllButton, SpendButton, withObstacle } from './spending';

/** An IBAN is wrong as soon as typing on cannot mend it. A pasted "IBAN" label is passed over. */
function isBeyondMending(typed) {
  const start = compact(typed);
  if (['AE', 'IBANAE', 'IBAN:AE'].some((opening) => opening.startsWith(start))) return false;
  const { problem } = readIban(typed);
  return problem === 'iban_length' ? lengthOf(typed) > UAE_IBAN_LENGTH : Boolean(problem);
}

const lengthOf = (typed) => compact(typed).replace(/^.*?(?=AE)/, '').length;

// The route falls back on the profile's name, which need not be the one that the bank knows.
const namedWithdrawalForm = withdrawalForm.extend({ accountHolder: text(80) });

const questionAbout = (t, request) => ({
  icon: 'business',
  title: t('wallet.withdraw.confirm.title', { ...request }),
  text: t('wallet.withdraw.confirm.text', {
    ...request,
    iban: request.iban.replace(/.{4}(?!$)/g, '$& '),
    points: aedToPoints(request.amountAed),
  }),
  action: t('wallet.withdraw.confirm.action'),
  cancel: t('wallet.withdraw.confirm.cancel'),
});

export function WithdrawForm({ standing, name }) {
  const { t } = useTranslation();
  const withdraw = useWithdraw();
  const schema = withObstacle(namedWithdrawalForm, 'amountAed', (amount) =>
    withdrawalObstacle(standing, amount),
  );
  const form = useForm({
    schema,
    initialValues: { amountAed: '', iban: '', accountHolder: name ?? '' },
    clears: true,
    async onSubmit(request) {
      const { amountAed } = await withdraw.mutateAsync(request);
      toast(t('wallet.withdraw.done', { amount: amountAed }));
    },
  });
  const { clearedPoints } = standing;
  if (clearedPoints < 0) return <ErrorNotice error="balance_negative" />;
  const missing = aedToPoints(MIN_WITHDRAWAL_AED) - clearedPoints;
  if (missing > 0) {
    return (
      <Notice
        tone="points"
        title={t('wallet.withdraw.tooFew', { points: missing })}
        text={t('errors.withdrawal_too_small')}
      />
    );
  }

  const amount = schema.shape.amountAed.safeParse(form.values.amountAed).data;
  const request = schema.safeParse(form.values).data;
  const ibanIsValid = Boolean(readIban(form.values.iban).value);

  function typeAmount(typed) {
    form.set('amountAed', typed);
    // Typing on can mend an amount that is too small, but not one that is too large.
    if (aedToPoints(readAmount(typed).value ?? 0) > clearedPoints) form.reveal('amountAed');
  }

  function typeIban(typed) {
    form.set('iban', typed);
    if (isBeyondMending(typed)) form.reveal('iban');
  }

  return (
    <Card>
      <TextField
        form={form}
        name="amountAed"
        kind="amount"
        label={t('wallet.withdraw.amount')}
        hint={
          amount
            ? t('wallet.withdraw.uses', {
                points: aedToPoints(amount),
                left: clearedPoints - aedToPoints(amount),
              })
            : t('errors.withdrawal_too_small')
        }
        end={<AllButton onPress={() => form.set('amountAed', pointsToAed(clearedPoints))} />}
        onChangeText={typeAmount}
      />
      <TextField
        form={form}
        name="iban"
        kind="code"
        label={t('wallet.withdraw.iban')}
        placeholder="AE00 0000 0000 …"
        hint={
          ibanIsValid
            ? t('wallet.withdraw.ibanValid')
            : t('wallet.withdraw.ibanSoFar', {
                typed: lengthOf(form.values.iban),
                length: UAE_IBAN_LENGTH,
              })
        }
        end={ibanIsValid && <Icon name="checkmark-circle" color="good" />}
        onChangeText={typeIban}
      />
      <TextField
        form={form}
        name="accountHolder"
        autoComplete="name"
        label={t('wallet.withdraw.holder')}
        hint={t('wallet.withdraw.holderHint')}
      />
      <SpendButton
        form={form}
        title={t('wallet.withdraw.action')}
        question={request && questionAbout(t, request)}
      />
      <Text variant="caption" color="quiet" align="center">
        {t('wallet.withdraw.terms')}
      </Text>
    </Card>
  );
}
