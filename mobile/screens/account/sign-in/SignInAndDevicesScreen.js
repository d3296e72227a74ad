import { noop } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRemoveSignInEmail, useSignOutOthers } from '../../../api/account';
import { useOnline } from '../../../api/connection';
import { useMe } from '../../../api/session';
import {
  Button,
  Card,
  ErrorNotice,
  ListRow,
  QueryState,
  Screen,
  SectionTitle,
  Text,
  confirm,
  toast,
} from '../../../components';
import { openScreen } from '../../../navigation/open';
import { formatPhone, ltr } from '../../../utils/format';

export default function SignInAndDevicesScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const removeEmail = useRemoveSignInEmail();
  const signOutOthers = useSignOutOthers();
  return (
    <Screen title={t('account.signIn.title')}>
      <QueryState query={me}>
        {({ phone, provedEmail: email }) => (
          <>
            <SectionTitle title={t('account.signIn.ways')} />
            <Card>
              <ListRow
                icon="call-outline"
                title={t('onboarding.signIn.phone')}
                detail={phone ? formatPhone(phone) : t('account.signIn.noPhone')}
                onPress={() => openScreen(phone ? 'ChangePhone' : 'VerifyPhone')}
              />
              <ListRow
                icon="mail-outline"
                title={t('onboarding.signIn.email')}
                detail={email ? ltr(email) : t('account.signIn.noEmail')}
                onPress={() => openScreen('Profile')}
              />
              {Boolean(phone && email) && (
                <ConfirmedAction
                  name="email"
                  icon="mail-outline"
                  write={removeEmail}
                  email={email}
                />
              )}
            </Card>
            <SectionTitle title={t('account.signIn.devices')} />
            <Card>
              <Text color="quiet">{t('account.signIn.devicesText')}</Text>
              <ConfirmedAction name="others" icon="log-out-outline" write={signOutOthers} />
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function ConfirmedAction({ name, icon, write, email }) {
  const { t } = useTranslation();
  const online = useOnline();
  const words = (part) => t(`account.signIn.${name}.${part}`, { email });

  async function ask() {
    const question = { icon, title: words('title'), text: words('text'), action: words('action') };
    // A refusal shows from `write.error`.
    if (await confirm(question)) write.mutateAsync().then(() => toast(words('done')), noop);
  }

  return (
    <>
      <ErrorNotice error={write.error} />
      <Button
        small
        kind="secondary"
        title={words('action')}
        busy={write.isPending}
        disabled={!online}
        onPress={ask}
      />
    </>
  );
}
