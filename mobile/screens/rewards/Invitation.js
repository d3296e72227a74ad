import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { withoutMarks } from '../../../rules/typed.js';
import { Button, SideBySide, Stack, Text, toast } from '../../components';
import { openShareSheet } from '../../device/share';
import { referralLink } from '../../navigation/links';
import { radius, space, themedStyles } from '../../theme';

/** The shopper's code, to copy, and a link that fills it in, to share. For a gradient. */
export function Invitation({ code, terms: { bonuses, welcomeDiscount } }) {
  const { t } = useTranslation();
  const styles = useStyles();

  async function copy(text, doneKey) {
    const copied = await setStringAsync(text).catch(() => false);
    if (copied) toast(t(doneKey));
    else toast(t('rewards.referral.notCopied'), { icon: 'alert-circle' });
  }

  async function share() {
    const key = welcomeDiscount.percent > 0 ? 'message' : 'plainMessage';
    const message = t(`rewards.referral.${key}`, {
      ...welcomeDiscount,
      code,
      link: referralLink(code),
    });
    // Direction marks are for the screen, and would travel with the pasted text.
    const opened = await openShareSheet(withoutMarks(message)).catch(() => false);
    if (!opened) await copy(withoutMarks(message), 'rewards.referral.messageCopied');
  }

  return (
    <>
      <Text variant="title" color="onPrimary">
        {t(bonuses.referral > 0 ? 'rewards.referral.headline' : 'rewards.referral.plainHeadline', {
          points: bonuses.referral,
        })}
      </Text>
      <Stack gap={0} align="center" style={styles.ticket}>
        <Text variant="caption" color="onPrimary">
          {t('rewards.referral.yourCode')}
        </Text>
        <Text selectable variant="figure" color="onPrimary" style={styles.code}>
          {code}
        </Text>
      </Stack>
      <SideBySide>
        <Button
          small
          kind="glass"
          icon="copy-outline"
          title={t('rewards.referral.copy')}
          onPress={() => copy(code, 'rewards.referral.copied')}
        />
        <Button
          small
          kind="light"
          icon="share-social"
          title={t('rewards.referral.share')}
          onPress={share}
        />
      </SideBySide>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  ticket: {
    padding: space.gap,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.onPrimaryQuiet,
    backgroundColor: colors.shade,
  },
  code: { letterSpacing: 3 },
}));
