import { useTranslation } from 'react-i18next';
import { useNow } from '../../stores/clock';
import { space, useLargeText } from '../../theme';
import { formatNumber, formatShortDate, formatTime } from '../../utils/format';
import { Card } from '../Card';
import { IconTile } from '../Icon';
import { Beside, Row, Stack } from '../layout';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { STATUS_LOOKS, entryIcon, entryOutlook, entryTone, entryWords } from './entries';

export const STRUCK = { textDecorationLine: 'line-through' };

/** "Cleared" would read as "yours to spend", so points that left the balance say so. */
export function StatusPill({ entry: { status, points } }) {
  const { t } = useTranslation();
  if (points < 0) return <Pill icon="remove-circle" label={t('rewards.statuses.deducted')} />;
  return <Pill label={t(`rewards.statuses.${status}`)} {...STATUS_LOOKS[status]} />;
}

/** A line of any history: points, wallet credit or friends. */
export function HistoryCard({ icon, tone, title, detail, figure, pill, onPress }) {
  const largeText = useLargeText();
  return (
    <Card edge={tone} padding={space.gap} onPress={onPress}>
      <Row>
        {!largeText && <IconTile name={icon} tone={tone} />}
        <Stack grow gap={2}>
          <Beside end={figure} align="flex-start" gap={space.sm}>
            <Text bold>{title}</Text>
          </Beside>
          <Beside end={pill} gap={space.sm}>
            <Text variant="caption" color="quiet">
              {detail}
            </Text>
          </Beside>
        </Stack>
      </Row>
    </Card>
  );
}

export function EntryFigure({ entry, variant = 'large' }) {
  const isVoid = entry.status === 'void';
  const color = { brand: 'text', neutral: 'quiet' }[entryTone(entry)] ?? entryTone(entry);
  return (
    <Text variant={variant} bold color={color} style={isVoid && STRUCK}>
      {formatNumber(entry.points, { signed: true })}
    </Text>
  );
}

/** `dated` is for a list that has no day headings. */
export function EntryCard({ entry, dated, onOpen }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <HistoryCard
      icon={entryIcon(entry)}
      tone={entryTone(entry)}
      title={entryWords(t, entry, 'title')}
      detail={
        entryOutlook(t, entry, now) ?? (dated ? formatShortDate : formatTime)(entry.createdAt)
      }
      figure={<EntryFigure entry={entry} />}
      pill={<StatusPill entry={entry} />}
      onPress={() => onOpen(entry)}
    />
  );
}
