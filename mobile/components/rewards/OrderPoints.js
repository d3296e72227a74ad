import { useTranslation } from 'react-i18next';
import { pointsToAed } from '../../../rules/points.js';
import { useTermsById } from '../../api/terms';
import { useNow } from '../../stores/clock';
import { formatPoints } from '../../utils/format';
import { Card } from '../Card';
import { IconTile } from '../Icon';
import { Beside, Divider, Row, Stack } from '../layout';
import { ListRow } from '../rows';
import { Text } from '../Text';
import { entryOutlook, entryWords } from './entries';
import { EntryFigure, STRUCK, StatusPill } from './EntryCard';
import { openReceipt } from './open';
import { OrderProgress } from './OrderProgress';
import { PointSteps } from './PointSteps';

/** The points of an order as GET /orders/:id gives it. Its own shopper also sees what is next. */
export function OrderPoints({ order, prefix, onOpenEntry = openReceipt }) {
  return (
    <>
      {!prefix && <OrderProgress order={order} />}
      <Earned {...{ order, prefix, onOpenEntry }} />
    </>
  );
}

function Earned({ order, prefix, onOpenEntry }) {
  const { t } = useTranslation();
  const now = useNow();
  const entry = order.pointEntries.findLast(({ type }) => type === 'order');
  const terms = useTermsById(entry?.termsId);
  if (!entry) {
    return (
      <Card>
        <ListRow
          icon="sparkles"
          tone="neutral"
          title={t('rewards.earn.nothing')}
          detail={t('rewards.earn.nothingText')}
        />
      </Card>
    );
  }
  const others = order.pointEntries.filter(({ id }) => id !== entry.id);
  const left = others
    .filter(({ reversesId }) => reversesId === entry.id)
    .reduce((points, reversal) => points + reversal.points, entry.points);
  const isVoid = entry.status === 'void';
  const clearedText =
    left === entry.points
      ? t('rewards.worth', { amount: pointsToAed(left) })
      : t('rewards.leftAfterReturn', { points: entry.points });
  return (
    <Card>
      <Row>
        <IconTile name="sparkles" tone={isVoid ? 'neutral' : 'points'} />
        <Beside end={<StatusPill entry={entry} />} style={{ flex: 1 }}>
          <Text variant="heading" color={isVoid ? 'quiet' : 'points'} style={isVoid && STRUCK}>
            {formatPoints(left)}
          </Text>
          <Text variant="caption" color="quiet">
            {entryOutlook(t, entry, now) ?? clearedText}
          </Text>
        </Beside>
      </Row>
      <PointSteps {...{ entry, order, terms, prefix }} />
      <Divider />
      <Stack gap={0}>
        <ListRow title={t('rewards.working.title')} onPress={() => onOpenEntry(entry)} />
        {others.map((other) => (
          <ListRow
            key={other.id}
            title={entryWords(t, other, 'title')}
            detail={entryOutlook(t, other, now)}
            tag={<EntryFigure entry={other} variant="body" />}
            onPress={() => onOpenEntry(other)}
          />
        ))}
      </Stack>
    </Card>
  );
}
