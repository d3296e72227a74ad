import { useTranslation } from 'react-i18next';
import { ticketUrl, useTicket } from '../../api/support';
import { Button, Card, ListRow, Notice, Screen, Text } from '../../components';
import { LoadingScreen } from '../../components/frames';
import { RecordStatus } from '../../components/RecordStatus';
import { Composer, Thread } from '../../components/Thread';
import { openScreen } from '../../navigation/open';
import { space } from '../../theme';
import { useNewestMessage } from './useNewestMessage';

export default function TicketScreen({ route }) {
  const { t } = useTranslation();
  const query = useTicket(route.params.id);
  const ticket = query.data;
  const scroller = useNewestMessage(ticket);

  if (!ticket) return <LoadingScreen title={t('support.title')} query={query} />;
  const { id, number, topic, status, orderId, orderNumber, messages } = ticket;

  return (
    <Screen
      refreshable
      scrollRef={scroller}
      title={t('support.number', { number })}
      footer={
        <Composer key={id} ticketUrl={ticketUrl(id)} closed={status === 'closed'}>
          <Button
            kind="secondary"
            title={t('support.new')}
            onPress={() => openScreen('NewTicket', { orderId: orderId ?? undefined })}
          />
        </Composer>
      }
    >
      <Card padding={space.gap}>
        <ListRow
          icon="chatbubbles-outline"
          title={t(`support.topics.${topic}`)}
          tag={<RecordStatus kind="ticket" status={status} />}
          {...(orderId && {
            detail: t('orders.number', { number: orderNumber }),
            onPress: () => openScreen('Order', { id: orderId }),
          })}
        />
      </Card>
      <Thread messages={messages} />
      {status === 'open' && (
        <Text variant="caption" color="quiet" align="center">
          {t('support.waiting')}
        </Text>
      )}
      {status === 'closed' && (
        <Notice tone="neutral" icon="lock-closed" text={t('support.closed')} />
      )}
    </Screen>
  );
}
