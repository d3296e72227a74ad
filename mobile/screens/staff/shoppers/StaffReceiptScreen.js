import { useTranslation } from 'react-i18next';
import { staffUrl } from '../../../api/staff';
import { Screen } from '../../../components';
import { Receipt } from '../../../components/rewards/Receipt';
import { openScreen } from '../../../navigation/open';
import { staffScreen } from '../frame/staffScreen';
import { DecisionButton } from '../queue/decisions';
import { takeBackDecision } from './grants';

const isStandingGrant = ({ id, type, related }) =>
  type === 'campaign' && !related.some(({ reversesId }) => reversesId === id);

export default staffScreen(function ShopperReceipt({ navigation, route }) {
  const { t } = useTranslation();
  const { id, entryId } = route.params;
  const prefix = staffUrl('shoppers', id);
  return (
    <Screen gradient title={t('staff.shoppers.receipt')}>
      <Receipt
        id={entryId}
        prefix={prefix}
        onOpenEntry={(entry) => navigation.push('StaffReceipt', { id, entryId: entry.id })}
        onOpenOrder={(orderId) => openScreen('StaffOrder', { id: orderId })}
        footer={(entry) =>
          isStandingGrant(entry) && <DecisionButton decision={takeBackDecision(t, prefix, entry)} />
        }
      />
    </Screen>
  );
});
