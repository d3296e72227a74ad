import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card, IconTile, ListRow, Row, Tappable, Text } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { space, useLargeText } from '../../../theme';

const WITHDRAW = { screen: 'Withdraw', icon: 'business', tone: 'good' };
// A former Queen can no longer withdraw, and still has her requests to follow.
const PAST_WITHDRAWALS = { ...WITHDRAW, name: 'Withdrawals', tone: 'neutral' };
const FOR_EVERYONE = [
  { screen: 'Wallet', icon: 'wallet', tone: 'brand' },
  { screen: 'Ledger', icon: 'receipt', tone: 'points' },
  { screen: 'Referral', icon: 'people', tone: 'campaign' },
];

const ROOMY_WIDTH = 120;

export function Shortcuts({ canWithdraw, hasWithdrawals }) {
  const { t } = useTranslation();
  const shortcuts = [
    ...FOR_EVERYONE,
    canWithdraw ? WITHDRAW : hasWithdrawals && PAST_WITHDRAWALS,
  ].filter(Boolean);
  const largeText = useLargeText();
  // Where one label would break, they all do.
  const tight = useWindowDimensions().width / shortcuts.length < ROOMY_WIDTH;
  if (largeText) {
    return (
      <Card>
        {shortcuts.map(({ screen, name = screen }) => (
          <ListRow
            key={screen}
            title={t(`rewards.shortcuts.${name}`)}
            onPress={() => openScreen(screen)}
          />
        ))}
      </Card>
    );
  }
  return (
    <Card padding={space.gap}>
      <Row gap={space.xs} align="flex-start">
        {shortcuts.map(({ screen, name = screen, icon, tone }) => (
          <Tappable
            key={screen}
            onPress={() => openScreen(screen)}
            style={{ flex: 1, alignItems: 'center', gap: 6 }}
          >
            <IconTile name={icon} tone={tone} size={46} />
            <Text variant="caption" bold align="center">
              {t(`rewards.shortcuts.${name}`).replace(' ', tight ? '\n' : ' ')}
            </Text>
          </Tappable>
        ))}
      </Row>
    </Card>
  );
}
