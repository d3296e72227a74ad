import { useTranslation } from 'react-i18next';
import { useKnownStanding } from '../../api/rewards';
import { openScreen } from '../../navigation/open';
import { space } from '../../theme';
import { isolate, localised } from '../../utils/format';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** Why the account is suspended and what that stops. Nothing while it is not. */
export function SuspensionNotice() {
  const { t } = useTranslation();
  const suspension = useKnownStanding().data?.suspension;
  if (!suspension) return null;
  return (
    <Notice
      tone="bad"
      icon="pause-circle"
      title={t('rewards.suspended.title')}
      text={isolate(localised(suspension, 'reason'))}
    >
      <Text variant="caption">{t('rewards.suspended.text')}</Text>
      <Button
        small
        kind="light"
        style={{ alignSelf: 'flex-start', marginTop: space.xs }}
        title={t('rewards.suspended.action')}
        onPress={() => openScreen('NewTicket')}
      />
    </Notice>
  );
}
