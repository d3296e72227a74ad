import { useTranslation } from 'react-i18next';
import { isBonus } from '../../../../rules/points.js';
import { staffUrl } from '../../../api/staff';
import { Screen } from '../../../components';
import { Receipt } from '../../../components/rewards/Receipt';
import { openScreen } from '../../../navigation/open';
import { staffScreen } from '../frame/staffScreen';
import { DecisionButton } from '../queue/decisions';
import { takeBackDecision } from './shopperDecisions';

const canTakeBack = (entry) =>
  isBonus(entry) &&
  entry.status !== 'void' &&
  !entry.related.some(({ reversesId }) => reversesId === entry.id);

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
          canTakeBack(entry) && <DecisionButton decision={takeBackDecision(t, prefix, entry)} />
        }
      />
    </Screen>
  );
});
