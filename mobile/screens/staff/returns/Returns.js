import { useTranslation } from 'react-i18next';
import { RETURN_STATUSES } from '../../../../rules/statuses.js';
import { countUnits } from '../../../api/cart';
import { openScreen } from '../../../navigation/open';
import { formatDateTime, isolate } from '../../../utils/format';
import { shopperOf } from '../queue/people';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';

/** A return is decided on its own screen, beside its photos and its figures. */
export function Returns() {
  const { t } = useTranslation();
  return (
    <Queue
      tab="returns"
      statuses={RETURN_STATUSES}
      renderItem={(request) => (
        <QueueCard
          title={t('staff.returns.of', { number: request.orderNumber })}
          detail={formatDateTime(request.createdAt)}
          facts={[
            shopperOf(t, request),
            {
              title: t('common.items', { count: countUnits(request) }),
              detail: isolate(request.reason),
            },
          ]}
          status={request.status}
          onPress={() => openScreen('StaffReturn', { id: request.id })}
        />
      )}
    />
  );
}
