import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../api/connection';
import { useInbox, useMarkRead } from '../../../api/inbox';
import {
  Card,
  EmptyState,
  IconTile,
  PagedList,
  Pill,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../components';
import { useOnScreen } from '../../../hooks/useOnScreen';
import { radius, space } from '../../../theme';
import { formatTime } from '../../../utils/format';
import { describeMessage, openTarget, targetOf } from './messages';

export default function InboxScreen() {
  const { t } = useTranslation();
  const inbox = useInbox();
  const isNew = useReadMarks(inbox);
  return (
    <Screen title={t('inbox.title')} scroll={false}>
      <PagedList
        query={inbox}
        byDay="createdAt"
        renderItem={(message) => <MessageCard message={message} isNew={isNew(message)} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('inbox.empty')}
            text={t('inbox.emptyText')}
          />
        }
      />
    </Screen>
  );
}

/** Seeing the list reads it. What was unread keeps its mark until the shopper leaves. */
function useReadMarks({ data, isFetching }) {
  const { mutate: markRead } = useMarkRead();
  const [readBefore, setReadBefore] = useState(Infinity);
  const unread = data?.items.filter(({ isRead }) => !isRead) ?? [];
  const [newest, oldest] = [unread[0]?.seq, unread.at(-1)?.seq];
  const seen = [useOnScreen(), useOnline(), !isFetching].every(Boolean);
  const [marked, setMarked] = useState(0);

  useEffect(() => {
    if (!seen || !(newest > marked)) return;
    setMarked(newest);
    setReadBefore((seq) => Math.min(seq, oldest));
    markRead(newest);
  }, [seen, newest, oldest, marked, markRead]);

  return ({ seq, isRead }) => !isRead || seq >= readBefore;
}

function MessageCard({ message, isNew }) {
  const { t } = useTranslation();
  const { title, text, icon, tone } = describeMessage(message);
  return (
    <Card
      edge={isNew ? 'brand' : undefined}
      padding={space.gap}
      style={{ borderRadius: radius.md }}
      onPress={() => openTarget(targetOf(message))}
    >
      <Row align="flex-start">
        <IconTile name={icon} tone={tone} />
        <Stack grow gap={2}>
          <Text bold>{title}</Text>
          <Text variant="caption">{text}</Text>
          <Row wrap gap={space.sm}>
            <Text variant="caption" color="quiet">
              {formatTime(message.createdAt)}
            </Text>
            {isNew && <Pill tone="brand" label={t('inbox.unread')} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
