import { useTranslation } from 'react-i18next';
import { useTickets } from '../../api/support';
import { Button, Card, EmptyState, PagedList, Row, Screen, Text } from '../../components';
import { RecordStatus, statusTone } from '../../components/RecordStatus';
import { openScreen } from '../../navigation/open';
import { space } from '../../theme';
import { isolateLines } from '../../utils/format';

export default function TicketsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('support.title')}
      scroll={false}
      footer={
        <Button icon="add" title={t('support.new')} onPress={() => openScreen('NewTicket')} />
      }
    >
      <PagedList
        query={useTickets()}
        byDay="lastMessageAt"
        renderItem={(ticket) => <TicketCard {...ticket} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('support.empty')}
            text={t('support.emptyText')}
          />
        }
      />
    </Screen>
  );
}

function TicketCard({ id, number, orderNumber, topic, status, preview }) {
  const { t } = useTranslation();
  return (
    <Card edge={statusTone(status)} gap={space.xs} onPress={() => openScreen('Ticket', { id })}>
      <Row wrap justify="space-between" gap={space.xs}>
        <Text bold style={{ flexShrink: 1 }}>
          {t(`support.topics.${topic}`)}
        </Text>
        <RecordStatus kind="ticket" status={status} />
      </Row>
      <Text numberOfLines={2}>{preview ? isolateLines(preview) : t('support.photos.one')}</Text>
      <Text variant="caption" color="quiet">
        {t('support.number', { number })}
        {orderNumber && t('common.separator') + t('orders.number', { number: orderNumber })}
      </Text>
    </Card>
  );
}
