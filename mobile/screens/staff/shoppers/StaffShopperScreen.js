import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStanding } from '../../../api/rewards';
import { staffUrl, useRecord } from '../../../api/staff';
import {
  Card,
  FigureRow,
  ListRow,
  QueryState,
  Row,
  Screen,
  Stack,
  TierBadge,
} from '../../../components';
import { Ledger } from '../../../components/rewards/Ledger';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';
import { formatAed, formatDate, formatPoints, ltr } from '../../../utils/format';
import { useWide } from '../frame/layout';
import { staffScreen } from '../frame/staffScreen';
import { DecisionButton } from '../queue/decisions';
import { person } from '../queue/people';
import { grantDecision } from './grants';

function Standing({ shopper, standing, prefix }) {
  const { t } = useTranslation();
  const { tier, nextTier, pointsToNextTier: points } = standing;
  return (
    <Card gap={space.sm}>
      <ListRow
        start={<TierBadge tier={tier} />}
        title={t(`common.tiers.${tier}`)}
        detail={
          nextTier && t('staff.shoppers.toNext', { points, tier: t(`common.tiers.${nextTier}`) })
        }
      />
      {['clearedPoints', 'pendingPoints', 'lifetimePoints'].map((balance) => (
        <FigureRow
          key={balance}
          label={t(`staff.balances.${balance}`)}
          value={formatPoints(standing[balance])}
          color={standing[balance] < 0 ? 'bad' : 'points'}
        />
      ))}
      <FigureRow label={t('staff.balances.wallet')} value={formatAed(shopper.balanceAed)} />
      {Boolean(shopper.name) && (
        <FigureRow label={t('staff.contact')} value={person(t, shopper).detail} />
      )}
      <FigureRow label={t('staff.shoppers.code')} value={ltr(shopper.referralCode ?? '–')} />
      <FigureRow label={t('staff.shoppers.joined')} value={formatDate(shopper.createdAt)} />
      <DecisionButton icon="gift-outline" decision={grantDecision(t, prefix)} />
    </Card>
  );
}

export default staffScreen(function Shopper({ route }) {
  const { t } = useTranslation();
  const wide = useWide();
  const { id } = route.params;
  const prefix = staffUrl('shoppers', id);
  const account = useRecord('shoppers', id);
  const summary = (
    <QueryState query={[account, useStanding(prefix)]}>
      {(shopper, standing) => <Standing {...{ shopper, standing, prefix }} />}
    </QueryState>
  );
  const title = account.data ? person(t, account.data).title : t('staff.title');
  return (
    <Screen gradient wide scroll={false} title={title}>
      <Row grow gap={0} align="stretch">
        {wide && (
          <ScrollView
            style={{ flexGrow: 0, width: 400 }}
            contentContainerStyle={{ padding: space.page }}
          >
            {summary}
          </ScrollView>
        )}
        <Stack grow>
          <Ledger
            prefix={prefix}
            header={<Stack style={!wide && { paddingTop: 10 }}>{!wide && summary}</Stack>}
            onOpenEntry={(entry) => openScreen('StaffReceipt', { id, entryId: entry.id })}
          />
        </Stack>
      </Row>
    </Screen>
  );
});
