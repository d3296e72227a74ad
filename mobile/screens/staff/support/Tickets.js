import { useTranslation } from 'react-i18next';
import { TICKET_STATUSES } from '../../../../rules/statuses.js';
import { openScreen } from '../../../navigation/open';
import { formatDateTime, isolate } from '../../../utils/format';
import { shopperOf } from '../queue/people';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';

export function Tickets() {
  const { t } = useTranslation();
  return (
    <Queue
      tab="tickets"
      statuses={TICKET_STATUSES}
      renderItem={(ticket) => (
        <QueueCard
          title={t('staff.tickets.number', { number: ticket.number })}
          detail={formatDateTime(ticket.lastMessageAt)}
          facts={[
            shopperOf(t, ticket),
            {
              title: t(`support.topics.${ticket.topic}`),
              detail: isolate(ticket.preview || t('support.photos.one')),
            },
          ]}
          status={ticket.status}
          onPress={() => openScreen('StaffTicket', { id: ticket.id })}
        />
      )}
    />
  );
}
