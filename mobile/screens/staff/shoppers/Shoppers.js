import { useTranslation } from 'react-i18next';
import { TierBadge } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { formatNumber } from '../../../utils/format';
import { person } from '../queue/people';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';

export function Shoppers() {
  const { t } = useTranslation();
  return (
    <Queue
      tab="shoppers"
      searchable
      renderItem={(shopper) => {
        const { title, detail } = person(t, shopper);
        return (
          <QueueCard
            start={<TierBadge tier={shopper.tier} size={40} />}
            title={title}
            detail={[
              t(`common.tiers.${shopper.tier}`),
              detail,
              shopper.suspension && t('staff.suspension.suspended'),
            ]
              .filter(Boolean)
              .join(t('common.separator'))}
            facts={['clearedPoints', 'pendingPoints'].map((balance) => ({
              title: formatNumber(shopper[balance]),
              detail: t(`staff.balances.${balance}`),
              color: shopper[balance] < 0 ? 'bad' : 'points',
            }))}
            onPress={() => openScreen('StaffShopper', { id: shopper.id })}
          />
        );
      }}
    />
  );
}
