import { View } from 'react-native';
import { radius, space, themedStyles, useColors, useLargeText } from '../theme';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

const percent = (share) => Math.min(1, Math.max(0, share)) * 100;

/** `value` is a share from 0 to 1. `coming` is a further share, drawn as pending points are. */
export function ProgressBar({
  value,
  coming = 0,
  label,
  color = 'primary',
  ground = 'line',
  height = 8,
}) {
  const colors = useColors();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent(value))}
      style={{
        flexDirection: 'row',
        height,
        overflow: 'hidden',
        borderRadius: radius.pill,
        backgroundColor: colors[ground],
      }}
    >
      <View style={{ width: `${percent(value)}%`, backgroundColor: colors[color] }} />
      <View style={{ width: `${percent(coming)}%`, backgroundColor: colors.pendingFill }} />
    </View>
  );
}

const RING = 32;
const STATE_ICONS = { done: 'checkmark', failed: 'close' };
const isReached = (step) => step.state !== 'todo';

/**
 * Ringed steps, across or `vertical`, as large text always is.
 * Each is {label, detail?, detailColor?, icon?, state}, and its state is done, waiting, current, todo
 * or failed. A `mark` replaces the ring, and `afterGap` shows that steps were left out before it.
 */
export function Track({ steps, vertical: upright }) {
  const vertical = useLargeText() || upright;
  const styles = useStyles();
  const link = (from, to) =>
    to?.afterGap && !vertical ? (
      <Row grow gap={0} justify="space-around">
        <View style={styles.gapDot} />
        <View style={styles.gapDot} />
      </Row>
    ) : (
      <View
        style={[
          vertical ? styles.down : styles.across,
          from && to && (isReached(to) ? styles.reached : styles.ahead),
        ]}
      />
    );
  const words = ({ label, detail, detailColor, state }, align) => (
    <>
      <Text
        variant={vertical ? 'body' : 'caption'}
        bold={state !== 'todo'}
        color={state === 'todo' ? 'quiet' : 'text'}
        align={align}
      >
        {label}
      </Text>
      {Boolean(detail) && (
        <Text
          variant="caption"
          bold={Boolean(detailColor)}
          color={detailColor ?? 'quiet'}
          align={align}
        >
          {detail}
        </Text>
      )}
    </>
  );
  return (
    <View role="list" style={!vertical && styles.row}>
      {steps.map((step, index) =>
        vertical ? (
          <Row key={index} role="listitem" align="stretch">
            <Stack gap={0} align="center">
              <Ring {...step} />
              {link(step, steps[index + 1])}
            </Stack>
            <Stack grow gap={0} style={[styles.beside, steps[index + 1] && styles.spaced]}>
              {words(step, 'start')}
            </Stack>
          </Row>
        ) : (
          <Stack key={index} role="listitem" grow gap={0}>
            <Row gap={0} style={styles.above}>
              {link(steps[index - 1], step)}
              <Ring {...step} />
              {link(step, steps[index + 1])}
            </Row>
            {words(step, 'center')}
          </Stack>
        ),
      )}
    </View>
  );
}

function Ring({ state, icon, mark }) {
  const styles = useStyles();
  if (mark) return <View style={[styles.ring, styles.unringed]}>{mark}</View>;
  const name = state === 'failed' ? STATE_ICONS.failed : (icon ?? STATE_ICONS[state]);
  const color = { current: 'link', waiting: 'points', todo: 'quiet' }[state] ?? 'onPrimary';
  return (
    <View style={[styles.ring, styles[state]]}>
      {name ? (
        <Icon name={name} size={16} color={color} />
      ) : (
        state === 'current' && <View style={styles.dot} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  above: { marginBottom: 6 },
  beside: { paddingTop: 5 },
  spaced: { paddingBottom: space.page },
  across: { flex: 1, height: 3 },
  down: { flex: 1, width: 3 },
  reached: { backgroundColor: colors.primary },
  ahead: { backgroundColor: colors.line },
  ring: {
    width: RING,
    height: RING,
    borderRadius: radius.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { borderColor: colors.primary, backgroundColor: colors.primary },
  current: {
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
  waiting: { borderColor: colors.pointsFill, backgroundColor: colors.pointsTint },
  unringed: { borderWidth: 0 },
  gapDot: { width: 4, height: 4, borderRadius: radius.pill, backgroundColor: colors.fieldLine },
  todo: { borderColor: colors.line, backgroundColor: colors.card },
  failed: { borderColor: colors.dangerFill, backgroundColor: colors.dangerFill },
  dot: { width: 12, height: 12, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
