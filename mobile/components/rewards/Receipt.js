import { useTranslation } from 'react-i18next';
import { useEntry } from '../../api/rewards';
import { openScreen } from '../../navigation/open';
import { useNow } from '../../stores/clock';
import { space } from '../../theme';
import { formatDate, formatPoints } from '../../utils/format';
import { Card } from '../Card';
import { IconTile } from '../Icon';
import { Divider, Stack } from '../layout';
import { Notice } from '../Notice';
import { FigureRow, ListRow, SectionTitle } from '../rows';
import { QueryState } from '../states';
import { Text } from '../Text';
import { workingOfOrder } from './arithmetic';
import { entryIcon, entryOutlook, entryTone, entryWords } from './entries';
import { EntryCard, EntryFigure, StatusPill } from './EntryCard';
import { openReceipt } from './open';
import { PointSteps } from './PointSteps';
import { EntryFacts, EntryTerms } from './ReceiptFacts';
import { Working } from './Working';

const openOrder = (id) => openScreen('Order', { id });

/** One entry explained, for a screen or sheet that scrolls. `footer(entry)` adds to its end. */
export function Receipt({
  id,
  prefix,
  onOpenEntry = openReceipt,
  onOpenOrder = openOrder,
  footer,
}) {
  const { t } = useTranslation();
  return (
    <QueryState query={useEntry(id, prefix)}>
      {({ order, related, terms, ...entry }) => (
        <Stack>
          <Headline entry={entry} />
          {entry.type === 'order' && (
            <Card>
              <PointSteps {...{ entry, order, terms, prefix }} />
            </Card>
          )}
          {(entry.type === 'order' || entry.facts.refundedQtys) && (
            <Arithmetic entry={entry} order={order} />
          )}
          <Card gap={space.sm}>
            <EntryFacts {...{ entry, related }} />
            {order && (
              <>
                <Divider />
                <ListRow
                  icon="receipt-outline"
                  title={t('rewards.receipt.openOrder', { number: order.number })}
                  detail={formatDate(order.createdAt)}
                  onPress={() => onOpenOrder(order.id)}
                />
              </>
            )}
          </Card>
          <EntryTerms {...{ entry, order, terms }} />
          {related.length > 0 && <SectionTitle title={t('rewards.receipt.related')} />}
          {related.map((other) => (
            <EntryCard key={other.id} entry={other} dated onOpen={onOpenEntry} />
          ))}
          {footer?.({ ...entry, related })}
        </Stack>
      )}
    </QueryState>
  );
}

function Headline({ entry }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Card>
      <Stack align="center" gap={space.xs}>
        <IconTile name={entryIcon(entry)} tone={entryTone(entry)} size={56} />
        <Text bold align="center" role="heading" aria-level={2} style={{ marginTop: space.xs }}>
          {entryWords(t, entry, 'title')}
        </Text>
        <EntryFigure entry={entry} variant="figure" />
        <StatusPill entry={entry} />
      </Stack>
      {entry.status === 'void' ? (
        <Notice tone="neutral" text={t(`rewards.voids.${entry.voidReason}.text`)} />
      ) : (
        <Text color="quiet" align="center">
          {entryWords(t, entry, 'text')}
        </Text>
      )}
      {entry.status === 'pending' && (
        <Notice
          tone="points"
          icon="time-outline"
          title={entryOutlook(t, entry, now)}
          text={t('rewards.receipt.pendingText')}
        />
      )}
    </Card>
  );
}

/** A reversal after a return is the order's points before it, less those of the goods kept. */
function Arithmetic({ entry, order }) {
  const { t } = useTranslation();
  const working = workingOfOrder(order, entry.facts.refundedQtys);
  const isReversal = entry.type === 'reversal';
  return (
    <>
      <SectionTitle title={t('rewards.working.title')} />
      {working.groups.length > 0 && (
        <Card>
          <Working working={working} order={order} />
        </Card>
      )}
      {isReversal && (
        <Card gap={space.sm}>
          <FigureRow
            label={t('rewards.working.before')}
            value={formatPoints(working.points - entry.points)}
          />
          <FigureRow label={t('rewards.working.after')} value={formatPoints(working.points)} />
          <Divider />
          <FigureRow
            strong
            label={t('rewards.working.takenBack')}
            value={formatPoints(-entry.points)}
            color="bad"
          />
        </Card>
      )}
    </>
  );
}
