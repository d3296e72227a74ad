import { noop, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../api/connection';
import { queryOf, useWrite } from '../../api/hooks';
import { Button, EmptyState, ErrorNotice, Screen } from '../../components';
import { openBank } from './usePaying';

const ASK_EVERY_MS = 3_000;

/** Stands in for a paying screen until the server says how the bank's check has ended. */
export function BankChallenge({ title, paying: { challenge, endChallenge, busy } }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { paymentRef, amountAed, last4 } = challenge.hold;
  const url = `/payments/card/${paymentRef}`;
  const attempt = useQuery({ ...queryOf(url), refetchInterval: ASK_EVERY_MS, gcTime: 0 });
  const giveUp = useWrite(() => ({ method: 'delete', url }), {
    repeatable: true,
    refresh: false,
    onSuccess: () => endChallenge('cancelled'),
  });

  const status = attempt.error?.status === 404 ? 'expired' : attempt.data?.status;
  const hasEnded = status && status !== 'challenged' && !giveUp.isPending && !busy;
  const end = useEffectEvent(() => endChallenge(status));
  useEffect(() => {
    if (hasEnded) end();
  }, [hasEnded]);

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={giveUp.error ?? attempt.error} />
          <Button
            icon="open-outline"
            title={t('checkout.challenge.open')}
            disabled={!online}
            onPress={() => openBank(challenge.url).then(attempt.refetch, noop)}
          />
          <Button
            commits
            kind="plain"
            title={t('checkout.challenge.cancel')}
            busy={giveUp.isPending}
            disabled={!online}
            onPress={giveUp.mutate}
          />
        </>
      }
    >
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('checkout.challenge.title')}
        text={t('checkout.challenge.text', { amountAed, last4 })}
      />
    </Screen>
  );
}
