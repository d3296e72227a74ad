import { useTranslation } from 'react-i18next';
import { dubaiDay } from '../../../rules/time.js';
import { Card, Divider, ListRow, Row, Stack, Text, TierBadge } from '../../components';
import { useNow } from '../../stores/clock';
import { radius, space, themedStyles } from '../../theme';
import { formatMonth, formatNumber, formatTime, formatTimeLeft } from '../../utils/format';

/** Pending points by the day that they clear, the nearest `days` only if given; undelivered apart. */
export function ClearingSchedule({ outlook: { clearing, awaitingDelivery, promotions }, days }) {
  const { t } = useTranslation();
  const now = useNow();
  const shown = clearing.slice(0, days);
  const later = clearing.slice(shown.length).reduce((sum, { points }) => sum + points, 0);
  const reachedOn = (clearsAt) =>
    promotions.findLast(({ at }) => at && dubaiDay(at) === dubaiDay(clearsAt));
  return (
    <Card>
      {shown.map(({ clearsAt, points, orders }) => (
        <Stack key={clearsAt} gap={space.sm}>
          <ListRow
            start={<CalendarLeaf instant={clearsAt} />}
            title={t('rewards.clearsIn', { time: formatTimeLeft(clearsAt, now) })}
            detail={t('rewards.clearing.day', { count: orders, time: formatTime(clearsAt) })}
            tag={<Amount points={points} />}
          />
          {reachedOn(clearsAt) && <Promotion tier={reachedOn(clearsAt).tier} />}
        </Stack>
      ))}
      {later > 0 && (
        <ListRow
          icon="calendar-outline"
          tone="points"
          title={t('rewards.clearing.later')}
          tag={<Amount points={later} />}
        />
      )}
      {shown.length > 0 && awaitingDelivery.orders > 0 && <Divider />}
      {awaitingDelivery.orders > 0 && (
        <ListRow
          icon="cube-outline"
          tone="neutral"
          title={t('rewards.awaitingDelivery')}
          detail={t('rewards.clearing.awaiting', { count: awaitingDelivery.orders })}
          tag={<Amount points={awaitingDelivery.points} />}
        />
      )}
    </Card>
  );
}

const Amount = ({ points }) => (
  <Text variant="large" bold color="points">
    {formatNumber(points, { signed: true })}
  </Text>
);

function CalendarLeaf({ instant }) {
  const styles = useStyles();
  return (
    <Stack gap={0} align="center" justify="center" style={styles.leaf}>
      <Text variant="large" bold color="points" maxFontSizeMultiplier={1.4} style={styles.day}>
        {Number(dubaiDay(instant).slice(-2))}
      </Text>
      <Text variant="caption" color="points" maxFontSizeMultiplier={1.4} style={styles.month}>
        {formatMonth(instant)}
      </Text>
    </Stack>
  );
}

function Promotion({ tier }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={space.sm} style={styles.promotion}>
      <TierBadge tier={tier} size={24} />
      <Text variant="caption" bold color="link" grow>
        {t('rewards.clearing.promotes', { tier })}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  leaf: {
    minWidth: 40,
    minHeight: 44,
    paddingHorizontal: 2,
    borderRadius: radius.md,
    backgroundColor: colors.pointsTint,
  },
  day: { lineHeight: 20 },
  month: { fontSize: 11, lineHeight: 15 },
  promotion: { padding: space.sm, borderRadius: radius.md, backgroundColor: colors.tint },
}));
