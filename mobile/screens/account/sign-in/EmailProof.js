import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, Row, Sheet, Text, toast } from '../../../components';
import { ltr } from '../../../utils/format';
import { useSendCode } from '../../onboarding/attempt';
import { ProveCode } from './ProveCode';

/** Offers to prove the profile's address, which signs nobody in until then. */
export function EmailProof({ me: { email, provedEmail } }) {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const [asking, setAsking] = useState(false);

  function finish() {
    setAsking(false);
    toast(t('account.email.done'));
  }

  return (
    <>
      <Notice icon="mail-unread-outline" text={t('account.email.unproved')}>
        {provedEmail && <Text>{t('account.email.still', { email: provedEmail })}</Text>}
        <Row>
          <Button
            small
            title={t('account.email.confirm')}
            busy={sendCode.isPending}
            onPress={() => sendCode.mutate({ email }, { onSuccess: () => setAsking(true) })}
          />
        </Row>
      </Notice>
      <ErrorNotice error={sendCode.error} />
      <Sheet visible={asking} title={t('onboarding.code.title')} onClose={() => setAsking(false)}>
        <Text color="quiet">{t('onboarding.code.sentTo', { recipient: ltr(email) })}</Text>
        <ProveCode recipient={{ email }} onProved={finish} />
      </Sheet>
    </>
  );
}
