import { useTranslation } from 'react-i18next';
import { RETURN_STATUSES } from '../../../../rules/statuses.js';
import { countUnits } from '../../../api/cart';
import { shownReturnStatus } from '../../../components/RecordStatus';
import { openScreen } from '../../../navigation/open';
import { formatDateTime, isolate } from '../../../utils/format';
import { shopperOf } from '../queue/people';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';

export const returnTitle = (t, { kind, orderNumber: number }) =>
  t(kind === 'unsupplied' ? 'staff.returns.takenOff' : 'staff.returns.of', { number });

/** A return is decided on its own screen, beside its photos and its figures. */
export function Returns() {
  const { t } = useTranslation();
  return (
    <Queue
      tab="returns"
      statuses={RETURN_STATUSES}
      renderItem={(request) => (
        <QueueCard
          title={returnTitle(t, request)}
          detail={formatDateTime(request.createdAt)}
          facts={[
            shopperOf(t, request),
            {
              title: t('common.items', { count: countUnits(request) }),
              detail: isolate(request.reason),
            },
          ]}
          status={shownReturnStatus(request)}
          onPress={() => openScreen('StaffReturn', { id: request.id })}
        />
      )}
    />
  );
}
