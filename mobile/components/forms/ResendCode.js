import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow, useNow } from '../../stores/clock';
import { space } from '../../theme';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { Text } from '../Text';
import { toast } from '../toast';

const WAIT_SECONDS = 30;

/** Sends `input` through `write` again, once the last code has had time to arrive. */
export function ResendCode({ write, input, onSent }) {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(serverNow);
  const waited = Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));
  const waiting = waited < WAIT_SECONDS;
  const time = `0:${String(WAIT_SECONDS - waited).padStart(2, '0')}`;

  function onSuccess() {
    setSentAt(serverNow());
    toast(t('onboarding.code.resent'));
    onSent?.();
  }

  return (
    <>
      <ErrorNotice error={write.error} />
      {waiting ? (
        <Text color="quiet" align="center" style={{ paddingVertical: space.gap }}>
          {t('onboarding.code.resendIn', { time })}
        </Text>
      ) : (
        <Button
          small
          kind="plain"
          title={t('onboarding.code.resend')}
          busy={write.isPending}
          onPress={() => write.mutate(input, { onSuccess })}
        />
      )}
    </>
  );
}
