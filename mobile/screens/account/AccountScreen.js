import { useTranslation } from 'react-i18next';
import { useLatestMessages } from '../../api/inbox';
import { signOut, useMe } from '../../api/session';
import {
  Button,
  Card,
  Icon,
  LanguageChoice,
  ListRow,
  Pill,
  QueryState,
  RoundButton,
  Row,
  Screen,
  SectionTitle,
  Stack,
  Text,
  TierBadge,
  confirm,
} from '../../components';
import { SuspensionNotice } from '../../components/rewards/SuspensionNotice';
import { openScreen } from '../../navigation/open';
import { useSignedIn } from '../../stores/session';
import { space } from '../../theme';
import { formatPhone, isolate, ltr } from '../../utils/format';
import { GuestAccount } from './GuestAccount';
import { PageLinks } from './PageLinks';
import { useWhyVerifyPhone } from './sign-in/VerifyPhoneScreen';

// Each link is its screen, its icon and its wording.
const GROUPS = {
  shopping: [
    ['Orders', 'cube-outline', 'orders.title'],
    ['ReviewsDue', 'star-outline', 'orders.review.due'],
    ['Wallet', 'wallet-outline', 'account.wallet'],
    ['Referral', 'gift-outline', 'account.referral'],
  ],
  you: [
    ['Profile', 'person-outline', 'account.profile.title'],
    ['Addresses', 'location-outline', 'account.addresses'],
    ['SignInAndDevices', 'key-outline', 'account.signIn.title'],
  ],
  more: [
    ['Tickets', 'chatbubbles-outline', 'support.title'],
    ['Seller', 'storefront-outline', 'support.seller.title'],
  ],
};

export default function AccountScreen() {
  return useSignedIn() ? <MemberAccount /> : <GuestAccount />;
}

function MemberAccount() {
  const { t } = useTranslation();
  const whyVerifyPhone = useWhyVerifyPhone();
  const query = useMe();
  const me = query.data;

  async function leave() {
    const agreed = await confirm({
      icon: 'log-out-outline',
      title: t('account.signOut.title'),
      text: t('account.signOut.text'),
      action: t('account.signOut.action'),
    });
    if (agreed) signOut();
  }

  return (
    <Screen
      title={t('common.tabs.Account')}
      gradient
      refreshable
      hero={me ? <Identity me={me} /> : <Row />}
      actions={
        <RoundButton
          glass
          icon="notifications-outline"
          label={t('inbox.title')}
          count={useLatestMessages().data?.unread}
          onPress={() => openScreen('Inbox')}
        />
      }
    >
      <QueryState query={query}>{() => null}</QueryState>
      <SuspensionNotice />
      {me && !me.phone && (
        <Card tone="points" onPress={() => openScreen('VerifyPhone')}>
          <Prompt
            icon="call"
            tone="points"
            title={t('account.phone.title')}
            detail={whyVerifyPhone}
          />
        </Card>
      )}
      {me?.role === 'staff' && (
        <Card onPress={() => openScreen('Staff')}>
          <Prompt icon="speedometer" title={t('account.staff')} detail={t('account.staffText')} />
        </Card>
      )}
      {Object.entries(GROUPS).map(([group, links]) => (
        <Card
          key={group}
          role="group"
          aria-label={t(`account.groups.${group}`)}
          gap={space.sm}
          padding={space.gap}
        >
          {links.map(([screen, icon, title]) => (
            <ListRow key={screen} icon={icon} title={t(title)} onPress={() => openScreen(screen)} />
          ))}
        </Card>
      ))}
      <SectionTitle title={t('common.language')} />
      <LanguageChoice />
      <Stack gap={space.xs} style={{ marginTop: space.gap }}>
        <Button
          kind="secondary"
          icon="log-out-outline"
          title={t('account.signOut.action')}
          onPress={leave}
        />
        <Button
          small
          kind="plain"
          title={t('account.deletion.title')}
          onPress={() => openScreen('DeleteAccount')}
        />
      </Stack>
      <PageLinks />
    </Screen>
  );
}

const Prompt = (row) => (
  <ListRow {...row} end={<Icon name="chevron-forward" size={18} color="quiet" />} />
);

function Identity({ me: { name, phone, provedEmail, tier } }) {
  const { t } = useTranslation();
  return (
    <Row>
      <TierBadge tier={tier} size={56} />
      <Stack grow gap={0}>
        <Row wrap gap={space.sm} style={{ rowGap: 0 }}>
          <Text variant="heading" color="onPrimary" numberOfLines={2} style={{ flexShrink: 1 }}>
            {name ? isolate(name) : t('account.welcome')}
          </Text>
          <Pill tone="glass" label={t(`common.tiers.${tier}`)} />
        </Row>
        <Text color="onPrimaryQuiet" maxFontSizeMultiplier={1.4}>
          {phone ? formatPhone(phone) : ltr(provedEmail)}
        </Text>
      </Stack>
    </Row>
  );
}
