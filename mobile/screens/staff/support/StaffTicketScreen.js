import { useTranslation } from 'react-i18next';
import { TICKET_STEPS } from '../../../../rules/statuses.js';
import { LIVE, staffUrl, useRecord } from '../../../api/staff';
import { Notice, QueryState, Screen } from '../../../components';
import { Composer, Thread } from '../../../components/Thread';
import { useNewestMessage } from '../../support/useNewestMessage';
import { Panel } from '../frame/layout';
import { staffScreen } from '../frame/staffScreen';
import { decisionButtons, statusDecisions } from '../queue/decisions';
import { OrderLink, ShopperLink } from '../queue/people';
import { Status } from '../queue/QueueCard';

export default staffScreen(function Ticket({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useRecord('tickets', id, LIVE);
  const { number, status } = query.data ?? {};
  const subject = number ? t('staff.tickets.number', { number }) : t('staff.title');
  return (
    <Screen
      gradient
      refreshable
      scrollRef={useNewestMessage(query.data)}
      title={subject}
      footer={
        status && (
          <Composer key={id} ticketUrl={staffUrl('tickets', id)} closed={status === 'closed'}>
            <Notice tone="neutral" icon="lock-closed" text={t('staff.tickets.closed')} />
          </Composer>
        )
      }
    >
      <QueryState query={query}>
        {(ticket) => (
          <>
            <Panel title={t(`support.topics.${ticket.topic}`)} end={<Status status={status} />}>
              <ShopperLink record={ticket} />
              {Boolean(ticket.orderId) && <OrderLink record={ticket} />}
              {decisionButtons(
                statusDecisions(t, {
                  kind: 'tickets',
                  record: ticket,
                  steps: TICKET_STEPS,
                  subject,
                }),
                { kind: 'secondary' },
              )}
            </Panel>
            <Thread asStaff messages={ticket.messages} />
          </>
        )}
      </QueryState>
    </Screen>
  );
});
