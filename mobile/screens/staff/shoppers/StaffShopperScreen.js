import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStanding } from '../../../api/rewards';
import { staffUrl, useRecord } from '../../../api/staff';
import { QueryState, Row, Screen, Stack } from '../../../components';
import { Ledger } from '../../../components/rewards/Ledger';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';
import { useWide } from '../frame/layout';
import { staffScreen } from '../frame/staffScreen';
import { person } from '../queue/people';
import { ShopperSummary } from './ShopperSummary';

export default staffScreen(function Shopper({ navigation, route }) {
  const { t } = useTranslation();
  const wide = useWide();
  const { id } = route.params;
  const prefix = staffUrl('shoppers', id);
  const account = useRecord('shoppers', id);
  const summary = (
    <QueryState query={[account, useStanding(prefix)]}>
      {(shopper, standing) => (
        <ShopperSummary
          {...{ shopper, standing }}
          url={prefix}
          onOpenShopper={(other) => navigation.push('StaffShopper', { id: other })}
        />
      )}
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
